import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, Icon, Touchable } from '../../../components/ui';
import { colors, radii, sizes, spacing } from '../../../theme';
import type { PrescribedSet } from '../../../types/programs';

const CHIP_HEIGHT = 36;
const CHIP_HIT_SLOP = (sizes.touchTarget - CHIP_HEIGHT) / 2;

type SetChipProps = {
  kind: PrescribedSet['kind'];
  prefix?: string;
  text: string;
  accessibilityLabel: string;
  onPress?: () => void;
};

export function SetChip({
  kind,
  prefix,
  text,
  accessibilityLabel,
  onPress,
}: SetChipProps) {
  const { t } = useTranslation();
  const content = (
    <>
      {kind !== 'working' && (
        <AppText variant="caption" tone="warning">
          {t(`programs.set.kindMark.${kind}`)}
        </AppText>
      )}
      {prefix ? (
        <AppText variant="smallStrong" tone="accent" style={styles.prefix}>
          {prefix}
        </AppText>
      ) : null}
      <AppText
        variant="smallStrong"
        tone={kind === 'warm_up' ? 'secondary' : 'primary'}
      >
        {text}
      </AppText>
    </>
  );

  return onPress ? (
    <Touchable
      aria-label={accessibilityLabel}
      hitSlop={CHIP_HIT_SLOP}
      onPress={onPress}
      style={styles.chip}
    >
      {content}
    </Touchable>
  ) : (
    <View accessible aria-label={accessibilityLabel} style={styles.chip}>
      {content}
    </View>
  );
}

type AddSetChipProps = { accessibilityLabel: string; onPress: () => void };

export function AddSetChip({ accessibilityLabel, onPress }: AddSetChipProps) {
  return (
    <Touchable
      aria-label={accessibilityLabel}
      hitSlop={CHIP_HIT_SLOP}
      onPress={onPress}
      style={[styles.chip, styles.addChip]}
    >
      <Icon name="add" size={18} tone="accent" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: CHIP_HEIGHT,
    minWidth: CHIP_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.tag,
    backgroundColor: colors.raised,
  },
  prefix: { marginRight: spacing.xs },
  addChip: { backgroundColor: colors.accentTint },
});
