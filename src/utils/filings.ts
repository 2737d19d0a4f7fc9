import {t} from 'i18next';
import type {FilingItem} from '@api/schema';
import {formatDate} from './dates';

/** "10-K", or "10-K/A" for an amendment. */
export function formatForm({form, isAmendment}: FilingItem): string {
  return isAmendment ? `${form}/A` : form;
}

export function formatFiledDate({filedDate}: FilingItem): string {
  return t('filings.filed', {date: formatDate(filedDate, 'monthDayYear')});
}
