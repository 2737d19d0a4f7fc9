import {useEffect, useMemo, useRef, useState} from 'react';
import type {FlashListRef} from '@shopify/flash-list';
import {useTranscriptQuery} from '@api/queries/transcripts';
import {buildSearchPattern, findMatches} from './highlights';
import {
  isOverlapping,
  splitIntoPassages,
  type Passage,
  type TextRange,
} from './passages';

const PASSAGE_TOP_MARGIN = 16;

/** An animated scroll would miss, because the rows that it passes are measured on the way. */
function scrollToPassage(
  list: FlashListRef<Passage> | null,
  index: number,
): void {
  list?.scrollToIndex({
    index,
    animated: false,
    viewOffset: -PASSAGE_TOP_MARGIN,
  });
}

export function useTranscriptScreen(transcriptId: string) {
  const listRef = useRef<FlashListRef<Passage>>(null);
  const query = useTranscriptQuery(transcriptId);
  const segments = query.data?.segments;
  const passages = useMemo(() => splitIntoPassages(segments ?? []), [segments]);

  /** Null while the find bar is closed. */
  const [search, setSearch] = useState<string | null>(null);
  const [matchIndex, setMatchIndex] = useState(0);
  const [citation, setCitation] = useState<TextRange | null>(null);
  const pattern = useMemo(() => buildSearchPattern(search ?? ''), [search]);
  const matches = useMemo(
    () => passages.flatMap(passage => findMatches(passage, pattern)),
    [passages, pattern],
  );
  const focusedRange = citation ?? matches[matchIndex] ?? null;

  useEffect(() => {
    const index = passages.findIndex(
      passage => focusedRange && isOverlapping(passage, focusedRange),
    );
    if (index >= 0) {
      scrollToPassage(listRef.current, index);
    }
  }, [focusedRange, passages]);

  const questionsIndex = passages.findIndex(
    ({segment}) => segment.section === 'questions_and_answers',
  );

  return {
    listRef,
    query,
    passages,
    pattern,
    focusedRange,
    isShowingCitation: citation !== null,
    find: {
      search,
      matchIndex,
      matchCount: matches.length,
      setSearch(text: string | null) {
        setSearch(text);
        setMatchIndex(0);
        setCitation(null);
      },
      moveBy: (step: number) =>
        setMatchIndex(
          (matchIndex + step + matches.length) % (matches.length || 1),
        ),
    },
    showCitation(range: TextRange) {
      setSearch(null);
      setCitation({...range});
    },
    returnToSummary() {
      setCitation(null);
      listRef.current?.scrollToOffset({offset: 0, animated: false});
    },
    jumpToQuestions:
      questionsIndex > 0
        ? () => scrollToPassage(listRef.current, questionsIndex)
        : undefined,
  };
}
