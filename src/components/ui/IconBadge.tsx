import { StyleSheet, View } from 'react-native';

import { radii, type Tone, toneColors } from '../../theme';
import { Icon, type IconName } from './Icon';

type IconBadgeProps = { icon: IconName; tone?: Tone; size?: number };

export function IconBadge({
  icon,
  tone = 'accent',
  size = 36,
}: IconBadgeProps) {
  const backgroundColor = toneColors[tone].background;

  return (
    <View
      style={[styles.badge, { width: size, height: size, backgroundColor }]}
    >
      <Icon name={icon} size={Math.round(size / 2)} tone={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
