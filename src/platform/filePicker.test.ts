import {pick} from '@react-native-documents/picker';
import {filePicker} from './filePicker';

jest.mock('@react-native-documents/picker', () => ({
  pick: jest.fn(),
  errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED'},
  isErrorWithCode: error => 'code' in error,
}));

test('gives a file without metadata the name and type that an upload needs', async () => {
  pick.mockResolvedValue([{uri: 'content://files/1', name: null, type: null}]);
  expect(await filePicker.pickFile()).toEqual({
    uri: 'content://files/1',
    name: 'watchlist',
    type: 'application/octet-stream',
  });
});

test('resolves to null when the user cancels', async () => {
  pick.mockRejectedValue({code: 'OPERATION_CANCELED'});
  expect(await filePicker.pickFile()).toBeNull();
});

test('rejects on another failure', async () => {
  const error = {code: 'UNABLE_TO_OPEN_FILE_TYPE'};
  pick.mockRejectedValue(error);
  await expect(filePicker.pickFile()).rejects.toBe(error);
});
