/** Browser stand-ins for the device services that a phone provides natively. */
import {useEffect} from 'react';
import type {DocumentViewerProps} from '@services/DocumentViewer';
import type {FilePicker} from '@services/FilePicker';
import type {KeyValueStorage} from '@services/KeyValueStorage';
import type {Sharing} from '@services/Sharing';
import type {TokenStore} from '@services/TokenStore';

export const browserStorage: KeyValueStorage = {
  getItem: async key => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async key => localStorage.removeItem(key),
  getAllKeys: async () => Object.keys(localStorage),
};

export const browserTokenStore: TokenStore = {
  getToken: () => browserStorage.getItem('token'),
  setToken: token => browserStorage.setItem('token', token),
  clearToken: () => browserStorage.removeItem('token'),
};

export const browserFilePicker: FilePicker = {
  pickFile: () =>
    new Promise(resolve => {
      const input = document.createElement('input');
      input.type = 'file';
      input.onchange = () => resolve(input.files?.[0] ?? null);
      input.oncancel = () => resolve(null);
      input.click();
    }),
};

export const browserSharing: Sharing = {
  shareText: text => navigator.clipboard.writeText(text),
  async shareFile({name, mimeType, text}) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([text], {type: mimeType}));
    link.download = name;
    link.click();
  },
};

const FRAME_STYLE = {flex: 1, border: 0, background: 'white'};

export function BrowserDocumentViewer({
  url,
  onProgress,
  onError,
}: DocumentViewerProps) {
  useEffect(() => {
    // An iframe does not report a failed load.
    fetch(url, {mode: 'no-cors'}).catch(onError);
  }, [url, onError]);
  return (
    <iframe
      title="Document"
      src={url}
      style={FRAME_STYLE}
      onLoad={() => onProgress(1)}
    />
  );
}
