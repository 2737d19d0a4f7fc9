/**
 * The whole authority of an https URL, with any credentials and port. React Native's `URL` is
 * not used, because its `hostname` reads `https://a.example/@b.example` as `b.example`.
 */
function getHttpsAuthority(url: string): string | undefined {
  return /^https:\/\/([^/?#]+)/i.exec(url)?.[1]?.toLowerCase();
}

/** Only https pages on the host of `documentUrl` load inside the viewer. */
export function isOnDocumentHost(url: string, documentUrl: string): boolean {
  const authority = getHttpsAuthority(url);
  return (
    authority !== undefined && authority === getHttpsAuthority(documentUrl)
  );
}

export function isWebUrl(url: string): boolean {
  return /^https?:\/\//i.test(url);
}

/** Removes the prefix of the SEC's script-based viewer, which does not fit a phone. */
export function getPlainDocumentUrl(url: string): string {
  return url.replace('/ix?doc=/', '/');
}
