import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../theme';
import { AppText, Column, IconButton, Row } from '../ui';

const BACK_BUTTONS = {
  back: { icon: 'chevron-back', labelKey: 'common.back' },
  close: { icon: 'close', labelKey: 'common.close' },
  minimize: { icon: 'chevron-down', labelKey: 'ui.minimize' },
} as const;

type BackButtonProps = {
  onPress: () => void;
  kind?: keyof typeof BACK_BUTTONS;
};

export function BackButton({ onPress, kind = 'back' }: BackButtonProps) {
  const { t } = useTranslation();
  const { icon, labelKey } = BACK_BUTTONS[kind];

  return <IconButton icon={icon} label={t(labelKey)} onPress={onPress} />;
}

type LargeHeaderProps = {
  title: string;
  /** A small line above the title, such as the date. */
  overline?: string;
  trailing?: ReactNode;
  /** For a tab's screen that has been pushed on the stack. */
  onBack?: () => void;
};

export function LargeHeader({
  title,
  overline,
  trailing,
  onBack,
}: LargeHeaderProps) {
  return (
    <Row style={styles.header}>
      {onBack && <BackButton onPress={onBack} />}
      <Column gap="none" isFlexible>
        {overline ? (
          <AppText variant="small" tone="secondary">
            {overline}
          </AppText>
        ) : null}
        <AppText
          role="heading"
          variant="title"
          numberOfLines={2}
          maxFontSizeMultiplier={1.2}
        >
          {title}
        </AppText>
      </Column>
      {trailing}
    </Row>
  );
}

type StackHeaderProps = {
  onBack: () => void;
  backKind?: BackButtonProps['kind'];
  title?: string;
  subtitle?: string;
  align?: 'center' | 'left';
  trailing?: ReactNode;
  /** Replaces the title, for example with a progress bar. */
  children?: ReactNode;
};

export function StackHeader({
  onBack,
  backKind,
  title,
  subtitle,
  align = 'center',
  trailing,
  children,
}: StackHeaderProps) {
  return (
    <Row style={styles.header}>
      <BackButton kind={backKind} onPress={onBack} />
      <Column gap="none" isFlexible>
        {title ? (
          <AppText
            role="heading"
            variant="heading"
            align={align}
            numberOfLines={1}
            maxFontSizeMultiplier={1.15}
          >
            {title}
          </AppText>
        ) : null}
        {subtitle ? (
          <AppText
            variant="small"
            tone="secondary"
            align={align}
            numberOfLines={1}
            maxFontSizeMultiplier={1.15}
          >
            {subtitle}
          </AppText>
        ) : null}
        {children}
      </Column>
      <View style={styles.trailing}>{trailing}</View>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: sizes.touchTarget },
  trailing: {
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
  },
});
