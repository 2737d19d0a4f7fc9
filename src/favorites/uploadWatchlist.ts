import {getBody, type ApiClient} from '@api/client';
import type {WatchlistImport} from '@api/schema';

export function uploadWatchlistFile(
  api: ApiClient,
  file: Blob,
): Promise<WatchlistImport> {
  const form = new FormData();
  form.append('file', file);
  // The generated type declares the binary field as a string, so `form` replaces `body`.
  return getBody(
    api.POST('/favorites/import', {
      body: {file: ''},
      bodySerializer: () => form,
    }),
  );
}

/** React Native's FormData sends a file part only from a URI, so this encodes the part itself. */
export function uploadWatchlistText(
  api: ApiClient,
  text: string,
): Promise<WatchlistImport> {
  const boundary = `quarterbell-${Math.random().toString(36).slice(2)}`;
  return getBody(
    api.POST('/favorites/import', {
      body: {file: text},
      headers: {'Content-Type': `multipart/form-data; boundary=${boundary}`},
      bodySerializer: ({file}) =>
        [
          `--${boundary}`,
          'Content-Disposition: form-data; name="file"; filename="pasted.txt"',
          'Content-Type: text/plain; charset=utf-8',
          '',
          file,
          `--${boundary}--`,
          '',
        ].join('\r\n'),
    }),
  );
}
