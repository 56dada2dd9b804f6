import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const INDICATOR_ICONS = {
  radio: { selected: 'checkmark-circle', unselected: 'ellipse-outline' },
  checkbox: { selected: 'checkbox', unselected: 'square-outline' },
} as const;

type OptionCardProps = {
  title: string;
  description?: string;
  icon?: IconName;
  isSelected: boolean;
  onPress: () => void;
  role?: keyof typeof INDICATOR_ICONS;
  isDisabled?: boolean;
};

export function OptionCard({
  title,
  description,
  icon,
  isSelected,
  onPress,
  role = 'radio',
  isDisabled = false,
}: OptionCardProps) {
  return (
    <Touchable
      role={role}
      aria-label={title}
      aria-checked={isSelected}
      accessibilityHint={description}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.card, isSelected && styles.selected]}
    >
      {icon && (
        <View style={styles.icon}>
          <Icon name={icon} />
        </View>
      )}
      <View style={styles.text}>
        <AppText variant="bodyStrong" tone={isDisabled ? 'muted' : 'primary'}>
          {title}
        </AppText>
        {description ? (
          <AppText variant="small" tone="secondary">
            {description}
          </AppText>
        ) : null}
      </View>
      <Icon
        name={INDICATOR_ICONS[role][isSelected ? 'selected' : 'unselected']}
        size={24}
        tone={isSelected ? 'accent' : 'muted'}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    padding: 14,
    borderWidth: 1.5,
    borderColor: colors.divider,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  selected: {
    borderColor: colors.accentText,
    backgroundColor: colors.accentTint,
  },
  icon: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.translucentLight,
  },
  text: { flex: 1 },
});
