import { useContext, useState } from 'react';
import { RefreshControl, StyleSheet } from 'react-native';

import { colors, spacing } from '../../theme';
import { OfflineContext } from './OfflineContext';

/** The indicator is shown until the returned promise settles. */
export type RefreshHandler = () => Promise<unknown>;

/** Returns the props of a scroll view or list that fills a `Screen` or a sheet. */
export function useScrollProps(onRefresh?: RefreshHandler) {
  const [isRefreshing, setIsRefreshing] = useState(false);
  const isOffline = useContext(OfflineContext);

  function startRefresh() {
    setIsRefreshing(true);
    void onRefresh?.().finally(() => setIsRefreshing(false));
  }

  return {
    style: styles.scroll,
    contentContainerStyle: styles.content,
    keyboardShouldPersistTaps: 'handled',
    showsVerticalScrollIndicator: false,
    refreshControl: onRefresh && (
      <RefreshControl
        // An offline refetch is paused and settles only after reconnection.
        refreshing={isRefreshing && !isOffline}
        onRefresh={startRefresh}
        tintColor={colors.accentText}
        colors={[colors.accentText]}
        progressBackgroundColor={colors.raised}
      />
    ),
  } as const;
}

const styles = StyleSheet.create({
  scroll: { flex: 1 },
  content: {
    flexGrow: 1,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.xl,
  },
});
