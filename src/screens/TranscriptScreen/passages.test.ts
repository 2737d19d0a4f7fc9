import {buildSearchPattern, findMatches, splitIntoRuns} from './highlights';
import {splitAtFigures} from './mappers';
import {splitIntoPassages} from './passages';

function split(text) {
  return splitIntoPassages([
    {
      speaker: 'Mara',
      role: 'executive',
      title: null,
      section: 'prepared_remarks',
      text,
    },
  ]);
}

test('a long paragraph splits at sentence ends and loses no text', () => {
  const text = 'Sales in the U.S. Market grew 4.5% this quarter. '
    .repeat(30)
    .trim();

  const passages = split(text).map(passage => passage.text);

  expect(passages.length).toBeGreaterThan(3);
  expect(passages.every(passage => passage.endsWith('quarter.'))).toBe(true);
  expect(passages.join(' ')).toBe(text);
});

test('a citation that spans two paragraphs highlights its part of each', () => {
  const citation = {segmentIndex: 0, start: 6, end: 18};

  const highlightedTexts = split('Hello sales\ngrowth today').map(
    passage =>
      splitIntoRuns(passage, [citation], citation).find(
        run => run.emphasis === 'focus',
      ).text,
  );

  expect(highlightedTexts).toEqual(['sales', 'growth']);
});

test.each([
  ['$2.2 (up)', 1],
  ['we’re', 1],
  ['MARGIN', 2],
  ['.*', 0],
])('%p is found %i times', (search, expectedCount) => {
  const [passage] = split(
    "Margin was $2.2 (up), and we're pleased with margin.",
  );

  expect(findMatches(passage, buildSearchPattern(search))).toHaveLength(
    expectedCount,
  );
});

test('amounts and percentages are figures, and years are not', () => {
  const parts = splitAtFigures(
    'In 2026 revenue rose 14% to $2.24 billion, or $1.46.',
  );

  expect(parts.filter((_, index) => index % 2 === 1)).toEqual([
    '14%',
    '$2.24 billion',
    '$1.46',
  ]);
});
