import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import {
  AppText,
  Avatar,
  Column,
  IconBadge,
  Touchable,
} from '../../../components/ui';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import type { RootScreenProps } from '../../../navigation/types';
import {
  selectSessionsInProgress,
  useLiveSessionStore,
} from '../../../store/liveSessionStore';
import { colors, radii, spacing } from '../../../theme';
import type { LiveSession } from '../../../types/liveSession';
import { SessionStatusText } from '../SessionStatusText';
import { AddAthleteSheet } from './AddAthleteSheet';
import { useSessionControls } from './liveSessionContext';

const AVATAR_SIZE = 36;

type SwitcherItemProps = {
  label: string;
  isSelected?: boolean;
  onPress: () => void;
  children: ReactNode;
};

function SwitcherItem({
  label,
  isSelected,
  onPress,
  children,
}: SwitcherItemProps) {
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'tab'}
      aria-label={label}
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.item, isSelected && styles.selected]}
    >
      {children}
    </Touchable>
  );
}

/** Switches between the sessions that a coach is logging, and shows who is resting. */
export const SessionSwitcher = memo(function SessionSwitcher() {
  const { t } = useTranslation();
  const navigation =
    useNavigation<RootScreenProps<'LiveSession'>['navigation']>();
  const userId = useCurrentUser().id;
  const { sessionId, athleteId } = useSessionControls();
  const sessions = useLiveSessionStore(useShallow(selectSessionsInProgress));
  const [isAdding, setIsAdding] = useState(false);
  if (athleteId === userId && sessions.length < 2) return null;

  const getName = (session: LiveSession) =>
    session.userId === userId ? t('session.switcher.you') : session.athleteName;

  return (
    <View style={styles.strip}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        aria-label={t('session.switcher.label')}
        contentContainerStyle={styles.items}
      >
        {sessions.map((session) => (
          <SwitcherItem
            key={session.id}
            label={getName(session)}
            isSelected={session.id === sessionId}
            onPress={() => navigation.setParams({ sessionId: session.id })}
          >
            <Avatar name={session.athleteName} size={AVATAR_SIZE} />
            <Column gap="none" style={styles.text}>
              <AppText variant="smallStrong" numberOfLines={1}>
                {getName(session).split(' ')[0]}
              </AppText>
              <SessionStatusText session={session} />
            </Column>
          </SwitcherItem>
        ))}
        <SwitcherItem
          label={t('session.switcher.addLabel')}
          onPress={() => setIsAdding(true)}
        >
          <IconBadge icon="add" size={AVATAR_SIZE} />
          <AppText variant="smallStrong">{t('common.add')}</AppText>
        </SwitcherItem>
      </ScrollView>
      <AddAthleteSheet
        isVisible={isAdding}
        onClose={() => setIsAdding(false)}
        trainingUserIds={sessions.map((session) => session.userId)}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  strip: { marginHorizontal: -spacing.gutter },
  items: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.xs,
    paddingRight: spacing.lg,
    borderWidth: 2,
    borderColor: colors.transparent,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.accentText },
  text: { minWidth: 72, maxWidth: 130 },
});
