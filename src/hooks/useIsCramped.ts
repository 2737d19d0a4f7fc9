import {useWindowDimensions} from 'react-native';
import {useTextScale} from '@context/ThemeContext';

const MIN_SIDE_BY_SIDE_WIDTH = 290;

/** True when large text leaves too little width for side-by-side content, which then stacks. */
export function useIsCramped(): boolean {
  const {width, fontScale} = useWindowDimensions();
  return width / (fontScale * useTextScale()) < MIN_SIDE_BY_SIDE_WIDTH;
}
