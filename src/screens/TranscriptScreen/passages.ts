import type {TranscriptSegment} from '@api/schema';

/** Short enough that scrolling to a passage shows all of it on a small phone. */
const MAX_PASSAGE_LENGTH = 420;

/** A span of one segment's text, in UTF-16 code units. */
export interface TextRange {
  segmentIndex: number;
  start: number;
  end: number;
}

/** One list row: a paragraph, or some sentences of a long one. */
export interface Passage extends TextRange {
  segment: TranscriptSegment;
  text: string;
  isFirstOfSegment: boolean;
  isLastOfSegment: boolean;
  isFirstOfSection: boolean;
}

function findPassageEnd(text: string, start: number): number {
  const lineEnd = text.indexOf('\n', start);
  const paragraphEnd = lineEnd < 0 ? text.length : lineEnd;
  if (paragraphEnd - start <= MAX_PASSAGE_LENGTH) {
    return paragraphEnd;
  }
  const searchStart = start + MAX_PASSAGE_LENGTH / 2;
  // A sentence end, but not the period of "U.S." or "Mr.".
  const match = /(?:[a-z]{3}|[\d%)])[.?!](?= [A-Z])/.exec(
    text.slice(searchStart, paragraphEnd),
  );
  return match ? searchStart + match.index + match[0].length : paragraphEnd;
}

export function splitIntoPassages(segments: TranscriptSegment[]): Passage[] {
  return segments.flatMap((segment, segmentIndex) => {
    const passages: Passage[] = [];
    for (let start = 0; start < segment.text.length;) {
      const end = findPassageEnd(segment.text, start);
      passages.push({
        segment,
        segmentIndex,
        start,
        end,
        text: segment.text.slice(start, end),
        isFirstOfSegment: start === 0,
        isLastOfSegment: end + 1 >= segment.text.length,
        isFirstOfSection:
          start === 0 &&
          segment.section !== segments[segmentIndex - 1]?.section,
      });
      start = end + 1;
    }
    return passages;
  });
}

export function isOverlapping(first: TextRange, second: TextRange): boolean {
  return (
    first.segmentIndex === second.segmentIndex &&
    first.start < second.end &&
    second.start < first.end
  );
}
