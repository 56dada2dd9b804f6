import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing, typography } from '../../theme';
import { AppText } from './AppText';

export type FieldFrameProps = {
  /** Also the control's accessible name. */
  label: string;
  isLabelHidden?: boolean;
  hint?: string;
  error?: string;
  /** Takes an equal share of a `Row`. */
  isFlexible?: boolean;
};

export function FieldError({ message }: { message?: string }) {
  return message ? (
    <AppText role="alert" aria-live="polite" variant="small" tone="danger">
      {message}
    </AppText>
  ) : null;
}

/** The label above a control, and the error or hint below it. */
export function FieldFrame({
  label,
  isLabelHidden = false,
  hint,
  error,
  isFlexible = false,
  children,
}: FieldFrameProps & { children: ReactNode }) {
  return (
    <View style={[styles.frame, isFlexible && styles.flexible]}>
      {!isLabelHidden && (
        <AppText variant="small" tone="secondary">
          {label}
        </AppText>
      )}
      {children}
      <FieldError message={error} />
      {hint && !error ? (
        <AppText variant="small" tone="muted">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: 6 },
  flexible: { flex: 1 },
});

export const fieldStyles = StyleSheet.create({
  box: {
    minHeight: sizes.field,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radii.field,
    backgroundColor: colors.field,
  },
  focused: { borderColor: colors.accentText },
  invalid: { borderColor: colors.danger },
  disabled: { opacity: 0.6 },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: 0,
    paddingVertical: spacing.sm,
    color: colors.textPrimary,
    fontFamily: typography.body.fontFamily,
    fontSize: 16,
    // The box's border shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
