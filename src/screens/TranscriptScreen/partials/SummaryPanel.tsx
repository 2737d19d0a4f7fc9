import {useState} from 'react';
import {t} from 'i18next';
import {getErrorText} from '@api/ApiError';
import {useSummary} from '@api/queries/transcripts';
import type {QueryStatus} from '@api/QueryStatus';
import {Button} from '@components/atoms/Button';
import {Card} from '@components/atoms/Card';
import {Text} from '@components/atoms/Text';
import {useIsOffline} from '@hooks/useIsOffline';
import type {TextRange} from '../passages';
import {SummaryCards} from './SummaryCards';

interface SummaryPanelProps {
  transcriptId: string;
  query: QueryStatus;
  onCitationPress(range: TextRange): void;
}

/** The summary, or the invitation to request it with its progress, failure and offline states. */
export function SummaryPanel({
  transcriptId,
  query,
  onCitationPress,
}: SummaryPanelProps) {
  const {summary, request} = useSummary(transcriptId);
  const [isHidden, setIsHidden] = useState(false);
  const isUnavailable = useIsOffline(query) && !summary;
  const error = isUnavailable ? null : request.error;

  if (summary && !isHidden) {
    return (
      <SummaryCards
        summary={summary}
        onCitationPress={onCitationPress}
        onHide={() => setIsHidden(true)}
      />
    );
  }

  function getStatusText(): string {
    if (isUnavailable) {
      return t('transcript.summary.offline');
    }
    if (error) {
      return getErrorText(error);
    }
    return t(
      request.isPending
        ? 'transcript.summary.building'
        : 'transcript.summary.invitation',
    );
  }

  return (
    <Card variant="hero">
      <Text variant="overline" color="accent">
        {t('transcript.summary.title')}
      </Text>
      <Text aria-live="polite" color={error ? 'onHeroNegative' : 'onHero'}>
        {getStatusText()}
      </Text>
      <Button
        icon={error ? 'refresh' : 'text-box-check-outline'}
        label={t(error ? 'common.retry' : 'transcript.summary.request')}
        onPress={() => (summary ? setIsHidden(false) : request.mutate())}
        isLoading={request.isPending}
        isDisabled={isUnavailable || summary === undefined}
      />
    </Card>
  );
}
