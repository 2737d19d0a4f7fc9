import {buildPage, buildResult, TEST_TIME} from '@test/factories';
import {createMemoryStorage} from '@test/fakes/storage';
import {MAX_ENTRY_COUNT, pruneCache} from './pruneCache';
import {CACHE_MAX_AGE_MS} from './queryClient';

function buildEntry(data, dataUpdatedAt = TEST_TIME) {
  return JSON.stringify({queryKey: ['calendar'], state: {data, dataUpdatedAt}});
}

test('removes reports older than one year from a cached list', async () => {
  const storage = createMemoryStorage();
  const keptReport = buildResult({date: '2026-01-27'});
  await storage.setItem(
    'cache-a',
    buildEntry(buildPage([keptReport, buildResult({date: '2026-01-26'})])),
  );

  await pruneCache(storage, TEST_TIME);

  expect(await storage.getItem('cache-a')).toBe(
    buildEntry(buildPage([keptReport])),
  );
});

test('removes an entry saved over a year ago', async () => {
  const storage = createMemoryStorage();
  await storage.setItem(
    'cache-a',
    buildEntry({}, TEST_TIME - CACHE_MAX_AGE_MS - 1),
  );

  await pruneCache(storage, TEST_TIME);

  expect(await storage.getItem('cache-a')).toBeNull();
});

test('removes only the oldest entry of a cache that is one over the cap', async () => {
  const storage = createMemoryStorage();
  for (let age = 0; age <= MAX_ENTRY_COUNT; age++) {
    await storage.setItem(`cache-${age}`, buildEntry({}, TEST_TIME - age));
  }

  await pruneCache(storage, TEST_TIME);

  expect(await storage.getItem(`cache-${MAX_ENTRY_COUNT}`)).toBeNull();
  expect(await storage.getItem(`cache-${MAX_ENTRY_COUNT - 1}`)).not.toBeNull();
});

test('leaves entries outside the cache alone', async () => {
  const storage = createMemoryStorage();
  await storage.setItem('favorites', 'any text');

  await pruneCache(storage, TEST_TIME);

  expect(await storage.getItem('favorites')).toBe('any text');
});
