import {StyleSheet, Switch, View} from 'react-native';
import {t} from 'i18next';
import {IconTile} from '@components/atoms/IconTile';
import {Text} from '@components/atoms/Text';
import {MenuRow} from '@components/molecules/MenuRow';
import {RowGroup} from '@components/molecules/RowGroup';
import {AlertPermissionNotice} from '@components/organisms/AlertPermissionNotice';
import {useRuntime} from '@context/RuntimeContext';
import {useTheme} from '@context/ThemeContext';
import {editAlerts} from '@src/alerts/sync';
import {useAlerts} from '@src/alerts/useAlerts';
import {useNotificationPermission} from '@src/alerts/useNotificationPermission';

const SETTINGS = [
  {name: 'alertAllFavorites', icon: 'star-outline'},
  {name: 'eveningReminder', icon: 'weather-night'},
  {name: 'dateChangeEmail', icon: 'email-outline'},
] as const;

export function AlertSettingsCard() {
  const runtime = useRuntime();
  const {colors} = useTheme();
  const {settings} = useAlerts();
  const {permission = 'undetermined', requestPermission} =
    useNotificationPermission();

  function changeSetting(name: keyof typeof settings, isOn: boolean) {
    editAlerts(runtime, {settings: {[name]: isOn}});
    if (isOn && name !== 'dateChangeEmail') {
      requestPermission();
    }
  }

  return (
    <>
      <AlertPermissionNotice />
      <RowGroup>
        <MenuRow
          icon="bell-outline"
          title={t('alerts.screen.permission')}
          detail={t(`alerts.screen.permissionState.${permission}`)}
          onPress={() =>
            permission === 'undetermined'
              ? requestPermission()
              : runtime.services.notifier.openSettings()
          }
        />
        {SETTINGS.map(({name, icon}) => (
          <View key={name} style={styles.row}>
            <IconTile icon={icon} />
            <View style={styles.texts}>
              <Text weight="semibold">
                {t(`alerts.screen.settings.${name}.title`)}
              </Text>
              <Text variant="caption" color="textMuted">
                {t(`alerts.screen.settings.${name}.description`)}
              </Text>
            </View>
            <Switch
              aria-label={t(`alerts.screen.settings.${name}.title`)}
              value={settings[name]}
              onValueChange={isOn => changeSetting(name, isOn)}
              trackColor={{false: colors.border, true: colors.positiveFill}}
              thumbColor={colors.onHero}
            />
          </View>
        ))}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 12,
  },
  texts: {flex: 1},
});
