import {t} from 'i18next';
import {getErrorText} from '@api/ApiError';
import {NoticeStrip} from '@components/molecules/NoticeStrip';
import type {PredictionPanelState} from './usePredictionPanel';

/** Explains the most important problem with the vote or the tally, if there is one. */
export function PanelNotice({panel}: {panel: PredictionPanelState}) {
  const {query, isClosed, isOffline, isRefused, voteError} = panel;
  const retry = {label: t('common.retry'), onPress: () => query.refetch()};
  if (isRefused) {
    return (
      <NoticeStrip
        tone="warning"
        icon="clock-alert-outline"
        message={t('predictions.tooLate')}
      />
    );
  }
  if (voteError) {
    return (
      <NoticeStrip
        tone="negative"
        icon="alert-circle"
        message={t('predictions.voteFailed', {reason: getErrorText(voteError)})}
        action={query.isError ? retry : undefined}
      />
    );
  }
  if (isOffline && !isClosed) {
    return (
      <NoticeStrip
        tone="warning"
        icon="cloud-off-outline"
        message={t('predictions.offline')}
        action={query.isError ? retry : undefined}
      />
    );
  }
  if (query.isLoadingError) {
    return (
      <NoticeStrip
        tone="warning"
        icon="alert-circle-outline"
        message={t('predictions.splitFailed')}
        action={retry}
      />
    );
  }
  return null;
}
