import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing, type Tone, toneColors } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { TextLink } from './SectionHeading';
import { Touchable } from './Touchable';

const DEFAULT_ICONS: Record<Tone, IconName> = {
  neutral: 'information-circle',
  accent: 'sparkles',
  success: 'checkmark-circle',
  warning: 'alert-circle',
  danger: 'alert-circle',
};

type BannerProps = {
  title: string;
  message?: string;
  tone?: Tone;
  icon?: IconName;
  /** A link at the end of the banner. Not for use with `onPress`. */
  action?: { label: string; onPress: () => void };
  /** Makes the whole banner a button with a chevron. */
  onPress?: () => void;
};

export function Banner({
  title,
  message,
  tone = 'warning',
  icon = DEFAULT_ICONS[tone],
  action,
  onPress,
}: BannerProps) {
  const backgroundColor =
    tone === 'neutral' ? colors.raised : toneColors[tone].background;
  const bannerStyle = [styles.banner, { backgroundColor }];
  const content = (
    <>
      <Icon name={icon} size={22} tone={tone} />
      <View style={styles.text}>
        <AppText variant={message ? 'bodyStrong' : 'smallStrong'}>
          {title}
        </AppText>
        {message ? (
          <AppText variant="small" tone="secondary">
            {message}
          </AppText>
        ) : null}
      </View>
    </>
  );

  if (onPress) {
    return (
      <Touchable onPress={onPress} style={bannerStyle}>
        {content}
        <Icon name="chevron-forward" size={17} tone="muted" />
      </Touchable>
    );
  }
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      aria-live="polite"
      style={bannerStyle}
    >
      {content}
      {action && <TextLink {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
  },
  text: { flex: 1 },
});
