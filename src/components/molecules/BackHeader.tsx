import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useNavigation} from '@react-navigation/native';
import {t} from 'i18next';
import {IconButton} from '@components/atoms/IconButton';
import {Text} from '@components/atoms/Text';
import {GUTTER} from '@constants/theme';

interface BackHeaderProps {
  title?: string;
  subtitle?: string;
  actions?: ReactNode;
}

/** The header of a screen that is pushed over the tabs. */
export function BackHeader({title, subtitle, actions}: BackHeaderProps) {
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <IconButton
        icon="chevron-left"
        label={t('common.back')}
        onPress={() => navigation.goBack()}
      />
      <View style={styles.titles}>
        {title && (
          <Text role="heading" variant="heading" numberOfLines={2} isCompact>
            {title}
          </Text>
        )}
        {subtitle && (
          <Text variant="caption" color="textMuted" numberOfLines={2} isCompact>
            {subtitle}
          </Text>
        )}
      </View>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: GUTTER,
    paddingTop: 8,
    paddingBottom: 12,
  },
  titles: {flex: 1, marginLeft: 6},
});
