import {ImportForm} from './partials/ImportForm';
import {ImportReview} from './partials/ImportReview';
import {useImportScreen} from './useImportScreen';

export function ImportScreen() {
  const state = useImportScreen();
  return state.preview ? (
    <ImportReview preview={state.preview} onConfirm={state.confirmImport} />
  ) : (
    <ImportForm state={state} />
  );
}
