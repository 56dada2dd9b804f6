import axios from 'axios';
import { useState } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';

import type { Schemas } from '../src/services/api/types';
import { openAccount, useAuthStore } from '../src/store/authStore';
import { colors, sizes, spacing, typography } from '../src/theme';

const TEST_LOGINS = [
  { key: 'coach', label: 'Coach' },
  { key: 'client', label: 'Client' },
  { key: 'lifter', label: 'Lifter' },
];

type TestLoginBarProps = { apiBaseUrl: string };

/** Signs in to a sample account with one tap. Shown below the sign-in screens. */
export function TestLoginBar({ apiBaseUrl }: TestLoginBarProps) {
  const isSignedOut = useAuthStore(
    (state) => state.isRestored && !state.account
  );
  const [hasFailed, setHasFailed] = useState(false);

  async function signIn(key: string) {
    setHasFailed(false);
    const response = await axios.post<Schemas['SignInResponse']>(
      `${apiBaseUrl}/dev/sign-in`,
      { key },
      { timeout: 5000 }
    );
    await openAccount(response.data);
  }

  if (!isSignedOut) {
    return null;
  }
  return (
    <View testID="test-login-bar" style={styles.bar}>
      <Text style={styles.caption}>
        {hasFailed ? `No answer from ${apiBaseUrl}` : 'Test login'}
      </Text>
      {TEST_LOGINS.map(({ key, label }) => (
        <Pressable
          key={key}
          role="button"
          aria-label={`Test login: ${label}`}
          onPress={() => signIn(key).catch(() => setHasFailed(true))}
          style={styles.button}
        >
          <Text style={styles.label}>{label}</Text>
        </Pressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.gutter,
    paddingBottom: initialWindowMetrics?.insets.bottom,
    backgroundColor: colors.card,
  },
  caption: { ...typography.small, flex: 1, color: colors.textMuted },
  button: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
  },
  label: { ...typography.smallStrong, color: colors.accentText },
});
