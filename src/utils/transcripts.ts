import {t} from 'i18next';
import type {TranscriptListItem} from '@api/schema';
import {formatDate} from './dates';

const WORDS_PER_MINUTE = 230;

/** "Oct 21, 2026 · 42 min read". */
export function describeCall({date, wordCount}: TranscriptListItem): string {
  const readingTime = t('transcript.readingTime', {
    count: Math.ceil(wordCount / WORDS_PER_MINUTE),
  });
  return `${formatDate(date, 'monthDayYear')} · ${readingTime}`;
}
