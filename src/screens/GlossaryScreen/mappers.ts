import type {GlossaryTerm} from '@api/schema';
import {groupBy} from '@utils/groupBy';

export interface Industry {
  name: string;
  termCount: number;
}

export function listIndustries(terms: GlossaryTerm[]): Industry[] {
  return [...groupBy(terms, ({industry}) => industry)].map(([name, items]) => ({
    name,
    termCount: items.length,
  }));
}

/** Definitions are left out: search ignores spaces, so short text would match most of them. */
export function getSearchFields(term: GlossaryTerm): string[] {
  return [term.abbreviation, term.name, term.industry];
}
