import {StyleSheet, View} from 'react-native';
import {Badge, type BadgeProps} from '@components/atoms/Badge';
import {Text} from '@components/atoms/Text';

interface ReportHeadingProps {
  overline: string;
  title: string;
  badge?: BadgeProps | null;
}

export function ReportHeading({overline, title, badge}: ReportHeadingProps) {
  return (
    <View style={styles.heading}>
      <View style={styles.overlineRow}>
        <Text variant="overline" color="textMuted">
          {overline}
        </Text>
        {badge && <Badge {...badge} />}
      </View>
      <Text role="heading" variant="heading">
        {title}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {gap: 2},
  overlineRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 4,
  },
});
