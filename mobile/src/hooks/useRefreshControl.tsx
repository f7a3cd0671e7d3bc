import { useIsFocused } from '@react-navigation/native';
import { onlineManager, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useTheme } from '../theme';

type RefreshableQuery = Pick<UseQueryResult, 'isStale' | 'refetch'>;

/** Returns the pull-to-refresh control of a screen's query, which also refreshes when stale as the screen regains focus. */
export function useRefreshControl(query: RefreshableQuery): React.ReactElement<RefreshControlProps> {
  const { colors } = useTheme();
  const isFocused = useIsFocused();
  const [isRefreshing, setIsRefreshing] = useState(false);

  const refetchIfStale = useEffectEvent(() => query.isStale && query.refetch({ cancelRefetch: false }));
  useEffect(() => {
    if (isFocused) {
      void refetchIfStale();
    }
  }, [isFocused]);

  const refreshQuery = async (): Promise<void> => {
    setIsRefreshing(true);
    // Offline, a refetch would wait for the connection and keep the spinner on screen.
    await (onlineManager.isOnline() && query.refetch());
    setIsRefreshing(false);
  };

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refreshQuery}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.card}
    />
  );
}
