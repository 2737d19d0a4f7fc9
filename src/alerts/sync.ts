import {getBody} from '@api/client';
import {omitSentEdits} from '@stores/omitSentEdits';
import type {AppRuntime} from '../runtime';
import {getOwnedState, INITIAL_ALERTS_STATE, type AlertEdits} from './store';

function getUserId({session}: AppRuntime): string | undefined {
  return session.store.getState().user?.id;
}

/** Applies `edits` on the device at once. They are stored until a sync delivers them. */
export function editAlerts(
  runtime: AppRuntime,
  edits: Partial<AlertEdits>,
): void {
  const userId = getUserId(runtime);
  const state = getOwnedState(runtime.alerts.getState(), userId);
  runtime.alerts.setState({
    ...state,
    edits: {
      bells: {...state.edits.bells, ...edits.bells},
      settings: {...state.edits.settings, ...edits.settings},
    },
  });
  runtime.queryClient.invalidateQueries({
    queryKey: ['account', userId, 'alerts'],
  });
}

/** Sends the unsent edits and stores the server's state. Rejects when the request fails. */
export function syncAlerts(runtime: AppRuntime): Promise<null> {
  const {alerts, api} = runtime;
  return alerts.runSync(async () => {
    const userId = getUserId(runtime);
    if (userId === undefined) {
      return null;
    }
    const {bells, settings} = getOwnedState(alerts.getState(), userId).edits;
    const symbols = Object.keys(bells);
    const body = {
      additions: symbols.filter(symbol => bells[symbol]),
      removals: symbols.filter(symbol => !bells[symbol]),
      settings,
    };
    const hasEdits = symbols.length + Object.keys(settings).length > 0;
    const reply = await getBody(
      hasEdits ? api.PUT('/alerts', {body}) : api.GET('/alerts'),
    );
    if (getUserId(runtime) === userId) {
      const {edits} = getOwnedState(alerts.getState(), userId);
      alerts.setState({
        ownerId: userId,
        confirmed: {symbols: reply.symbols, settings: reply.settings},
        edits: {
          bells: omitSentEdits(edits.bells, bells),
          settings: omitSentEdits(edits.settings, settings),
        },
      });
    }
    return null;
  });
}

/** Unsent edits stay, for the same account to send after a 401. */
export function clearConfirmedAlerts({alerts}: AppRuntime): void {
  alerts.setState({confirmed: INITIAL_ALERTS_STATE.confirmed});
}
