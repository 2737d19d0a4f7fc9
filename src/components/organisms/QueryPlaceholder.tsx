import type {ReactNode} from 'react';
import {t} from 'i18next';
import {getErrorText} from '@api/ApiError';
import type {QueryStatus} from '@api/QueryStatus';
import {EmptyState} from '@components/molecules/EmptyState';
import {SkeletonRows} from '@components/molecules/SkeletonRows';
import {useIsOffline} from '@hooks/useIsOffline';

interface QueryPlaceholderProps {
  query: QueryStatus;
  skeleton?: ReactNode;
}

/** What stands in for a query that has no data: a skeleton, the offline state or the error. */
export function QueryPlaceholder({
  query,
  skeleton = <SkeletonRows />,
}: QueryPlaceholderProps) {
  const isOffline = useIsOffline(query);
  if (query.error === null || query.isFetching) {
    return skeleton;
  }
  return (
    <EmptyState
      icon={isOffline ? 'cloud-off-outline' : 'alert-circle-outline'}
      title={t(isOffline ? 'common.offlineTitle' : 'common.loadFailedTitle')}
      body={isOffline ? t('common.offlineBody') : getErrorText(query.error)}
      actions={[{label: t('common.retry'), onPress: () => query.refetch()}]}
    />
  );
}
