import { memo, type ReactNode, useEffect, useState } from 'react';
import { Animated, Easing, Modal, StyleSheet, View } from 'react-native';

import { TRANSITION_DURATION_MS } from '../../../theme';
import { useReducedMotion } from '../useReducedMotion';
import { OverlayLayer, useModalQueue } from './OverlayLayer';

export type ModalProps = {
  isVisible: boolean;
  /** Called by Android Back and by the modal's own ways of closing. */
  onClose: () => void;
  /** Called once the modal has left the screen, when a system dialog can open. */
  onDismissed?: () => void;
};

type TransitionModalProps = ModalProps & {
  /** `progress` runs from 0 (hidden) to 1 (shown). */
  children: (progress: Animated.Value) => ReactNode;
};

/** Keeps its last children while `isFrozen`, when the caller has cleared their data. */
const FreezableContent = memo(
  function FreezableContent(props: { isFrozen: boolean; children: ReactNode }) {
    return props.children;
  },
  (_, nextProps) => nextProps.isFrozen
);

export function TransitionModal({
  isVisible,
  onClose,
  onDismissed,
  children,
}: TransitionModalProps) {
  const duration = useReducedMotion() ? 0 : TRANSITION_DURATION_MS;
  const [progress] = useState(() => new Animated.Value(0));
  const [isMounted, setIsMounted] = useState(isVisible);
  if (isVisible && !isMounted) {
    setIsMounted(true);
  }
  const isPresented = useModalQueue(isMounted, onDismissed);

  useEffect(() => {
    if (isVisible || !isMounted) {
      return undefined;
    }
    const timeout = setTimeout(() => setIsMounted(false), duration);
    return () => clearTimeout(timeout);
  }, [isVisible, isMounted, duration]);

  useEffect(() => {
    if (!isPresented) {
      return undefined;
    }
    const animation = Animated.timing(progress, {
      toValue: isVisible ? 1 : 0,
      duration,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    });
    animation.start();
    return () => animation.stop();
  }, [isPresented, isVisible, duration, progress]);

  if (!isPresented) {
    return null;
  }
  return (
    <Modal
      visible
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="none"
      onRequestClose={onClose}
    >
      <OverlayLayer snackbarPosition="top">
        <View
          aria-hidden={!isVisible}
          style={[styles.content, !isVisible && styles.closing]}
        >
          <FreezableContent isFrozen={!isVisible}>
            {children(progress)}
          </FreezableContent>
        </View>
      </OverlayLayer>
    </Modal>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  closing: { pointerEvents: 'none' },
});
