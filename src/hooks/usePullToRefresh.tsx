import {useState, type ReactElement} from 'react';
import {RefreshControl, type RefreshControlProps} from 'react-native';
import {useTheme} from '@context/ThemeContext';

/** Returns a `refreshControl` whose spinner shows only for a refresh that the user started. */
export function usePullToRefresh(
  refresh: (() => Promise<unknown>) | undefined,
  spinnerOffset = 0,
): ReactElement<RefreshControlProps> {
  const {colors} = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh() {
    setIsRefreshing(true);
    await refresh?.();
    setIsRefreshing(false);
  }

  return (
    <RefreshControl
      enabled={refresh !== undefined}
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      progressViewOffset={spinnerOffset}
      tintColor={colors.textMuted}
    />
  );
}
