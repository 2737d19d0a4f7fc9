import {
  errorCodes,
  isErrorWithCode,
  pick,
} from '@react-native-documents/picker';
import type {FilePicker} from '@services/FilePicker';

export const filePicker: FilePicker = {
  async pickFile() {
    try {
      // No type filter: Android file providers label CSV files inconsistently.
      const [{uri, name, type}] = await pick();
      // React Native's FormData uploads a file that is described in this shape.
      return {
        uri,
        name: name ?? 'watchlist',
        type: type ?? 'application/octet-stream',
      } as unknown as Blob;
    } catch (error) {
      if (
        isErrorWithCode(error) &&
        error.code === errorCodes.OPERATION_CANCELED
      ) {
        return null;
      }
      throw error;
    }
  },
};
