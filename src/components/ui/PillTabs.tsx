import { type ComponentRef, useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { colors, COMPACT_HIT_SLOP, radii, sizes, spacing } from '../../theme';
import { AppText } from './AppText';
import type { SingleSelectProps } from './selection';
import { Touchable } from './Touchable';
import { useReducedMotion } from './useReducedMotion';

const SELECTED_TAB_LEFT_MARGIN = 96;

/** A horizontally scrolling tab row that extends into the screen's gutters. */
export function PillTabs<Value extends string | number>({
  options,
  value,
  onChange,
  accessibilityLabel,
}: SingleSelectProps<Value>) {
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const [offsets, setOffsets] = useState<Record<string, number>>({});
  const isMotionReduced = useReducedMotion();
  const selectedOffset = offsets[String(value)];

  useEffect(() => {
    if (selectedOffset !== undefined) {
      scrollRef.current?.scrollTo({
        x: Math.max(0, selectedOffset - SELECTED_TAB_LEFT_MARGIN),
        animated: !isMotionReduced,
      });
    }
  }, [selectedOffset, isMotionReduced]);

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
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
              setOffsets((current) => ({
                ...current,
                [option.value]: layout.x,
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
    paddingHorizontal: 15,
    borderRadius: radii.pill,
    backgroundColor: colors.raised,
  },
  selected: { backgroundColor: colors.white },
  label: { fontSize: 14 },
});
