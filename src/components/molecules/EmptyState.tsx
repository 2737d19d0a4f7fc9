import {useWindowDimensions, View} from 'react-native';
import {t} from 'i18next';
import {Button, type ButtonProps} from '@components/atoms/Button';
import {Icon, type IconName} from '@components/atoms/Icon';
import {Text} from '@components/atoms/Text';
import {createThemedStyles} from '@context/ThemeContext';

/** On a shorter screen the illustration would push the message under the tab bar. */
const MIN_ILLUSTRATED_HEIGHT = 700;

interface EmptyStateProps {
  icon: IconName;
  title: string;
  body: string;
  /** The first action is the primary one. */
  actions?: ButtonProps[];
}

export function EmptyState({icon, title, body, actions = []}: EmptyStateProps) {
  const styles = useStyles();
  const hasIllustration =
    useWindowDimensions().height >= MIN_ILLUSTRATED_HEIGHT;
  return (
    <View style={styles.container}>
      {hasIllustration && (
        <View style={styles.tile}>
          <Icon name={icon} size={40} color="accent" />
        </View>
      )}
      <Text role="heading" variant="heading" align="center">
        {title}
      </Text>
      <Text color="textMuted" align="center">
        {body}
      </Text>
      <View style={styles.actions}>
        {actions.map((action, index) => (
          <Button
            key={action.label}
            variant={index === 0 ? 'primary' : 'secondary'}
            {...action}
          />
        ))}
      </View>
    </View>
  );
}

interface NoSearchResultsProps {
  search: string;
  onClear(): void;
}

export function NoSearchResults({search, onClear}: NoSearchResultsProps) {
  return (
    <EmptyState
      icon="magnify"
      title={t('common.noResultsTitle', {search: search.trim()})}
      body={t('common.noResultsBody')}
      actions={[{label: t('common.clearSearch'), onPress: onClear}]}
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  container: {paddingHorizontal: 12, paddingVertical: 20, gap: 8},
  tile: {
    width: 84,
    height: 84,
    marginVertical: 12,
    borderRadius: 28,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.hero,
  },
  actions: {marginTop: 14, gap: 10},
}));
