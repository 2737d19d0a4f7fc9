import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Icon} from '@components/atoms/Icon';
import {Text} from '@components/atoms/Text';
import {Touchable} from '@components/atoms/Touchable';
import {GUTTER} from '@constants/theme';

interface TitleHeaderProps {
  title: string;
  subtitle: string;
  /** Turns the subtitle into a button that opens a picker. */
  picker?: {label: string; onPress(): void};
  actions?: ReactNode;
}

/** The large header of a tab's root screen. */
export function TitleHeader({
  title,
  subtitle,
  picker,
  actions,
}: TitleHeaderProps) {
  const subtitleText = (
    <Text color="textMuted" isCompact>
      {subtitle}
    </Text>
  );
  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        <Text role="heading" variant="title" isCompact>
          {title}
        </Text>
        {picker ? (
          <Touchable
            aria-label={`${subtitle}, ${picker.label}`}
            hitSlop={12}
            onPress={picker.onPress}
            style={styles.picker}>
            {subtitleText}
            <Icon name="chevron-down" size={20} color="textMuted" />
          </Touchable>
        ) : (
          subtitleText
        )}
      </View>
      {actions && <View style={styles.actions}>{actions}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: GUTTER,
    paddingTop: 10,
    paddingBottom: 12,
  },
  titles: {flexGrow: 1, flexShrink: 1, paddingLeft: 4},
  picker: {flexDirection: 'row', alignItems: 'center', alignSelf: 'flex-start'},
  actions: {flexDirection: 'row', gap: 8},
});
