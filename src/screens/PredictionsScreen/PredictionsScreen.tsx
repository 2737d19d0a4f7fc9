import {useCallback, useMemo} from 'react';
import {t} from 'i18next';
import {getVotesKey, usePredictionsQuery} from '@api/queries/votes';
import type {Prediction} from '@api/schema';
import {Card} from '@components/atoms/Card';
import {BackHeader} from '@components/molecules/BackHeader';
import {EmptyState} from '@components/molecules/EmptyState';
import {
  PredictionRecordCard,
  RecordSummary,
} from '@components/organisms/PredictionRecordCard';
import {ListScreen} from '@components/templates/ListScreen';
import {ScrollScreen} from '@components/templates/ScrollScreen';
import {useRuntime} from '@context/RuntimeContext';
import {useLocalSearch} from '@hooks/useLocalSearch';
import {useOpenCompany} from '@hooks/useOpenCompany';
import {useUser} from '@hooks/useUser';
import type {StackScreenProps} from '@navigation/routes';
import {toPredictionSections} from './mappers';
import {PredictionRow} from './partials/PredictionRow';

interface PredictionListProps {
  userId: string;
  onOpenCalendar(): void;
}

function getPredictionKey({event}: Prediction): string {
  return event.id;
}

function getSearchFields({event}: Prediction): string[] {
  return [event.symbol, event.name];
}

function PredictionList({userId, onOpenCalendar}: PredictionListProps) {
  const {queryClient} = useRuntime();
  const openCompany = useOpenCompany();
  const query = usePredictionsQuery(userId);
  const {search, setSearch, matches} = useLocalSearch(
    query.data,
    getSearchFields,
  );
  const sections = useMemo(() => toPredictionSections(matches), [matches]);
  const renderRow = useCallback(
    (prediction: Prediction) => (
      <PredictionRow prediction={prediction} onPress={openCompany} />
    ),
    [openCompany],
  );
  const hasVotes = Boolean(query.data?.length);

  return (
    <ListScreen
      header={<BackHeader title={t('predictions.title')} />}
      query={query}
      onRefresh={() =>
        queryClient.invalidateQueries({queryKey: getVotesKey(userId)})
      }
      hero={
        hasVotes &&
        search.trim() === '' && (
          <Card variant="hero">
            <RecordSummary userId={userId} />
          </Card>
        )
      }
      search={
        hasVotes
          ? {
              placeholder: t('predictions.search'),
              value: search,
              onChange: setSearch,
            }
          : undefined
      }
      sections={sections}
      getItemKey={getPredictionKey}
      renderItem={renderRow}
      empty={
        <EmptyState
          icon="poll"
          title={t('predictions.emptyTitle')}
          body={t('predictions.emptyBody')}
          actions={[
            {label: t('predictions.emptyAction'), onPress: onOpenCalendar},
          ]}
        />
      }
    />
  );
}

/** The session can end while this screen is open, which leaves the invitation to sign in. */
export function PredictionsScreen({
  navigation,
}: StackScreenProps<'Predictions'>) {
  const user = useUser();
  return user ? (
    <PredictionList
      userId={user.id}
      onOpenCalendar={() => navigation.popTo('Tabs', {screen: 'Calendar'})}
    />
  ) : (
    <ScrollScreen header={<BackHeader />}>
      <PredictionRecordCard />
    </ScrollScreen>
  );
}
