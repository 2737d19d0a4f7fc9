import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Icon, type IconName} from '@components/atoms/Icon';
import {IconTile} from '@components/atoms/IconTile';
import {Text} from '@components/atoms/Text';
import {Touchable} from '@components/atoms/Touchable';

interface MenuRowProps {
  title: string;
  onPress(): void;
  icon?: IconName;
  /** A second line under the title. */
  description?: string;
  /** The current value, beside the chevron. */
  detail?: string;
  /** Replaces the chevron. */
  trailing?: ReactNode;
}

/** A row that leads to another screen or runs an action. */
export function MenuRow({
  title,
  onPress,
  icon,
  description,
  detail,
  trailing = <Icon name="chevron-right" color="textMuted" />,
}: MenuRowProps) {
  return (
    <Touchable
      aria-label={[title, description, detail].filter(Boolean).join(', ')}
      onPress={onPress}
      style={styles.row}>
      {icon && <IconTile icon={icon} />}
      <View style={styles.texts}>
        <View style={styles.titles}>
          <Text weight="semibold">{title}</Text>
          {description && (
            <Text variant="caption" color="textMuted">
              {description}
            </Text>
          )}
        </View>
        {detail && (
          <Text variant="caption" color="textMuted">
            {detail}
          </Text>
        )}
      </View>
      {trailing}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 58,
    paddingVertical: 10,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
  },
  titles: {flexGrow: 1, flexShrink: 1},
});
