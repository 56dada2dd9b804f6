import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { radii, sizes, spacing } from '../../theme';
import { AppText } from './AppText';
import { Row } from './Stack';
import { Touchable } from './Touchable';

type TextLinkProps = {
  label: string;
  onPress: () => void;
  accessibilityLabel?: string;
};

/** A small accent link with a full touch target that takes one line of layout. */
export function TextLink({
  label,
  onPress,
  accessibilityLabel,
}: TextLinkProps) {
  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      onPress={onPress}
      style={styles.link}
    >
      <AppText variant="smallStrong" tone="accent">
        {label}
      </AppText>
    </Touchable>
  );
}

type SectionProps = {
  title: string;
  action?: TextLinkProps;
  /** Muted text at the end of the line. */
  detail?: string;
  trailing?: ReactNode;
};

function SectionLine({
  variant,
  title,
  action,
  detail,
  trailing,
}: SectionProps & { variant: 'heading' | 'label' }) {
  return (
    <Row style={styles.section}>
      <AppText
        role="heading"
        variant={variant}
        tone={variant === 'label' ? 'muted' : 'primary'}
        style={styles.title}
      >
        {title}
      </AppText>
      {detail ? (
        <AppText variant="small" tone="muted">
          {detail}
        </AppText>
      ) : null}
      {trailing}
      {action && <TextLink {...action} />}
    </Row>
  );
}

export function SectionHeading(props: SectionProps) {
  return <SectionLine variant="heading" {...props} />;
}

export function SectionLabel(props: SectionProps) {
  return <SectionLine variant="label" {...props} />;
}

const styles = StyleSheet.create({
  section: { paddingTop: 6 },
  title: { flex: 1 },
  link: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    marginVertical: -spacing.md,
    marginHorizontal: -spacing.sm,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.tag,
  },
});
