import { BlurView } from 'expo-blur';
import {
  type ComponentRef,
  createContext,
  type RefObject,
  useContext,
} from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Pressable, StyleSheet, type View } from 'react-native';

import { colors } from '../../../theme';

/** The view that Android blurs. iOS blurs whatever lies behind the backdrop. */
export const BlurTargetContext = createContext<
  RefObject<ComponentRef<typeof View> | null> | undefined
>(undefined);

type BackdropProps = { opacity: Animated.Value; onPress: () => void };

export function Backdrop({ opacity, onPress }: BackdropProps) {
  const { t } = useTranslation();
  const blurTarget = useContext(BlurTargetContext);

  return (
    <>
      <BlurView
        tint="dark"
        intensity={24}
        blurMethod="dimezisBlurViewSdk31Plus"
        blurTarget={blurTarget}
        style={StyleSheet.absoluteFill}
      />
      <Animated.View style={[StyleSheet.absoluteFill, { opacity }]}>
        <Pressable
          role="button"
          aria-label={t('ui.dismiss')}
          onPress={() => onPress()}
          style={styles.scrim}
        />
      </Animated.View>
    </>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.backdrop, outlineWidth: 0 },
});
