import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing, type Tone, toneColors } from '../../theme';
import { AppText } from './AppText';
import { Button, type ButtonVariant } from './Button';
import type { IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { Column } from './Stack';

type EmptyStateProps = {
  title: string;
  message?: string;
  icon?: IconName;
  /** Replaces the icon in the picture, for example with an `ExerciseThumbnail`. */
  emblem?: ReactNode;
  tone?: Tone;
  action?: {
    label: string;
    onPress: () => void;
    variant?: ButtonVariant;
    isLoading?: boolean;
    isDisabled?: boolean;
  };
  /** A smaller form, for one block of a screen. */
  isCompact?: boolean;
};

function CardStackPicture({ emblem, tone }: { emblem: ReactNode; tone: Tone }) {
  return (
    <View aria-hidden style={styles.picture}>
      <View style={[styles.card, styles.backCard, styles.tiltedLeft]} />
      <View style={[styles.card, styles.backCard, styles.tiltedRight]} />
      <View style={styles.card}>
        {emblem}
        <Column gap="sm" isFlexible>
          <View
            style={[
              styles.line,
              { backgroundColor: toneColors[tone].foreground },
            ]}
          />
          <View style={[styles.line, styles.shortLine]} />
        </Column>
      </View>
    </View>
  );
}

export function EmptyState({
  title,
  message,
  icon = 'barbell',
  tone = 'accent',
  emblem = <IconBadge icon={icon} tone={tone} size={48} />,
  action,
  isCompact = false,
}: EmptyStateProps) {
  return (
    <Column align="center" style={styles.container}>
      {isCompact ? (
        <View style={styles.halo}>{emblem}</View>
      ) : (
        <CardStackPicture emblem={emblem} tone={tone} />
      )}
      <Column gap="xs" style={styles.text}>
        <AppText
          role="heading"
          variant={isCompact ? 'heading' : 'headline'}
          align="center"
        >
          {title}
        </AppText>
        {message ? (
          <AppText
            variant={isCompact ? 'small' : 'body'}
            tone="secondary"
            align="center"
          >
            {message}
          </AppText>
        ) : null}
      </Column>
      {action && (
        <Button {...action} isCompact={isCompact} style={styles.action} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { paddingVertical: spacing.lg },
  text: { maxWidth: 310 },
  action: { minWidth: 140, marginTop: spacing.xs },
  halo: {
    padding: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.translucentLight,
  },
  picture: { marginVertical: spacing.md },
  card: {
    width: 184,
    height: 96,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    paddingHorizontal: 14,
    borderRadius: radii.card,
    backgroundColor: colors.raised,
  },
  backCard: { position: 'absolute', backgroundColor: colors.card },
  tiltedLeft: { transform: [{ rotate: '-7deg' }] },
  tiltedRight: { transform: [{ rotate: '6deg' }] },
  line: { height: 6, borderRadius: radii.pill },
  shortLine: { width: '60%', backgroundColor: colors.line },
});
