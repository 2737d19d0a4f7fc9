import type {Notifier, ScheduledAlert} from '@services/Notifier';
import {planAlerts, type AlertPlanInput} from './planAlerts';

/** Android delivers an inexact alarm up to an hour late, and it must not be cancelled meanwhile. */
const MAX_DELIVERY_DELAY_MS = 60 * 60 * 1000;

const COMPARED_FIELDS = ['id', 'fireAt', 'title', 'body', 'url'] as const;

function isSameAlert(first: ScheduledAlert, second: ScheduledAlert): boolean {
  return COMPARED_FIELDS.every(field => first[field] === second[field]);
}

/** Makes the device's pending notifications match the plan, changing only those that differ. */
export async function reconcileAlerts(
  notifier: Notifier,
  input: AlertPlanInput,
): Promise<void> {
  const isAllowed = (await notifier.getPermission()) === 'granted';
  const plannedAlerts = isAllowed
    ? planAlerts({...input, now: input.now - MAX_DELIVERY_DELAY_MS})
    : [];
  const pendingAlerts = await notifier.listPending();

  for (const pending of pendingAlerts) {
    const planned = plannedAlerts.find(({id}) => id === pending.id);
    if (planned?.fireAt !== pending.fireAt) {
      await notifier.cancel(pending.id);
    }
  }
  for (const planned of plannedAlerts) {
    if (
      planned.fireAt > input.now &&
      !pendingAlerts.some(pending => isSameAlert(pending, planned))
    ) {
      await notifier.schedule(planned);
    }
  }
}
