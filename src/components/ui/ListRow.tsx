import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, type TextTone } from '../../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export const ROW_PADDING = 14;

type ListRowProps = {
  title: string;
  titleTone?: TextTone;
  subtitle?: string | null;
  subtitleTone?: TextTone;
  /** 0 removes the limit. */
  subtitleLineCount?: number;
  /** Content below the subtitle. */
  footer?: ReactNode;
  leading?: ReactNode;
  /** Muted text at the end of the row. */
  value?: string;
  /** Content that is not interactive, such as a tag or a ring. */
  trailing?: ReactNode;
  /** A control. It lies outside the row's press target, so screen readers reach it. */
  action?: ReactNode;
  /** Defaults to true for a pressable row without `trailing` or `action`. */
  hasChevron?: boolean;
  /** Removes the horizontal padding, for a row inside a `Card` or a sheet. */
  isFlush?: boolean;
  isDisabled?: boolean;
  onPress?: () => void;
  accessibilityLabel?: string;
};

export function ListRow({
  title,
  titleTone = 'primary',
  subtitle,
  subtitleTone = 'secondary',
  subtitleLineCount = 2,
  footer,
  leading,
  value,
  trailing,
  action,
  onPress,
  hasChevron = Boolean(onPress) && !trailing && !action,
  isFlush = false,
  isDisabled = false,
  accessibilityLabel,
}: ListRowProps) {
  const bodyStyle = [
    styles.body,
    isFlush && styles.flush,
    Boolean(action) && styles.bodyBeforeAction,
  ];
  const body = (
    <>
      {leading}
      <View style={styles.text}>
        <AppText
          variant="bodyStrong"
          tone={isDisabled ? 'muted' : titleTone}
          numberOfLines={3}
        >
          {title}
        </AppText>
        {subtitle ? (
          <AppText
            variant="small"
            tone={subtitleTone}
            numberOfLines={subtitleLineCount || undefined}
          >
            {subtitle}
          </AppText>
        ) : null}
        {footer}
      </View>
      {value ? (
        <AppText
          variant="small"
          tone="muted"
          align="right"
          style={styles.value}
        >
          {value}
        </AppText>
      ) : null}
      {trailing ? <View>{trailing}</View> : null}
      {hasChevron && <Icon name="chevron-forward" size={17} tone="muted" />}
    </>
  );

  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable
          aria-label={accessibilityLabel}
          disabled={isDisabled}
          onPress={onPress}
          style={bodyStyle}
        >
          {body}
        </Touchable>
      ) : (
        <View style={bodyStyle}>{body}</View>
      )}
      {action ? (
        <View style={[styles.action, isFlush && styles.flushAction]}>
          {action}
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  body: {
    flex: 1,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    paddingHorizontal: ROW_PADDING,
    paddingVertical: spacing.md,
  },
  flush: { minHeight: 48, paddingHorizontal: 0, paddingVertical: spacing.xs },
  bodyBeforeAction: { paddingRight: spacing.sm },
  text: { flex: 1 },
  value: { maxWidth: '45%' },
  action: { flexDirection: 'row', alignItems: 'center', paddingRight: 10 },
  flushAction: { paddingRight: 0 },
});
