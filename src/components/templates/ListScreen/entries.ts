import type {SectionHeaderProps} from '@components/molecules/SectionHeader';

const ROWS_PER_AD = 12;

/** The rows of one card, under an optional header. */
export interface ListSection<Item> {
  key: string;
  header?: SectionHeaderProps;
  items: readonly Item[];
}

export type ListEntry<Item> =
  | {type: 'header'; key: string; header: SectionHeaderProps}
  | {type: 'row'; key: string; item: Item; isFirst: boolean; isLast: boolean}
  | {type: 'ad'; key: string};

/** Flattens `sections` for the list. An ad follows every 12th row and splits the card there. */
export function buildListEntries<Item>(
  sections: readonly ListSection<Item>[],
  getItemKey: (item: Item) => string,
  hasAds: boolean,
): ListEntry<Item>[] {
  const entries: ListEntry<Item>[] = [];
  let rowCount = 0;
  for (const {key, header, items} of sections) {
    if (header && items.length > 0) {
      entries.push({type: 'header', key: `header:${key}`, header});
    }
    let isFirst = true;
    for (const [index, item] of items.entries()) {
      rowCount += 1;
      const precedesAd = hasAds && rowCount % ROWS_PER_AD === 0;
      const isLast = precedesAd || index === items.length - 1;
      entries.push({type: 'row', key: getItemKey(item), item, isFirst, isLast});
      if (precedesAd) {
        entries.push({type: 'ad', key: `ad:${rowCount}`});
      }
      isFirst = isLast;
    }
  }
  return entries;
}
