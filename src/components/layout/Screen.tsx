import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { LinearGradient } from 'expo-linear-gradient';
import { type ReactNode, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import {
  KeyboardAvoidingView,
  type ScrollViewProps,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, gradients, spacing } from '../../theme';
import { Banner } from '../ui';
import {
  KeyboardAwareScrollView,
  type ScrollViewRef,
} from '../ui/KeyboardAwareScrollView';
import { OfflineContext } from './OfflineContext';
import { type RefreshHandler, useScrollProps } from './useScrollProps';

type ScreenProps = {
  /** Pinned above the body: a header, and any search field or tabs. */
  header?: ReactNode;
  children: ReactNode;
  /** Pinned below the body and above the keyboard. */
  footer?: ReactNode;
  /** When false, the body fills the screen and holds its own `ScreenList`. */
  isScrollable?: boolean;
  onRefresh?: RefreshHandler;
  /** False for a screen that words the offline state itself. */
  hasOfflineBanner?: boolean;
  scrollRef?: ScrollViewRef;
  onScroll?: ScrollViewProps['onScroll'];
};

export function Screen({
  header,
  children,
  footer,
  isScrollable = true,
  onRefresh,
  hasOfflineBanner = true,
  scrollRef,
  onScroll,
}: ScreenProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isOffline = useContext(OfflineContext);
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const scrollProps = useScrollProps(onRefresh);
  const bottomInset = hasTabBar ? 0 : insets.bottom;

  return (
    <View style={[styles.screen, { paddingBottom: bottomInset }]}>
      <LinearGradient {...gradients.screen} style={StyleSheet.absoluteFill} />
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View style={[styles.header, { paddingTop: insets.top + spacing.md }]}>
          {header}
          {isOffline && hasOfflineBanner && (
            <Banner icon="cloud-offline" title={t('ui.offlineBanner')} />
          )}
        </View>
        {isScrollable ? (
          <KeyboardAwareScrollView
            ref={scrollRef}
            {...scrollProps}
            onScroll={onScroll}
            contentContainerStyle={[
              scrollProps.contentContainerStyle,
              styles.scrollContent,
            ]}
          >
            {children}
          </KeyboardAwareScrollView>
        ) : (
          <View style={styles.fixedBody}>{children}</View>
        )}
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.screen },
  fill: { flex: 1 },
  header: {
    gap: spacing.gap,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.gap,
  },
  scrollContent: { gap: spacing.gap },
  fixedBody: { flex: 1, gap: spacing.gap, paddingHorizontal: spacing.gutter },
  footer: {
    gap: 10,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
  },
});
