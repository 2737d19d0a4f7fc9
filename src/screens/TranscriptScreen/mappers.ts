import {t} from 'i18next';
import type {TranscriptSegment} from '@api/schema';

const FIGURE_PATTERN =
  /(\$?\d(?:[\d,.]*\d)?(?:%| ?(?:million|billion|thousand|percent)\b)|\$\d(?:[\d,.]*\d)?)/;

/** Splits `line` so that the odd indexes hold its amounts and percentages. */
export function splitAtFigures(line: string): string[] {
  return line.split(FIGURE_PATTERN);
}

export function getInitials(speaker: string): string {
  const names = speaker.trim().split(/\s+/);
  return [names[0], names.length > 1 ? names.at(-1) : '']
    .map(name => name?.charAt(0))
    .join('')
    .toUpperCase();
}

export function describeSpeaker({
  role,
  title,
}: TranscriptSegment): string | null {
  if (role !== 'analyst') {
    return title;
  }
  return title && !/analyst/i.test(title)
    ? t('transcript.analystAt', {firm: title})
    : (title ?? t('transcript.analyst'));
}
