import {StyleSheet, View} from 'react-native';
import {Text} from '@components/atoms/Text';

interface StatRowProps {
  stats: {label: string; value: string}[];
  isOnHero?: boolean;
}

/** Labelled figures side by side. They wrap when the text is large. */
export function StatRow({stats, isOnHero}: StatRowProps) {
  return (
    <View style={styles.row}>
      {stats.map(({label, value}) => (
        <View key={label} accessible aria-label={`${label} ${value}`}>
          <Text variant="small" color={isOnHero ? 'onHeroMuted' : 'textMuted'}>
            {label}
          </Text>
          <Text weight="bold" color={isOnHero ? 'onHero' : 'text'} isNumeric>
            {value}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: 8,
  },
});
