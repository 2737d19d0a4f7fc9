import type {CalendarItem, CompanyOverview, User} from '@api/schema';

/** Wednesday, 10:00 in New York. */
export const TEST_TIME = Date.parse('2027-01-27T15:00:00Z');
export const TODAY = '2027-01-27';

export function buildPage<Item>(
  items: Item[],
  nextCursor: string | null = null,
) {
  return {items, nextCursor};
}

export function buildReport(
  overrides: Partial<CalendarItem> = {},
): CalendarItem {
  const {symbol = 'CROX', date = TODAY} = overrides;
  return {
    id: `${symbol}-${date}`,
    symbol,
    name: `${symbol} Inc`,
    logoUrl: null,
    marketCap: 5000,
    capClass: 'mid',
    date,
    session: 'amc',
    quarter: 4,
    year: 2026,
    epsEstimate: 1.2,
    epsActual: null,
    revenueEstimate: 900_000_000,
    revenueActual: null,
    status: 'scheduled',
    outcome: null,
    surprisePercent: null,
    surpriseAmount: null,
    votingClosesAt: `${date}T21:00:00Z`,
    previousDate: null,
    ...overrides,
  };
}

/** A report that beat its estimate of 1.20 with 1.35. */
export function buildResult(
  overrides: Partial<CalendarItem> = {},
): CalendarItem {
  return buildReport({
    status: 'reported',
    epsActual: 1.35,
    revenueActual: 912_000_000,
    outcome: 'beat',
    surprisePercent: 12.5,
    surpriseAmount: 0.15,
    ...overrides,
  });
}

export function buildCompany(
  overrides: Partial<CompanyOverview> = {},
): CompanyOverview {
  const {symbol = 'CROX'} = overrides;
  return {
    symbol,
    name: `${symbol} Inc`,
    exchange: 'NASDAQ',
    marketCap: 5000,
    capClass: 'mid',
    industry: 'Retail',
    logoUrl: null,
    isCovered: true,
    nextReport: buildReport({symbol, date: '2027-02-04'}),
    lastReport: null,
    nextDividend: null,
    ...overrides,
  };
}

export function buildUser(overrides: Partial<User> = {}): User {
  return {
    id: '6f1d7c0e-3b1a-4c55-9d0a-1c2b3d4e5f60',
    email: 'ana@example.com',
    premium: false,
    premiumExpiresAt: null,
    ...overrides,
  };
}
