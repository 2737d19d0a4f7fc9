export const LINK_PREFIX = 'quarterbell://';

export function buildCompanyUrl(symbol: string): string {
  return `${LINK_PREFIX}company/${encodeURIComponent(symbol)}`;
}

export function buildCalendarUrl(date: string): string {
  return `${LINK_PREFIX}calendar/${date}`;
}
