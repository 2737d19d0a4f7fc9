import {useNavigation} from '@react-navigation/native';
import {t} from 'i18next';
import {IconButton} from '@components/atoms/IconButton';
import {useRuntime} from '@context/RuntimeContext';
import {useFavoriteSymbols} from '@hooks/useFavoriteSymbols';
import {useRequireSignIn} from '@hooks/useRequireSignIn';
import {useShowToast} from '@hooks/useShowToast';
import {editAlerts} from '@src/alerts/sync';
import {useAlerts} from '@src/alerts/useAlerts';
import {useNotificationPermission} from '@src/alerts/useNotificationPermission';

interface AlertButtonProps {
  symbol: string;
  isPlain?: boolean;
}

/** The bell. It stays on for the company, so each later report gets its alert too. */
export function AlertButton({symbol, isPlain}: AlertButtonProps) {
  const runtime = useRuntime();
  const navigation = useNavigation();
  const requireSignIn = useRequireSignIn();
  const showToast = useShowToast();
  const {requestPermission} = useNotificationPermission();
  const {symbols, settings} = useAlerts();
  const isOn = symbols.includes(symbol);
  const isSetForAllFavorites =
    useFavoriteSymbols().has(symbol) && settings.alertAllFavorites;

  async function enableAlert() {
    editAlerts(runtime, {bells: {[symbol]: true}});
    if ((await requestPermission()) === 'granted') {
      showToast({message: t('alerts.enabled', {symbol})});
    }
  }

  function toggleAlert() {
    if (isSetForAllFavorites) {
      showToast({
        message: t('alerts.setForAllFavorites'),
        action: {
          label: t('alerts.change'),
          onPress: () => navigation.navigate('Notifications'),
        },
      });
    } else if (isOn) {
      editAlerts(runtime, {bells: {[symbol]: false}});
    } else {
      requireSignIn(t('alerts.signInReason', {symbol}), enableAlert);
    }
  }

  return (
    <IconButton
      icon={isOn ? 'bell-ring' : 'bell-outline'}
      color={isPlain && !isOn ? 'textMuted' : 'primary'}
      label={t(isOn ? 'alerts.turnOff' : 'alerts.turnOn', {symbol})}
      onPress={toggleAlert}
      isPlain={isPlain}
    />
  );
}
