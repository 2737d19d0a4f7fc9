import type {KeyValueStorage} from '@services/KeyValueStorage';
import {getExchangeDate} from '@utils/dates';
import {getPastWindowStart} from '@utils/pastWindow';
import {CACHE_KEY_PREFIX, CACHE_MAX_AGE_MS} from './queryClient';

export const MAX_ENTRY_COUNT = 500;

const LAST_PRUNED_KEY = 'lastPrunedDate';

/** Removes reports older than one year, expired entries and the oldest entries beyond the cap. */
export async function pruneCache(
  storage: KeyValueStorage,
  now: number,
): Promise<void> {
  const today = getExchangeDate(now);
  if ((await storage.getItem(LAST_PRUNED_KEY)) === today) {
    return;
  }
  const oldestDate = getPastWindowStart('1Y', today);
  const entries = [];
  for (const key of await storage.getAllKeys()) {
    if (key.startsWith(`${CACHE_KEY_PREFIX}-`)) {
      entries.push({key, savedAt: await pruneEntry(storage, key, oldestDate)});
    }
  }
  entries.sort((first, second) => second.savedAt - first.savedAt);
  for (const [index, {key, savedAt}] of entries.entries()) {
    if (index >= MAX_ENTRY_COUNT || now - savedAt > CACHE_MAX_AGE_MS) {
      await storage.removeItem(key);
    }
  }
  await storage.setItem(LAST_PRUNED_KEY, today);
}

/** Returns the time at which the entry was saved, or 0 when it is unreadable. */
async function pruneEntry(
  storage: KeyValueStorage,
  key: string,
  oldestDate: string,
): Promise<number> {
  try {
    const text = (await storage.getItem(key)) ?? '';
    const entry = JSON.parse(text);
    if (entry.queryKey[0] === 'calendar') {
      const prunedText = JSON.stringify(entry, (name, value) =>
        name === 'items'
          ? value.filter((item: {date: string}) => item.date >= oldestDate)
          : value,
      );
      if (prunedText !== text) {
        await storage.setItem(key, prunedText);
      }
    }
    return entry.state.dataUpdatedAt;
  } catch {
    return 0;
  }
}
