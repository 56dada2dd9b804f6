import { type ReactNode, useMemo, useState } from 'react';
import {
  Animated,
  KeyboardAvoidingView,
  PanResponder,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radii, spacing } from '../../../theme';
import { KeyboardAwareScrollView } from '../KeyboardAwareScrollView';

const DRAG_START_DISTANCE = 6;
const DRAG_CLOSE_DISTANCE = 80;

type SheetPanelProps = {
  progress: Animated.Value;
  header: ReactNode;
  children: ReactNode;
  footer: ReactNode;
  isScrollable: boolean;
  onClose: () => void;
};

function useDragToClose(onClose: () => void) {
  const [dragOffset] = useState(() => new Animated.Value(0));
  const { panHandlers } = useMemo(() => {
    function resetOffset() {
      Animated.spring(dragOffset, {
        toValue: 0,
        useNativeDriver: true,
      }).start();
    }
    return PanResponder.create({
      onStartShouldSetPanResponder: () => true,
      onMoveShouldSetPanResponder: (_, { dy }) => dy > DRAG_START_DISTANCE,
      onPanResponderMove: (_, { dy }) => dragOffset.setValue(Math.max(0, dy)),
      onPanResponderTerminate: resetOffset,
      onPanResponderRelease: (_, { dy }) => {
        // The offset resets in both cases, because `onClose` may refuse to close.
        resetOffset();
        if (dy > DRAG_CLOSE_DISTANCE) {
          onClose();
        }
      },
    });
  }, [dragOffset, onClose]);

  return { dragOffset, panHandlers };
}

export function SheetPanel({
  progress,
  header,
  children,
  footer,
  isScrollable,
  onClose,
}: SheetPanelProps) {
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const { dragOffset, panHandlers } = useDragToClose(onClose);
  const translateY = useMemo(
    () =>
      Animated.add(
        progress.interpolate({ inputRange: [0, 1], outputRange: [height, 0] }),
        dragOffset
      ),
    [progress, height, dragOffset]
  );

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.container, { paddingTop: insets.top + spacing.xl }]}
    >
      <Animated.View
        onAccessibilityEscape={onClose}
        style={[
          styles.panel,
          !isScrollable && styles.listPanel,
          {
            paddingBottom: Math.max(insets.bottom, spacing.lg),
            transform: [{ translateY }],
          },
        ]}
      >
        <View style={styles.header} {...panHandlers}>
          <View style={styles.handle} />
          {header}
        </View>
        {isScrollable ? (
          <KeyboardAwareScrollView
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
            contentContainerStyle={styles.body}
          >
            {children}
          </KeyboardAwareScrollView>
        ) : (
          <View style={[styles.body, styles.listBody]}>{children}</View>
        )}
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.card,
  },
  // A fixed height keeps the first rows within thumb reach, and steady during a search.
  listPanel: { height: 580 },
  listBody: { flex: 1 },
  header: {
    gap: spacing.gap,
    paddingHorizontal: spacing.gutter,
    paddingTop: 10,
    paddingBottom: spacing.gap,
  },
  handle: {
    width: 40,
    height: 4,
    alignSelf: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.line,
  },
  body: { gap: spacing.gap, paddingHorizontal: spacing.gutter },
  footer: {
    gap: 10,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.lg,
  },
});
