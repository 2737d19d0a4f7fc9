import {getLoopbackUrl} from '../../dev/ports';
import type {
  CalendarItem,
  PageCompanyOverview,
  SignIn,
  VoteChoice,
} from '../../src/api/schema';
import {createEmail, readCode} from './signIn';
import {TEST_PORTS} from './stack';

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

/** A random small company's next report, so that reruns and parallel tests rarely share one. */
export async function pickSmallReport(
  isEligible: (report: CalendarItem) => boolean,
): Promise<CalendarItem> {
  const {items} = await callApi<PageCompanyOverview>(
    'GET /companies?cap=small&limit=2000',
  );
  const reports = items
    .flatMap(({nextReport}) => nextReport ?? [])
    .filter(report => report.epsEstimate !== null && isEligible(report));
  const report = reports[Math.floor(Math.random() * reports.length)];
  if (report === undefined) {
    throw new Error('No small company has an eligible next report');
  }
  return report;
}

/** A report that stays open for voting throughout the test run. */
export function pickOpenReport(): Promise<CalendarItem> {
  return pickSmallReport(({date}) => date >= '2027-02-01');
}

export async function publishResult({symbol}: CalendarItem): Promise<void> {
  await callApi('POST /dev/publish-result', {symbol});
}
