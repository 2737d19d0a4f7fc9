import {useCallback, useEffect} from 'react';
import {useFocusEffect} from '@react-navigation/native';
import {t} from 'i18next';
import {ApiError, hasErrorStatus} from '@api/ApiError';
import {useTallyQuery, useVoteMutation} from '@api/queries/votes';
import type {CalendarItem, VoteChoice} from '@api/schema';
import {useRuntime} from '@context/RuntimeContext';
import {useIsOffline} from '@hooks/useIsOffline';
import {useRequireSignIn} from '@hooks/useRequireSignIn';
import {useHasPassed} from './useHasPassed';

const FINAL_TALLY_INTERVAL_MS = 5000;

export type PredictionPanelState = ReturnType<typeof usePredictionPanel>;

export function usePredictionPanel(report: CalendarItem) {
  const {live} = useRuntime();
  const requireSignIn = useRequireSignIn();
  const query = useTallyQuery(report.id);
  const mutation = useVoteMutation(report.id);
  const {data: tally, error, refetch} = query;

  const isRefused = hasErrorStatus(mutation.error, 409);
  const isPastCutoff = useHasPassed(report.votingClosesAt);
  const isClosed =
    isPastCutoff ||
    isRefused ||
    report.status !== 'scheduled' ||
    tally?.isClosed === true;
  const hasTimedOut = error instanceof ApiError && error.code === 'timeout';
  const isOffline = useIsOffline(query) || hasTimedOut;

  useFocusEffect(
    useCallback(() => live.subscribe(`tally:${report.id}`), [live, report.id]),
  );

  // No message marks the cutoff, and the server's clock can be behind the device's.
  const needsFinalTally = isClosed && tally?.isClosed === false;
  useEffect(() => {
    if (!needsFinalTally) {
      return;
    }
    refetch();
    const interval = setInterval(refetch, FINAL_TALLY_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [needsFinalTally, refetch]);

  function castVote(choice: VoteChoice) {
    const reason = t('predictions.signInReason', {
      choice: t(`report.outcome.${choice}`),
      symbol: report.symbol,
    });
    requireSignIn(reason, () => mutation.mutate(choice));
  }

  return {
    query,
    choice: mutation.isPending ? mutation.variables : (tally?.choice ?? null),
    isClosed,
    isRefused,
    isOffline,
    voteError: mutation.error,
    castVote,
  };
}
