import {
  castVote,
  createClosedReport,
  createToken,
  pickOpenReport,
  publishResult,
} from '../support/api';
import {
  createEmail,
  requestCode,
  signIn,
  signInFromMore,
} from '../support/signIn';
import {expect, test} from '../support/test';

test('sign-in', async ({phone}) => {
  await phone.openTab('More');
  await phone.tap('Sign in to start');
  await phone.capture('sign-in');
  await phone.page.getByLabel('Email address').fill('ana@example');
  await phone.tap('Email me a code');
  await phone.capture('sign-in-invalid-email');
  await requestCode(phone, createEmail());
  await phone.page.getByLabel('6-digit code').fill('481');
  await phone.capture('sign-in-code');
  await phone.page.getByLabel('6-digit code').fill('481000');
  await phone.capture('sign-in-wrong-code');
});

test('prediction panel', async ({phone}) => {
  const report = await pickOpenReport();
  await castVote(report, 'miss', await createToken());
  await phone.openCompany(report.symbol);
  await phone.tap('Beat');
  await signIn(phone, createEmail());
  await phone.getText(/^You can change your vote/).scrollIntoViewIfNeeded();
  await phone.capture('prediction-voted');
  await phone.setNetwork('offline');
  await phone.getText(/^You can change your vote/).scrollIntoViewIfNeeded();
  await phone.capture('prediction-offline');
});

test('closed prediction panel', async ({phone}) => {
  const report = await createClosedReport(['beat', 'beat', 'miss']);
  await phone.openCompany(report.symbol);
  await phone.getText(/This is the final split/).scrollIntoViewIfNeeded();
  await phone.capture('prediction-closed');
});

test('prediction record', async ({phone}) => {
  const email = createEmail();
  const token = await createToken(email);
  await signInFromMore(phone, email);
  await phone.tap(/^Your predictions/);
  await phone.capture('predictions-empty');
  const settledReport = await pickOpenReport();
  await castVote(settledReport, 'beat', token);
  await publishResult(settledReport);
  const openReport = await pickOpenReport(settledReport);
  await castVote(openReport, 'beat', token);
  await castVote(await pickOpenReport(openReport), 'miss', token);
  await expect(phone.getText('2 votes')).toBeVisible();
  await phone.capture('predictions');
  await phone.tap('Back');
  await phone.capture('predictions-card');
});

test('account', async ({phone}) => {
  await signInFromMore(phone, createEmail());
  await phone.tap('Account');
  await phone.capture('account');
  await phone.tap(/^Delete account/);
  await phone.capture('account-delete');
  await phone.tap('Cancel');
  await phone.tap(/^Sign out, /);
  await phone.tap('Sign out');
  await phone.capture('account-guest');
});
