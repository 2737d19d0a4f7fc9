import {t} from 'i18next';
import {NoticeStrip} from '@components/molecules/NoticeStrip';
import {useServices} from '@context/RuntimeContext';
import {useAlerts} from '@src/alerts/useAlerts';
import {useNotificationPermission} from '@src/alerts/useNotificationPermission';

/** Shown while the alert for `symbol`, or any alert, is on but the phone would not deliver it. */
export function AlertPermissionNotice({symbol}: {symbol?: string}) {
  const {notifier} = useServices();
  const {symbols} = useAlerts();
  const {permission, requestPermission} = useNotificationPermission();
  const hasAlert = symbol ? symbols.includes(symbol) : symbols.length > 0;
  if (!hasAlert || permission === undefined || permission === 'granted') {
    return null;
  }
  return (
    <NoticeStrip
      tone="warning"
      icon="bell-off-outline"
      message={t('alerts.blocked')}
      action={
        permission === 'denied'
          ? {
              label: t('alerts.openSettings'),
              onPress: () => notifier.openSettings(),
            }
          : {label: t('alerts.allow'), onPress: requestPermission}
      }
    />
  );
}
