import {StyleSheet} from 'react-native';
import {t} from 'i18next';
import {Icon, type IconName} from '@components/atoms/Icon';
import {IconTile} from '@components/atoms/IconTile';
import {Text} from '@components/atoms/Text';
import {Touchable} from '@components/atoms/Touchable';
import {BackHeader} from '@components/molecules/BackHeader';
import {RowGroup} from '@components/molecules/RowGroup';
import {ScrollScreen} from '@components/templates/ScrollScreen';
import {usePreference} from '@hooks/usePreference';

const SCHEMES = [
  {scheme: 'system', icon: 'cellphone'},
  {scheme: 'light', icon: 'white-balance-sunny'},
  {scheme: 'dark', icon: 'weather-night'},
] as const;

const TEXT_SIZES = [
  {name: 'default', scale: 1},
  {name: 'large', scale: 1.25},
  {name: 'larger', scale: 1.5},
  {name: 'largest', scale: 2},
] as const;

export function AppearanceScreen() {
  const [appearance, setAppearance] = usePreference('appearance');
  const [textScale, setTextScale] = usePreference('textScale');
  return (
    <ScrollScreen header={<BackHeader title={t('appearance.title')} />}>
      <RowGroup title={t('appearance.theme')}>
        {SCHEMES.map(({scheme, icon}) => (
          <ChoiceRow
            key={scheme}
            icon={icon}
            label={t(`appearance.scheme.${scheme}`)}
            isSelected={scheme === appearance}
            onPress={() => setAppearance(scheme)}
          />
        ))}
      </RowGroup>
      <RowGroup title={t('appearance.textSize')}>
        {TEXT_SIZES.map(({name, scale}) => (
          <ChoiceRow
            key={name}
            label={t(`appearance.size.${name}`)}
            detail={`${scale * 100}%`}
            isSelected={scale === textScale}
            onPress={() => setTextScale(scale)}
          />
        ))}
      </RowGroup>
      <Text variant="caption" color="textMuted" align="center">
        {t('appearance.textSizeNote')}
      </Text>
    </ScrollScreen>
  );
}

interface ChoiceRowProps {
  label: string;
  icon?: IconName;
  detail?: string;
  isSelected: boolean;
  onPress(): void;
}

function ChoiceRow({label, icon, detail, isSelected, onPress}: ChoiceRowProps) {
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={label}
      onPress={onPress}
      style={styles.row}>
      {icon && <IconTile icon={icon} />}
      <Text weight="semibold" style={styles.label}>
        {label}
      </Text>
      {detail && (
        <Text variant="caption" color="textMuted">
          {detail}
        </Text>
      )}
      <Icon
        name={isSelected ? 'check-circle' : 'circle-outline'}
        color={isSelected ? 'primary' : 'textMuted'}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    paddingVertical: 10,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
  label: {flex: 1},
});
