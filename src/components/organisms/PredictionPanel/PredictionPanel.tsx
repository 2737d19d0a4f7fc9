import {StyleSheet, View} from 'react-native';
import {t} from 'i18next';
import type {CalendarItem} from '@api/schema';
import {Button} from '@components/atoms/Button';
import {Text} from '@components/atoms/Text';
import {useServices} from '@context/RuntimeContext';
import {formatExchangeTime} from '@utils/dates';
import {PanelNotice} from './PanelNotice';
import {
  usePredictionPanel,
  type PredictionPanelState,
} from './usePredictionPanel';
import {VoteSplit} from './VoteSplit';

const CHOICES = ['beat', 'miss'] as const;

function getFootnote(
  {choice, isClosed, query}: PredictionPanelState,
  time: string,
): string {
  if (!isClosed) {
    return t(choice ? 'predictions.changeUntil' : 'predictions.voteToSee', {
      time,
    });
  }
  return query.data?.isClosed && query.data.beatPercent !== null
    ? t('predictions.closedWithSplit')
    : t('predictions.closed');
}

function PanelContent({report}: {report: CalendarItem}) {
  const {clock} = useServices();
  const panel = usePredictionPanel(report);
  const cutoff = formatExchangeTime(report.votingClosesAt, clock.getTime());
  return (
    <View style={styles.panel}>
      <Text role="heading" weight="bold">
        {t('predictions.question')}
      </Text>
      <View style={styles.buttons}>
        {CHOICES.map(choice => {
          const isSelected = choice === panel.choice;
          return (
            <Button
              key={choice}
              label={t(`report.outcome.${choice}`)}
              variant={isSelected ? 'primary' : 'secondary'}
              icon={isSelected ? 'check' : undefined}
              isSelected={isSelected}
              isDisabled={panel.isClosed || panel.isOffline}
              onPress={() => panel.castVote(choice)}
              style={styles.button}
            />
          );
        })}
      </View>
      {panel.query.data && <VoteSplit tally={panel.query.data} />}
      <PanelNotice panel={panel} />
      <Text variant="caption" color="textMuted">
        {getFootnote(panel, cutoff)}
      </Text>
    </View>
  );
}

/** The key discards a failed or refused vote when the company's next report changes. */
export function PredictionPanel({report}: {report: CalendarItem}) {
  return <PanelContent key={report.id} report={report} />;
}

const styles = StyleSheet.create({
  panel: {gap: 10},
  buttons: {flexDirection: 'row', gap: 10},
  button: {flex: 1},
});
