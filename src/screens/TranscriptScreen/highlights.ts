import {isOverlapping, type Passage, type TextRange} from './passages';

const MIN_SEARCH_LENGTH = 2;

/** Ignores case and the style of apostrophes, which phone keyboards curl. */
export function buildSearchPattern(search: string): RegExp | null {
  const term = search.trim();
  if (term.length < MIN_SEARCH_LENGTH) {
    return null;
  }
  const escapedTerm = term.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');
  return new RegExp(escapedTerm.replace(/['’]/g, "['’]"), 'gi');
}

export function findMatches(
  passage: Passage,
  pattern: RegExp | null,
): TextRange[] {
  return [...(pattern ? passage.text.matchAll(pattern) : [])].map(match => ({
    segmentIndex: passage.segmentIndex,
    start: passage.start + match.index,
    end: passage.start + match.index + match[0].length,
  }));
}

interface TextRun {
  text: string;
  emphasis: 'none' | 'match' | 'focus';
}

/** Splits a passage's text at `ranges`, which are in order and do not overlap each other. */
export function splitIntoRuns(
  passage: Passage,
  ranges: TextRange[],
  focusedRange: TextRange | null,
): TextRun[] {
  const runs: TextRun[] = [];
  let offset = 0;
  for (const range of ranges) {
    const start = Math.max(range.start - passage.start, 0);
    const end = range.end - passage.start;
    const isFocused =
      focusedRange !== null && isOverlapping(range, focusedRange);
    runs.push(
      {text: passage.text.slice(offset, start), emphasis: 'none'},
      {
        text: passage.text.slice(start, end),
        emphasis: isFocused ? 'focus' : 'match',
      },
    );
    offset = end;
  }
  runs.push({text: passage.text.slice(offset), emphasis: 'none'});
  return runs.filter(({text}) => text !== '');
}
