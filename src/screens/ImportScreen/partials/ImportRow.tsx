import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {Icon} from '@components/atoms/Icon';
import {LogoTile} from '@components/atoms/LogoTile';
import {Text} from '@components/atoms/Text';
import {Touchable} from '@components/atoms/Touchable';
import type {ReviewRow} from '../mappers';

interface ImportRowProps {
  row: ReviewRow;
  isChecked: boolean;
  /** True when no further company fits under the limit. */
  isFull: boolean;
  onToggle(symbol: string): void;
}

export const ImportRow = memo(function ImportRowContent({
  row: {kind, title, detail},
  isChecked,
  isFull,
  onToggle,
}: ImportRowProps) {
  const label = `${title}, ${detail}`;
  const content = (
    <>
      {kind !== 'skipped' && <LogoTile symbol={title} />}
      <View style={styles.texts}>
        <Text weight="bold" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="caption" color="textMuted">
          {detail}
        </Text>
      </View>
    </>
  );
  if (kind !== 'new') {
    return (
      <View accessible aria-label={label} style={styles.row}>
        {content}
        {kind === 'existing' && <Icon name="star" color="star" />}
      </View>
    );
  }
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      disabled={isFull && !isChecked}
      onPress={() => onToggle(title)}
      style={styles.row}>
      {content}
      <Icon
        name={isChecked ? 'check-circle' : 'circle-outline'}
        color={isChecked ? 'primary' : 'textMuted'}
        size={24}
      />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 11,
  },
  texts: {flex: 1},
});
