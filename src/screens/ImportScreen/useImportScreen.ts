import {useRef, useState} from 'react';
import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import {useMutation} from '@tanstack/react-query';
import {t} from 'i18next';
import {ApiError, getErrorText, hasErrorStatus} from '@api/ApiError';
import {useRuntime} from '@context/RuntimeContext';
import {useShowToast} from '@hooks/useShowToast';
import {addFavorites} from '@src/favorites/edits';
import {
  uploadWatchlistFile,
  uploadWatchlistText,
} from '@src/favorites/uploadWatchlist';

type ImportSource = 'file' | 'text';
export type ImportState = ReturnType<typeof useImportScreen>;

function getUploadErrorText(error: Error): string {
  // A proxy can send this status too, without the API's error code.
  if (hasErrorStatus(error, 413)) {
    return t('watchlistImport.tooLarge');
  }
  return error instanceof ApiError
    ? getErrorText(error)
    : t('watchlistImport.fileFailed');
}

export function useImportScreen() {
  const navigation = useNavigation();
  const runtime = useRuntime();
  const showToast = useShowToast();
  const [text, setText] = useState('');
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  const isFinished = useRef(false);

  const upload = useMutation({
    async mutationFn(source: ImportSource) {
      if (source === 'text') {
        return uploadWatchlistText(runtime.api, text);
      }
      const file = await runtime.services.filePicker.pickFile();
      return file && uploadWatchlistFile(runtime.api, file);
    },
  });
  const preview = upload.data ?? null;

  // Back leaves the review for the form, and asks before it discards pasted text.
  usePreventRemove(preview !== null || text.trim() !== '', ({data}) => {
    if (isFinished.current) {
      navigation.dispatch(data.action);
    } else if (preview !== null) {
      upload.reset();
    } else {
      setBlockedAction(data.action);
    }
  });

  return {
    text,
    setText,
    preview,
    startUpload: (source: ImportSource) => upload.mutate(source),
    isUploading: (source: ImportSource) =>
      upload.isPending && upload.variables === source,
    getErrorText: (source: ImportSource) =>
      upload.error && upload.variables === source
        ? getUploadErrorText(upload.error)
        : undefined,
    confirmImport(symbols: string[]) {
      const count = symbols.length - addFavorites(runtime, symbols).length;
      showToast({message: t('watchlistImport.added', {count})});
      isFinished.current = true;
      navigation.goBack();
    },
    isDiscardPending: blockedAction !== undefined,
    cancelDiscard: () => setBlockedAction(undefined),
    confirmDiscard() {
      setBlockedAction(undefined);
      if (blockedAction) {
        navigation.dispatch(blockedAction);
      }
    },
  };
}
