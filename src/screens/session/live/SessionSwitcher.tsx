import { useNavigation } from '@react-navigation/native';
import { type ComponentRef, memo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  type LayoutChangeEvent,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import {
  AppText,
  Avatar,
  Column,
  IconButton,
  Row,
  Touchable,
} from '../../../components/ui';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import type { RootScreenProps } from '../../../navigation/types';
import {
  selectSessionsInProgress,
  useLiveSessionStore,
} from '../../../store/liveSessionStore';
import { colors, radii, spacing } from '../../../theme';
import { getFirstName } from '../../../utils/clientNames';
import { SessionStatusText } from '../SessionStatusText';
import { AddAthleteSheet } from './AddAthleteSheet';
import { useSessionControls } from './liveSessionContext';

const AVATAR_SIZE = 32;
/** How much of the strip stays visible before the selected athlete. */
const LEADING_WIDTH = 130;

/** Switches between the sessions that a coach is logging, and shows who is resting. */
export const SessionSwitcher = memo(function SessionSwitcher() {
  const { t } = useTranslation();
  const navigation =
    useNavigation<RootScreenProps<'LiveSession'>['navigation']>();
  const userId = useCurrentUser().id;
  const { sessionId, athleteId } = useSessionControls();
  const sessions = useLiveSessionStore(useShallow(selectSessionsInProgress));
  const [isAdding, setIsAdding] = useState(false);
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  if (athleteId === userId && sessions.length < 2) return null;

  function revealItem({ nativeEvent }: LayoutChangeEvent) {
    scrollRef.current?.scrollTo({
      x: Math.max(0, nativeEvent.layout.x - LEADING_WIDTH),
      animated: false,
    });
  }

  return (
    <Row gap="sm">
      <ScrollView
        ref={scrollRef}
        horizontal
        role="tablist"
        aria-label={t('session.switcher.label')}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.items}
      >
        {sessions.map((session) => {
          const name =
            session.userId === userId
              ? t('session.switcher.you')
              : session.athleteName;
          const isSelected = session.id === sessionId;
          return (
            <View
              key={session.id}
              onLayout={isSelected ? revealItem : undefined}
            >
              <Touchable
                role="tab"
                aria-label={name}
                aria-selected={isSelected}
                onPress={() => navigation.setParams({ sessionId: session.id })}
                style={[styles.item, isSelected && styles.selected]}
              >
                <Avatar name={session.athleteName} size={AVATAR_SIZE} />
                <Column gap="none" style={styles.text}>
                  <AppText variant="smallStrong" numberOfLines={1}>
                    {getFirstName(name)}
                  </AppText>
                  <SessionStatusText session={session} />
                </Column>
              </Touchable>
            </View>
          );
        })}
      </ScrollView>
      <IconButton
        icon="person-add"
        label={t('session.switcher.addLabel')}
        onPress={() => setIsAdding(true)}
      />
      <AddAthleteSheet
        isVisible={isAdding}
        onClose={() => setIsAdding(false)}
        trainingUserIds={sessions.map((session) => session.userId)}
      />
    </Row>
  );
});

const styles = StyleSheet.create({
  items: { gap: spacing.xs },
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    padding: spacing.xs,
    paddingRight: spacing.sm,
    borderWidth: 2,
    borderColor: colors.transparent,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.accentText },
  text: { minWidth: 68, maxWidth: 92 },
});
