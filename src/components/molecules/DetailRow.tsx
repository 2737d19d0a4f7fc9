import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Text} from '@components/atoms/Text';
import {useIsCramped} from '@hooks/useIsCramped';

interface DetailRowProps {
  title: string;
  /** Muted lines under the title. */
  lines: string[];
  /** Completes the row's one sentence for screen readers. */
  spokenDetails: string;
  leading?: ReactNode;
  /** Right-aligned lines. They move under the text when it is large. */
  trailing: ReactNode;
}

/** A row that states facts and leads nowhere. */
export function DetailRow({
  title,
  lines,
  spokenDetails,
  leading,
  trailing,
}: DetailRowProps) {
  const isCramped = useIsCramped();
  return (
    <View
      accessible
      aria-label={[title, ...lines, spokenDetails].filter(Boolean).join(', ')}
      style={styles.row}>
      {leading}
      <View style={styles.texts}>
        <Text weight="bold">{title}</Text>
        {lines.map(line => (
          <Text key={line} variant="caption" color="textMuted">
            {line}
          </Text>
        ))}
        {isCramped && <View style={styles.stacked}>{trailing}</View>}
      </View>
      {!isCramped && <View style={styles.trailing}>{trailing}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingVertical: 13,
  },
  texts: {flex: 1},
  trailing: {maxWidth: '55%', alignItems: 'flex-end', gap: 2},
  stacked: {alignItems: 'flex-start', gap: 2, marginTop: 6},
});
