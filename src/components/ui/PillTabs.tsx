import { type ComponentRef, useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { colors, COMPACT_HIT_SLOP, radii, sizes, spacing } from '../../theme';
import { AppText } from './AppText';
import type { SingleSelectProps } from './selection';
import { Touchable } from './Touchable';
import { useReducedMotion } from './useReducedMotion';

/** A horizontally scrolling tab row that extends into the screen's gutters. */
export function PillTabs<Value extends string | number>({
  options,
  value,
  onChange,
  accessibilityLabel,
}: SingleSelectProps<Value>) {
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const [centers, setCenters] = useState<Record<string, number>>({});
  const isMotionReduced = useReducedMotion();
  const [width, setWidth] = useState(0);
  const selectedCenter = centers[String(value)];

  useEffect(() => {
    if (selectedCenter !== undefined && width > 0) {
      scrollRef.current?.scrollTo({
        x: Math.max(0, selectedCenter - width / 2),
        animated: !isMotionReduced,
      });
    }
  }, [selectedCenter, width, isMotionReduced]);

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      role="tablist"
      aria-label={accessibilityLabel}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scroll}
      contentContainerStyle={styles.content}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            hitSlop={COMPACT_HIT_SLOP}
            isOnLight={isSelected}
            onLayout={({ nativeEvent: { layout } }) =>
              setCenters((current) => ({
                ...current,
                [option.value]: layout.x + layout.width / 2,
              }))
            }
            onPress={() => onChange(option.value)}
            style={[styles.tab, isSelected && styles.selected]}
          >
            <AppText
              variant="bodyStrong"
              tone={isSelected ? 'inverse' : 'primary'}
              style={styles.label}
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroll: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.gutter },
  content: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: COMPACT_HIT_SLOP,
  },
  tab: {
    minHeight: sizes.compactControl,
    minWidth: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.raised,
  },
  selected: { backgroundColor: colors.white },
  label: { fontSize: 14 },
});
