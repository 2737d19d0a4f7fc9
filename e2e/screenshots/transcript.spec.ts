import {expect, test} from '../support/test';
import {openLatestCall} from '../support/transcripts';

test('summary and citation', async ({phone}) => {
  await openLatestCall(phone, 'NVDA');
  await phone.capture('transcript');
  await phone.tap('Summarize');
  await expect(phone.getText('Key financials')).toBeVisible();
  await phone.capture('transcript-summary');
  await phone.getButton('Hide summary').scrollIntoViewIfNeeded();
  await phone.capture('transcript-summary-end');
  await phone.page
    .getByRole('button', {name: /expect/})
    .last()
    .click();
  await phone.capture('transcript-citation');
});

test('questions and find', async ({phone}) => {
  await openLatestCall(phone, 'NVDA');
  await phone.tap('Jump to Q&A');
  await phone.capture('transcript-questions');
  await phone.tap('Find in this call');
  await phone.search('margin');
  await phone.tap('Next match');
  await phone.capture('transcript-find');
});

test('failure and offline', async ({phone}) => {
  await openLatestCall(phone, 'PEP');
  await phone.setNetwork('failing');
  await phone.tap('Summarize');
  await phone.capture('transcript-summary-failed');
  await phone.setNetwork('offline');
  await phone.capture('transcript-offline');
});
