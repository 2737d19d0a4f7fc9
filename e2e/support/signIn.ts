import {randomUUID} from 'node:crypto';
import {expect} from '@playwright/test';
import {getLoopbackUrl} from '../../dev/ports';
import type {Phone} from './Phone';
import {TEST_PORTS} from './stack';

interface InboxMessage {
  recipient: string;
  code: string | null;
}

/** An address that has no account yet. */
export function createEmail(): string {
  return `ana.${randomUUID().slice(0, 8)}@example.com`;
}

/** The latest code for `email`. The server sends it before it answers the request. */
export async function readCode(email: string): Promise<string> {
  const response = await fetch(`${getLoopbackUrl(TEST_PORTS.inbox)}/messages`);
  const messages = (await response.json()) as InboxMessage[];
  const code = messages.find(
    message => message.recipient === email && message.code !== null,
  )?.code;
  if (!code) {
    throw new Error(`The inbox has no code for ${email}`);
  }
  return code;
}

/** Advances the open Sign-in screen to its code step. */
export async function requestCode(phone: Phone, email: string): Promise<void> {
  await phone.page.getByLabel('Email address').fill(email);
  await phone.tap('Email me a code');
  await expect(phone.getText('Check your email')).toBeVisible();
}

/** Completes the open Sign-in screen and waits until it has closed. */
export async function signIn(phone: Phone, email: string): Promise<void> {
  await requestCode(phone, email);
  const codeField = phone.page.getByLabel('6-digit code');
  await codeField.fill(await readCode(email));
  await expect(codeField).toBeHidden();
}

/** Signs a guest in from the More tab. */
export async function signInFromMore(
  phone: Phone,
  email: string,
): Promise<void> {
  await phone.openTab('More');
  await phone.tap('Sign in to start');
  await signIn(phone, email);
}
