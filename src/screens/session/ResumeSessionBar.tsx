import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import {
  AppText,
  Column,
  Icon,
  IconBadge,
  Touchable,
} from '../../components/ui';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import {
  selectSessionsInProgress,
  useLiveSessionStore,
} from '../../store/liveSessionStore';
import { colors, radii, spacing } from '../../theme';
import { formatSessionTitle } from '../../utils/session/sessionText';
import { SessionStatusText } from './SessionStatusText';

export function ResumeSessionBar() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const userId = useCurrentUser().id;
  const sessions = useLiveSessionStore(useShallow(selectSessionsInProgress));
  const session = sessions.at(-1);
  if (!session) return null;

  const names = sessions.map((item) =>
    item.userId === userId ? formatSessionTitle(item.title) : item.athleteName
  );
  const title = names.join(', ');

  return (
    <Touchable
      aria-label={t('session.live.resumeLabel', { title })}
      onPress={() =>
        navigation.navigate('LiveSession', { sessionId: session.id })
      }
      style={styles.bar}
    >
      <IconBadge icon="barbell" />
      <Column gap="none" isFlexible>
        <AppText variant="bodyStrong" numberOfLines={1}>
          {title}
        </AppText>
        {sessions.length > 1 ? (
          <AppText variant="small" tone="secondary">
            {t('session.live.openCount', { count: sessions.length })}
          </AppText>
        ) : (
          <SessionStatusText session={session} />
        )}
      </Column>
      <AppText variant="smallStrong" tone="accent">
        {t('session.live.resume')}
      </AppText>
      <Icon name="chevron-up" size={18} tone="accent" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    margin: spacing.sm,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.raised,
  },
});
