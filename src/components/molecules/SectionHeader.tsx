import {StyleSheet, View} from 'react-native';
import {Icon, type IconName} from '@components/atoms/Icon';
import {Text} from '@components/atoms/Text';

export interface SectionHeaderProps {
  title: string;
  detail?: string;
  icon?: IconName;
}

export function SectionHeader({title, detail, icon}: SectionHeaderProps) {
  return (
    <View style={styles.header}>
      {icon && <Icon name={icon} size={18} color="textMuted" />}
      <Text role="heading" weight="bold" style={styles.title}>
        {title}
      </Text>
      {detail && (
        <Text variant="caption" color="textMuted">
          {detail}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
    paddingHorizontal: 4,
    paddingTop: 4,
    paddingBottom: 8,
  },
  title: {flexGrow: 1, flexShrink: 1},
});
