import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { Animated, StyleSheet } from 'react-native';

import { type ModalProps, TransitionModal } from './TransitionModal';

const ENTRY_OFFSET = 48;

/** Covers the app. Its child is a `Screen`. */
export function FullScreenModal({
  children,
  ...modalProps
}: ModalProps & { children: ReactNode }) {
  return (
    <TransitionModal {...modalProps}>
      {(progress) => {
        const translateY = progress.interpolate({
          inputRange: [0, 1],
          outputRange: [ENTRY_OFFSET, 0],
        });
        return (
          <Animated.View
            style={[
              styles.content,
              { opacity: progress, transform: [{ translateY }] },
            ]}
          >
            {/* The modal covers the tab bar, so its `Screen` needs the bottom inset. */}
            <BottomTabBarHeightContext value={undefined}>
              {children}
            </BottomTabBarHeightContext>
          </Animated.View>
        );
      }}
    </TransitionModal>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
