import {memo} from 'react';
import {t} from 'i18next';
import type {Prediction} from '@api/schema';
import {Badge} from '@components/atoms/Badge';
import {Text} from '@components/atoms/Text';
import {CompanyRow} from '@components/molecules/CompanyRow';
import {formatDate} from '@utils/dates';
import {getOutcomeBadge} from '@utils/reports';

const RESULT_TONES = {
  correct: 'positive',
  incorrect: 'negative',
  void: 'neutral',
} as const;

interface PredictionRowProps {
  prediction: Prediction;
  onPress(symbol: string): void;
}

/** The report's outcome once there is one, and the share of equal votes before that. */
function getDetail({event, choice, tally}: Prediction): string | undefined {
  if (event.status === 'cancelled') {
    return t('predictions.cancelled');
  }
  if (event.status === 'reported') {
    const outcome = getOutcomeBadge(event)?.label;
    return outcome && t('predictions.outcome', {outcome});
  }
  return tally.beatPercent === null
    ? undefined
    : t('predictions.crowdVote', {
        percent:
          choice === 'beat' ? tally.beatPercent : 100 - tally.beatPercent,
      });
}

export const PredictionRow = memo(function PredictionRowContent({
  prediction,
  onPress,
}: PredictionRowProps) {
  const {event, choice, result} = prediction;
  const date = formatDate(event.date, 'weekdayMonthDay');
  const vote = t('predictions.yourVote', {
    choice: t(`report.outcome.${choice}`),
  });
  const badge =
    result === 'open'
      ? null
      : {label: t(`predictions.result.${result}`), tone: RESULT_TONES[result]};
  const detail = getDetail(prediction);
  return (
    <CompanyRow
      symbol={event.symbol}
      subtitle={event.name}
      logoUrl={event.logoUrl}
      spokenDetails={[date, vote, detail, badge?.label]
        .filter(Boolean)
        .join(', ')}
      onPress={onPress}
      trailing={
        <>
          {badge && <Badge {...badge} />}
          <Text variant="caption" color="textMuted">
            {date}
          </Text>
        </>
      }
      footer={
        <Text variant="caption" color="textMuted">
          <Text weight="bold" color="text">
            {vote}
          </Text>
          {detail && ` · ${detail}`}
        </Text>
      }
    />
  );
});
