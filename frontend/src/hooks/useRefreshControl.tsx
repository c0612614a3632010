import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useIsOnline } from '../store/deviceStatus';
import { showErrorToast } from '../store/toasts';
import { useTheme } from '../theme/ThemeProvider';

/** Pull to refresh. It spins only for a pull, never for a background refetch, and shows a rejection as a toast. */
export function useRefreshControl(refresh: () => Promise<unknown>): ReactElement<RefreshControlProps> {
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh(): Promise<void> {
    setIsRefreshing(true);
    await refresh().catch(showErrorToast);
    setIsRefreshing(false);
  }

  return (
    <RefreshControl
      refreshing={isRefreshing && isOnline}
      onRefresh={handleRefresh}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
    />
  );
}
