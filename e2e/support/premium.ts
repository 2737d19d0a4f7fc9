import type {PURCHASE_OUTCOMES} from '../../dev/fakes/billing';
import type {Phone} from './Phone';

export const SUBSCRIBE = 'Subscribe for $4.99 a month';

export async function openPremium(phone: Phone): Promise<void> {
  await phone.openTab('More');
  await phone.tap(/^Premium/);
}

export async function setPurchaseOutcome(
  phone: Phone,
  outcome: (typeof PURCHASE_OUTCOMES)[number],
): Promise<void> {
  await phone.page.evaluate(
    value => window.devTools.fakeStore.store.setState({outcome: value}),
    outcome,
  );
}
