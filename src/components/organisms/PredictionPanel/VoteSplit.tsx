import {StyleSheet, View} from 'react-native';
import {t} from 'i18next';
import type {Tally} from '@api/schema';
import {SplitBar} from '@components/atoms/SplitBar';
import {Text} from '@components/atoms/Text';

/** Renders nothing while the server withholds the figures. */
export function VoteSplit({tally: {beat, miss, beatPercent}}: {tally: Tally}) {
  if (beat === null || miss === null) {
    return null;
  }
  if (beatPercent === null) {
    return (
      <Text variant="label" color="textMuted">
        {t('predictions.noVotes')}
      </Text>
    );
  }
  const beatText = t('predictions.beatShare', {percent: beatPercent});
  const missText = t('predictions.missShare', {percent: 100 - beatPercent});
  const countText = t('predictions.voteCount', {count: beat + miss});
  return (
    <View style={styles.split}>
      <SplitBar
        label={[beatText, missText, countText].join(', ')}
        segments={[
          {value: beat, color: 'positiveFill'},
          {value: miss, color: 'negative'},
        ]}
      />
      <View aria-hidden style={styles.legend}>
        <Text variant="caption" weight="bold" color="positive" isCompact>
          {beatText}
        </Text>
        <Text variant="caption" color="textMuted" isCompact>
          {countText}
        </Text>
        <Text variant="caption" weight="bold" color="negative" isCompact>
          {missText}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  split: {gap: 6},
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 8,
  },
});
