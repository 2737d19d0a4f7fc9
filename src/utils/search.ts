/** Lowercases `text` and removes accents, punctuation and spaces. */
function normalizeSearchText(text: string): string {
  return text
    .normalize('NFD')
    .toLowerCase()
    .replace(/[^a-z0-9]/g, '');
}

/**
 * Indexes `items` once and returns a search function for lists held on the device.
 * `getFields` returns the symbol or title first. Results are ranked by an exact match of that
 * field, then a prefix of it, then a match anywhere; ties keep the order of `items`.
 */
export function createSearch<Item>(
  items: readonly Item[],
  getFields: (item: Item) => string[],
): (search: string) => readonly Item[] {
  const entries = items.map(item => ({
    item,
    fields: getFields(item).map(normalizeSearchText),
  }));

  return search => {
    if (search.trim() === '') {
      return items;
    }
    const term = normalizeSearchText(search.replace(/^\s*(nyse|nasdaq):/i, ''));
    if (term === '') {
      return [];
    }
    const exactMatches: Item[] = [];
    const prefixMatches: Item[] = [];
    const otherMatches: Item[] = [];
    for (const {item, fields} of entries) {
      if (fields[0] === term) {
        exactMatches.push(item);
      } else if (fields[0]?.startsWith(term)) {
        prefixMatches.push(item);
      } else if (fields.some(field => field.includes(term))) {
        otherMatches.push(item);
      }
    }
    return [...exactMatches, ...prefixMatches, ...otherMatches];
  };
}
