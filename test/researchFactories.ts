import type {
  CompanyDetail,
  CompanyReport,
  FilingItem,
  RatingItem,
  ScreenerRow,
} from '@api/schema';
import {buildCompany, buildResult, TODAY} from './factories';

export function buildQuoteRow(
  overrides: Partial<ScreenerRow> = {},
): ScreenerRow {
  const {symbol = 'CROX'} = overrides;
  return {
    symbol,
    name: `${symbol} Inc`,
    marketCap: 5000,
    price: 142.68,
    changeAmount: 2.58,
    changePct: 1.84,
    ma50: 133.05,
    rsi14: 55,
    high52: 160,
    distanceFromHighPercent: -10.8,
    nextReportDate: null,
    updatedAt: `${TODAY}T14:45:00Z`,
    ...overrides,
  };
}

export function buildCompanyResult(
  overrides: Partial<CompanyReport> = {},
): CompanyReport {
  return {
    ...buildResult({date: '2026-10-21', quarter: 3, ...overrides}),
    priceReactionPercent: 4.6,
    ...overrides,
  };
}

export function buildCompanyDetail(
  overrides: Partial<CompanyDetail> = {},
): CompanyDetail {
  return {
    ...buildCompany(overrides),
    quote: buildQuoteRow(),
    reports: [buildCompanyResult()],
    typicalMovePercent: 6.2,
    ...overrides,
  };
}

export function buildFiling(overrides: Partial<FilingItem> = {}): FilingItem {
  return {
    accessNumber: '0001334036-26-000012',
    symbol: 'CROX',
    form: '10-K',
    isAmendment: false,
    filedDate: '2026-02-12',
    periodEndDate: '2025-12-31',
    reportUrl: 'https://filings.example/crox/10-k.htm',
    ...overrides,
  };
}

export function buildRating(overrides: Partial<RatingItem> = {}): RatingItem {
  const {symbol = 'CROX', firm = 'Keel Research', date = TODAY} = overrides;
  return {
    id: `${symbol} ${firm} ${date}`,
    symbol,
    name: `${symbol} Inc`,
    logoUrl: null,
    firm,
    fromGrade: 'Hold',
    toGrade: 'Buy',
    action: 'up',
    gradeTime: `${date}T12:00:00Z`,
    date,
    ...overrides,
  };
}
