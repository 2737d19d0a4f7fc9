import type {Holiday} from '@api/schema';

/** The first full closure on or after `today`. */
export function findNextClosure<Item extends Pick<Holiday, 'date' | 'type'>>(
  holidays: readonly Item[],
  today: string,
): Item | undefined {
  return holidays.find(({date, type}) => type === 'closed' && date >= today);
}
