import { useEffect, useState } from 'react';
import { Animated, type DimensionValue, StyleSheet, View } from 'react-native';

import { colors, radii } from '../../theme';
import { ROW_PADDING } from './ListRow';
import { RowGroup } from './RowGroup';
import { Column, Row } from './Stack';
import { useReducedMotion } from './useReducedMotion';

const PULSE_DURATION_MS = 1400;

function usePulseOpacity() {
  const [phase] = useState(() => new Animated.Value(0));
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    if (isMotionReduced) {
      return undefined;
    }
    const animation = Animated.loop(
      Animated.timing(phase, {
        toValue: 1,
        duration: PULSE_DURATION_MS,
        useNativeDriver: true,
      })
    );
    animation.start();
    return () => animation.stop();
  }, [phase, isMotionReduced]);

  return phase.interpolate({
    inputRange: [0, 0.5, 1],
    outputRange: [1, 0.55, 1],
  });
}

type SkeletonBlockProps = {
  height: number;
  width?: DimensionValue;
  radius?: number;
  isFlexible?: boolean;
};

export function SkeletonBlock({
  height,
  width,
  radius = radii.card,
  isFlexible = false,
}: SkeletonBlockProps) {
  const opacity = usePulseOpacity();

  return (
    <Animated.View
      style={[
        styles.shape,
        isFlexible && styles.flexible,
        { height, width, borderRadius: radius, opacity },
      ]}
    />
  );
}

/** The skeleton of a `RowGroup` of `ListRow`s. */
export function SkeletonRows({ count = 3 }: { count?: number }) {
  const opacity = usePulseOpacity();

  return (
    <Animated.View style={{ opacity }}>
      <RowGroup>
        {Array.from({ length: count }, (_, index) => (
          <Row key={index} style={styles.row}>
            <View style={[styles.shape, styles.leading]} />
            <Column gap="sm" isFlexible>
              <View style={[styles.shape, styles.title]} />
              <View style={[styles.shape, styles.subtitle]} />
            </Column>
          </Row>
        ))}
      </RowGroup>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  shape: { borderRadius: radii.pill, backgroundColor: colors.raised },
  flexible: { flex: 1 },
  row: { padding: ROW_PADDING },
  leading: { width: 40, height: 40 },
  title: { width: '55%', height: 12 },
  subtitle: { width: '35%', height: 10 },
});
