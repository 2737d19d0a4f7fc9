import {memo} from 'react';
import {View} from 'react-native';
import type {TranscriptSegment} from '@api/schema';
import {Text} from '@components/atoms/Text';
import {CARD_GAP, CARD_RADIUS, GUTTER} from '@constants/theme';
import {createThemedStyles} from '@context/ThemeContext';
import {findMatches, splitIntoRuns} from '../highlights';
import {describeSpeaker, getInitials} from '../mappers';
import type {Passage, TextRange} from '../passages';

interface PassageRowProps {
  passage: Passage;
  pattern: RegExp | null;
  /** The cited span or the current match, when it lies in this passage. */
  focusedRange: TextRange | null;
}

export const PassageRow = memo(function PassageRowContent({
  passage,
  pattern,
  focusedRange,
}: PassageRowProps) {
  const styles = useStyles();
  const ranges =
    focusedRange && !pattern ? [focusedRange] : findMatches(passage, pattern);
  return (
    <View
      style={[
        styles.passage,
        passage.isFirstOfSegment && styles.first,
        passage.isLastOfSegment && styles.last,
      ]}>
      {passage.isFirstOfSegment && <Speaker segment={passage.segment} />}
      <Text variant="reading" selectable>
        {splitIntoRuns(passage, ranges, focusedRange).map(
          ({text, emphasis}, index) =>
            emphasis === 'none' ? (
              text
            ) : (
              <Text
                key={index}
                testID={`${emphasis}-highlight`}
                style={styles[emphasis]}>
                {text}
              </Text>
            ),
        )}
      </Text>
    </View>
  );
});

function Speaker({segment}: {segment: TranscriptSegment}) {
  const styles = useStyles();
  const description = describeSpeaker(segment);
  const isAnalyst = segment.role === 'analyst';
  return (
    <View accessible style={styles.speaker}>
      <View
        aria-hidden
        style={[styles.avatar, isAnalyst && styles.analystAvatar]}>
        <Text
          variant="small"
          weight="bold"
          color={isAnalyst ? 'warning' : 'primary'}
          isCompact>
          {getInitials(segment.speaker)}
        </Text>
      </View>
      <View style={styles.names}>
        <Text weight="bold">{segment.speaker}</Text>
        {description && (
          <Text variant="caption" color="textMuted">
            {description}
          </Text>
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  passage: {
    paddingHorizontal: GUTTER,
    paddingBottom: GUTTER,
    gap: 10,
    backgroundColor: colors.surface,
  },
  first: {
    paddingTop: GUTTER,
    borderTopLeftRadius: CARD_RADIUS,
    borderTopRightRadius: CARD_RADIUS,
  },
  last: {
    marginBottom: CARD_GAP,
    borderBottomLeftRadius: CARD_RADIUS,
    borderBottomRightRadius: CARD_RADIUS,
  },
  speaker: {flexDirection: 'row', alignItems: 'center', gap: 10},
  avatar: {
    width: 36,
    height: 36,
    borderRadius: 18,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.primaryTint,
  },
  analystAvatar: {backgroundColor: colors.warningTint},
  names: {flex: 1},
  match: {backgroundColor: colors.warningTint},
  focus: {color: colors.onAccent, backgroundColor: colors.accent},
}));
