import type {CompanyQuote, paths, Tally} from '@api/schema';
import {
  buildCompany,
  buildPage,
  buildReport,
  buildResult,
  buildUser,
  TODAY,
} from '@test/factories';

type Method = 'get' | 'put' | 'post' | 'delete';

type SuccessBody<Operation> = Operation extends {
  responses: {200: {content: infer Content}};
}
  ? Content[keyof Content]
  : null;

/** One reply per operation of openapi.json. A missing or mistyped one fails the type check. */
type Fixtures = {
  [Path in Exclude<keyof paths, '/live'>]: {
    [
      Name in Method as paths[Path][Name] extends undefined ? never : Name
    ]-?: SuccessBody<paths[Path][Name]>;
  };
};

const UPDATED_AT = `${TODAY}T14:45:00Z`;
const USER = buildUser();
const REPORT = buildReport({name: 'Crocs, Inc.'});
const RESULT = buildResult({
  symbol: 'CAT',
  name: 'Caterpillar Inc.',
  session: 'bmo',
});
const COMPANY = buildCompany({name: REPORT.name, nextReport: REPORT});
const CALL = {
  id: 'CROX_2026Q3',
  symbol: 'CROX',
  quarter: 3,
  year: 2026,
  date: '2026-10-28',
  wordCount: 6,
};
const HEADLINE = 'Revenue rose 4% to $880 million.';
const FAVORITES = {
  items: [{symbol: 'CROX', name: REPORT.name, addedAt: UPDATED_AT}],
  rejected: [],
};
const ALERTS = {
  symbols: ['CROX'],
  settings: {
    alertAllFavorites: false,
    eveningReminder: false,
    dateChangeEmail: true,
  },
  rejected: [],
};
const TALLY: Tally = {
  eventId: REPORT.id,
  beat: 68,
  miss: 32,
  beatPercent: 68,
  choice: 'beat',
  isClosed: false,
};
const QUOTE: CompanyQuote = {
  symbol: 'CROX',
  price: 102,
  changeAmount: 2,
  changePct: 2,
  ma50: 98.4,
  rsi14: 58,
  high52: 120,
  distanceFromHighPercent: -15,
  updatedAt: UPDATED_AT,
};

export const FIXTURES: Fixtures = {
  '/account': {get: USER, delete: null},
  '/alerts': {get: ALERTS, put: ALERTS},
  '/auth/code': {post: null},
  '/auth/sign-out': {post: null},
  '/auth/verify': {post: {token: 'stand-in-token', user: USER}},
  '/calendar': {get: buildPage([RESULT, REPORT])},
  '/calendar/beat-rate': {
    get: {beatCount: 1, missCount: 0, inLineCount: 0, beatPercent: 100},
  },
  '/calendar/days': {get: buildPage([{date: TODAY, count: 2}])},
  '/companies': {get: buildPage([COMPANY])},
  '/companies/{symbol}': {
    get: {
      ...COMPANY,
      quote: QUOTE,
      reports: [{...REPORT, priceReactionPercent: null}],
      typicalMovePercent: null,
    },
  },
  '/companies/{symbol}/candles': {
    get: buildPage([
      {date: '2027-01-26', close: 100},
      {date: TODAY, close: 102},
    ]),
  },
  '/favorites': {get: FAVORITES, put: FAVORITES},
  '/favorites/calendar.ics': {
    get: 'BEGIN:VCALENDAR\r\nVERSION:2.0\r\nPRODID:Quarterbell\r\nEND:VCALENDAR\r\n',
  },
  '/favorites/import': {
    post: {
      symbols: ['CROX'],
      companies: [{symbol: 'CROX', name: REPORT.name}],
      skippedRows: [],
    },
  },
  '/filings': {get: buildPage([])},
  '/glossary': {get: buildPage([])},
  '/health': {get: {status: 'ok'}},
  '/health/ready': {get: {isRedisAvailable: true, lastSuccessfulSyncs: {}}},
  '/holidays': {
    get: buildPage([
      {
        exchange: 'NYSE',
        date: '2027-02-15',
        name: "Washington's Birthday",
        type: 'closed',
        closeTime: null,
      },
    ]),
  },
  '/quotes': {
    get: buildPage([
      {...QUOTE, name: REPORT.name, marketCap: 5000, nextReportDate: TODAY},
    ]),
  },
  '/ratings': {get: buildPage([])},
  '/ratings/weekly-counts': {
    get: {weekStart: '2027-01-25', upgradeCount: 0, downgradeCount: 0},
  },
  '/subscriptions': {
    post: {...USER, premium: true, premiumExpiresAt: '2027-02-27T15:00:00Z'},
  },
  '/subscriptions/apple/notifications': {post: null},
  '/tallies/{eventId}': {get: TALLY},
  '/transcripts': {get: buildPage([CALL])},
  '/transcripts/{transcriptId}': {
    get: {
      ...CALL,
      segments: [
        {
          speaker: 'Mara Okafor',
          role: 'executive',
          title: null,
          section: 'prepared_remarks',
          text: HEADLINE,
        },
      ],
    },
  },
  '/transcripts/{transcriptId}/summary': {
    post: {
      transcriptId: CALL.id,
      headline: HEADLINE,
      financials: [],
      highlights: [],
      risks: [],
      guidance: [],
      citations: [
        {
          section: 'headline',
          lineIndex: 0,
          segmentIndex: 0,
          start: 0,
          end: HEADLINE.length,
        },
      ],
      authorship: 'quoted',
      model: 'fixture',
      createdAt: UPDATED_AT,
    },
  },
  '/votes': {
    get: buildPage([
      {event: REPORT, choice: 'beat', result: 'open', tally: TALLY},
    ]),
  },
  '/votes/record': {
    get: {
      openCount: 1,
      scoredCount: 0,
      correctCount: 0,
      accuracyPercent: null,
      crowdAccuracyPercent: null,
      streak: 0,
    },
  },
  '/votes/{eventId}': {put: TALLY},
};
