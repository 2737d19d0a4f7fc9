import {useNavigation} from '@react-navigation/native';
import {t} from 'i18next';
import {useTranscriptListQuery} from '@api/queries/transcripts';
import type {CompanyDetail, TranscriptListItem} from '@api/schema';
import {EmptyState} from '@components/molecules/EmptyState';
import {MenuRow} from '@components/molecules/MenuRow';
import {formatFiscalPeriod} from '@utils/reports';
import {describeCall} from '@utils/transcripts';
import {TabList} from './TabList';

function formatTitle(transcript: TranscriptListItem): string {
  return t('company.call', {period: formatFiscalPeriod(transcript)});
}

function getSearchFields(transcript: TranscriptListItem): string[] {
  return [formatTitle(transcript), describeCall(transcript)];
}

export function TranscriptsTab({company: {symbol}}: {company: CompanyDetail}) {
  const navigation = useNavigation();
  const query = useTranscriptListQuery(symbol);
  return (
    <TabList
      query={query}
      items={query.data?.items}
      getSearchFields={getSearchFields}
      searchPlaceholder={t('company.searchTranscripts')}
      renderItem={transcript => (
        <MenuRow
          key={transcript.id}
          icon="microphone-outline"
          title={formatTitle(transcript)}
          description={describeCall(transcript)}
          onPress={() =>
            navigation.navigate('Transcript', {id: transcript.id, symbol})
          }
        />
      )}
      empty={
        <EmptyState
          icon="microphone-outline"
          title={t('company.noTranscriptsTitle')}
          body={t('company.noTranscriptsBody', {symbol})}
          actions={[
            {label: t('company.checkAgain'), onPress: () => query.refetch()},
          ]}
        />
      }
    />
  );
}
