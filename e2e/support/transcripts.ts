import {expect} from '@playwright/test';
import type {Phone} from './Phone';

export async function openLatestCall(
  phone: Phone,
  symbol: string,
): Promise<void> {
  await phone.openLink(`quarterbell://company/${symbol}`);
  await phone.choose('Transcripts');
  await phone.tap(/min read/);
  await expect(phone.getButton('Find in this call')).toBeVisible();
}
