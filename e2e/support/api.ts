import {createHash} from 'node:crypto';
import {test} from '@playwright/test';
import {getLoopbackUrl} from '../../dev/ports';
import type {
  CalendarItem,
  CompanyOverview,
  PageCompanyOverview,
  SignIn,
  VoteChoice,
} from '../../src/api/schema';
import {createEmail, readCode} from './signIn';
import {START_TIME, TEST_PORTS} from './stack';

const DAY_MS = 86_400_000;

/** Calls the test stack's API as another client would. `route` is such as `GET /account`. */
export async function callApi<Reply>(
  route: string,
  body?: object,
  token?: string,
): Promise<Reply> {
  const [method, path] = route.split(' ');
  const response = await fetch(getLoopbackUrl(TEST_PORTS.api) + path, {
    method,
    headers: {
      'Content-Type': 'application/json',
      ...(token && {Authorization: `Bearer ${token}`}),
    },
    body: body && JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok) {
    throw new Error(`${route} failed with status ${response.status}: ${text}`);
  }
  return text === '' ? (undefined as Reply) : JSON.parse(text);
}

/** Signs `email` in without a phone, and returns the session token. */
export async function createToken(email = createEmail()): Promise<string> {
  await callApi('POST /auth/code', {email});
  const code = await readCode(email);
  return (await callApi<SignIn>('POST /auth/verify', {email, code})).token;
}

export async function castVote(
  report: CalendarItem,
  choice: VoteChoice,
  token: string,
): Promise<void> {
  await callApi(`PUT /votes/${report.id}`, {choice}, token);
}

function getTestRank({symbol}: CalendarItem): string {
  return createHash('sha256')
    .update(test.info().testId + symbol)
    .digest('hex');
}

/** A small company's next report. Each test ranks them its own way, so tests do not share one. */
export async function pickSmallReport(
  isEligible: (report: CalendarItem, company: CompanyOverview) => boolean,
): Promise<CalendarItem> {
  const {items} = await callApi<PageCompanyOverview>(
    'GET /companies?cap=small&limit=2000',
  );
  const reports = items.flatMap(company => {
    const report = company.nextReport;
    return report?.epsEstimate && isEligible(report, company) ? [report] : [];
  });
  const [report] = reports.sort((first, second) =>
    getTestRank(first).localeCompare(getTestRank(second)),
  );
  if (report === undefined) {
    throw new Error('No small company has an eligible next report');
  }
  return report;
}

/** A report that stays open for voting throughout the test run, other than `excludedReport`. */
export function pickOpenReport(
  excludedReport?: CalendarItem,
): Promise<CalendarItem> {
  return pickSmallReport(
    ({id, date, session}) =>
      id !== excludedReport?.id &&
      date >= '2027-02-01' &&
      session !== 'unknown',
  );
}

export async function publishResult({symbol}: CalendarItem): Promise<void> {
  await callApi('POST /dev/publish-result', {symbol});
}

/**
 * Casts `choices` on an open report and moves it to today. With an unknown session its voting
 * closed at 09:30, while a company that reports after the close has no result until 16:05.
 */
export async function createClosedReport(
  choices: VoteChoice[],
): Promise<CalendarItem> {
  const report = await pickSmallReport(
    ({date, session}, {lastReport}) =>
      date > '2027-01-27' &&
      date < '2027-03-27' &&
      session === 'unknown' &&
      lastReport?.session === 'amc',
  );
  for (const choice of choices) {
    await castVote(report, choice, await createToken());
  }
  const dayCount = Math.floor((START_TIME - Date.parse(report.date)) / DAY_MS);
  await callApi('POST /dev/move-date', {symbol: report.symbol, dayCount});
  return report;
}
