export type {ListSection} from './entries';
export {ListScreen, type ListScreenProps} from './ListScreen';
