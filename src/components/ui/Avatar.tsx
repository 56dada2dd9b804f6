import { StyleSheet, View } from 'react-native';

import { avatarColors, radii } from '../../theme';
import { AppText } from './AppText';

type AvatarProps = { name: string; size?: number };

/** Returns the first code point of the first and the last word of `name`. */
function getInitials(name: string): string {
  const initials = name
    .split(/\s+/)
    .map((word) => Array.from(word.replace(/^[("'[]+/, ''))[0] ?? '')
    .filter(Boolean);
  const [first = '', ...rest] = initials;
  return `${first}${rest.at(-1) ?? ''}`.toUpperCase();
}

function getAvatarColors(name: string) {
  const checksum = Array.from(name).reduce(
    (sum, character) => sum + character.charCodeAt(0),
    0
  );
  return avatarColors[checksum % avatarColors.length] ?? avatarColors[0];
}

export function Avatar({ name, size = 44 }: AvatarProps) {
  const { foreground, background } = getAvatarColors(name);

  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        { width: size, height: size, backgroundColor: background },
      ]}
    >
      <AppText
        variant="bodyStrong"
        allowFontScaling={false}
        style={{
          color: foreground,
          fontSize: size * 0.35,
          lineHeight: size * 0.55,
        }}
      >
        {getInitials(name)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
