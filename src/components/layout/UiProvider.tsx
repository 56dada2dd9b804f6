import { BlurTargetView } from 'expo-blur';
import {
  type ComponentRef,
  type ReactNode,
  useEffect,
  useRef,
  useState,
} from 'react';
import { AccessibilityInfo, StyleSheet, type View } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { colors, paperTheme } from '../../theme';
import { Icon, isIconName } from '../ui/Icon';
import { BlurTargetContext } from '../ui/overlays/Backdrop';
import { OverlayLayer } from '../ui/overlays/OverlayLayer';
import { SnackbarProvider } from '../ui/overlays/snackbar';
import { ReducedMotionContext } from '../ui/useReducedMotion';
import { OfflineContext } from './OfflineContext';

type PaperIconProps = { name: string; size: number; color?: string };

const paperSettings = {
  icon: ({ name, size, color }: PaperIconProps) =>
    isIconName(name) ? <Icon name={name} size={size} color={color} /> : null,
};

function useSystemReducedMotion(): boolean {
  const [isMotionReduced, setIsMotionReduced] = useState(false);

  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setIsMotionReduced);
    const subscription = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      setIsMotionReduced
    );
    return () => subscription.remove();
  }, []);

  return isMotionReduced;
}

type UiProviderProps = { isOffline: boolean; children: ReactNode };

/** Provides the theme, the snackbar and the modal queue. Needs a SafeAreaProvider. */
export function UiProvider({ isOffline, children }: UiProviderProps) {
  const blurTarget = useRef<ComponentRef<typeof View>>(null);
  const isMotionReduced = useSystemReducedMotion();

  return (
    <PaperProvider theme={paperTheme} settings={paperSettings}>
      <OfflineContext value={isOffline}>
        <ReducedMotionContext value={isMotionReduced}>
          <BlurTargetContext value={blurTarget}>
            <SnackbarProvider>
              <OverlayLayer snackbarPosition="bottom">
                <BlurTargetView ref={blurTarget} style={styles.root}>
                  {children}
                </BlurTargetView>
              </OverlayLayer>
            </SnackbarProvider>
          </BlurTargetContext>
        </ReducedMotionContext>
      </OfflineContext>
    </PaperProvider>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.screen },
});
