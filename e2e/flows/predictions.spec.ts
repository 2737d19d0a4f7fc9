import type {CalendarItem, Tally} from '../../src/api/schema';
import {
  callApi,
  castVote,
  createClosedReport,
  createToken,
  pickOpenReport,
  pickSmallReport,
  publishResult,
} from '../support/api';
import type {Phone} from '../support/Phone';
import {createEmail, signIn, signInFromMore} from '../support/signIn';
import {expect, test} from '../support/test';

async function expectSplit(phone: Phone, tally: Tally): Promise<void> {
  const voteCount = Number(tally.beat) + Number(tally.miss);
  const name = new RegExp(`^${tally.beatPercent}% Beat, .*, ${voteCount} vote`);
  await expect(phone.page.getByRole('img', {name})).toBeVisible();
}

function getTally({id}: CalendarItem, token?: string): Promise<Tally> {
  return callApi(`GET /tallies/${id}`, undefined, token);
}

test('acceptance check 5: Guest vote', async ({phone}) => {
  const email = createEmail();
  const report = await pickOpenReport();
  await phone.openCompany(report.symbol);

  await phone.tap('Beat');
  await expect(
    phone.getText(`Your Beat vote on ${report.symbol} is saved right after.`),
  ).toBeVisible();
  await signIn(phone, email);

  await expect(phone.getText(/^\d+% Beat$/)).toBeVisible();
  const tally = await getTally(report, await createToken(email));
  expect(tally.choice).toBe('beat');
  await expectSplit(phone, tally);
});

test('acceptance check 6: Voting closed', async ({phone}) => {
  const report = await createClosedReport(['beat', 'beat', 'miss']);

  await phone.openCompany(report.symbol);

  await expect(phone.getButton('Beat')).toBeDisabled();
  await expect(phone.getButton('Miss')).toBeDisabled();
  await expect(phone.getText(/This is the final split/)).toBeVisible();
  await expectSplit(phone, await getTally(report));
});

test('another investor’s vote moves the open split', async ({phone}) => {
  const report = await pickOpenReport();
  const otherToken = await createToken();
  await signInFromMore(phone, createEmail());
  await phone.openCompany(report.symbol);
  await phone.tap('Beat');
  await expect(phone.getText(/^\d+% Beat$/)).toBeVisible();

  await castVote(report, 'miss', otherToken);

  await expectSplit(phone, await getTally(report, otherToken));
});

test('a published result reaches the open calendar', async ({phone}) => {
  const report = await pickSmallReport(
    ({date, session}) => date === '2027-01-28' && session !== 'unknown',
  );
  await phone.openCompany(report.symbol);
  await phone.tap(`Add ${report.symbol} to favorites`);
  await phone.tap('Back');
  await phone.search('');
  await phone.choose(/Favorites/);
  await phone.choose(/^Thursday, Jan 28/);
  const row = phone.getButton(new RegExp(`^${report.symbol}, `));
  await expect(row).toContainText('EPS est.');

  await publishResult(report);

  await expect(row).toContainText(/Beat|Miss|In line/);
});

test('a published result settles the open prediction', async ({phone}) => {
  const email = createEmail();
  const report = await pickOpenReport();
  await castVote(report, 'beat', await createToken(email));
  await signInFromMore(phone, email);
  await phone.tap(/^Your predictions/);
  await expect(phone.getText('Open')).toBeVisible();

  await publishResult(report);

  await expect(phone.getText('Settled')).toBeVisible();
});

test('a published result shows the final split with the user’s vote', async ({
  phone,
}) => {
  const email = createEmail();
  const report = await pickOpenReport();
  await castVote(report, 'miss', await createToken(email));
  await signInFromMore(phone, email);
  await phone.openCompany(report.symbol);
  await expect(phone.getText(/^\d+% Miss$/)).toBeVisible();

  await publishResult(report);

  await expect(
    phone.getText('How investors voted · You said Miss'),
  ).toBeVisible();
});
