import {buildListEntries} from './entries';

function buildSections(...rowCounts) {
  return rowCounts.map((rowCount, sectionIndex) => ({
    key: String(sectionIndex),
    items: Array.from(
      {length: rowCount},
      (_, index) => `${sectionIndex}.${index}`,
    ),
  }));
}

function listAdIndexes(entries) {
  return entries.flatMap((entry, index) =>
    entry.type === 'ad' ? [index] : [],
  );
}

test('an ad follows every 12th row, counted across sections', () => {
  const entries = buildListEntries(buildSections(5, 20), String, true);

  expect(listAdIndexes(entries)).toEqual([12, 25]);
});

test('a list without ads has only its rows', () => {
  expect(buildListEntries(buildSections(25), String, false)).toHaveLength(25);
});

test('an ad closes one card and the next row opens another', () => {
  const entries = buildListEntries(buildSections(14), String, true);

  expect([entries[11], entries[13]]).toMatchObject([
    {isLast: true},
    {isFirst: true},
  ]);
});

test('an empty section has no header', () => {
  const sections = [{key: 'empty', header: {title: 'Empty'}, items: []}];

  expect(buildListEntries(sections, String, false)).toEqual([]);
});
