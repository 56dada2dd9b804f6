import { memo, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type FlatList, StyleSheet } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { ScreenList } from '../../../components/layout';
import {
  Button,
  Column,
  EmptyState,
  useReducedMotion,
} from '../../../components/ui';
import {
  selectSession,
  useLiveSessionStore,
} from '../../../store/liveSessionStore';
import { spacing } from '../../../theme';
import type { LiveSession } from '../../../types/liveSession';
import { countSets, findNextRow } from '../../../utils/session/setOrder';
import { EntryCard } from './EntryCard';
import { useSessionControls } from './liveSessionContext';

const INITIAL_CARD_COUNT = 3;

function getNextEntryIndex(session: LiveSession | undefined): number {
  const entry = session && findNextRow(session)?.entry;
  return session && entry ? session.entries.indexOf(entry) : -1;
}

/** Scrolls to the next exercise on opening, and when a logged set completes the current one. */
function useScrollToNextEntry(sessionId: string) {
  const listRef = useRef<FlatList<string>>(null);
  const pendingIndex = useRef(-1);
  const animated = !useReducedMotion();

  useEffect(() => {
    const initialIndex = getNextEntryIndex(
      selectSession(useLiveSessionStore.getState(), sessionId)
    );
    pendingIndex.current = initialIndex > 0 ? initialIndex : -1;
    return useLiveSessionStore.subscribe((state, previousState) => {
      const session = selectSession(state, sessionId);
      const previous = selectSession(previousState, sessionId);
      if (
        !session ||
        !previous ||
        countSets(session).loggedCount <= countSets(previous).loggedCount
      )
        return;
      const index = getNextEntryIndex(session);
      if (index >= 0 && index !== getNextEntryIndex(previous)) {
        listRef.current?.scrollToIndex({ index, animated });
      }
    });
  }, [sessionId, animated]);

  return {
    ref: listRef,
    // A card is measured only after the list has grown to include it.
    onScrollToIndexFailed({ index }: { index: number }) {
      pendingIndex.current = index;
    },
    onContentSizeChange() {
      const index = pendingIndex.current;
      pendingIndex.current = -1;
      if (index >= 0 && index < (listRef.current?.props.data?.length ?? 0)) {
        listRef.current?.scrollToIndex({ index, animated: false });
      }
    },
  };
}

export const EntryList = memo(function EntryList() {
  const { t } = useTranslation();
  const { sessionId, isFinished, openOverlay } = useSessionControls();
  const entryIds = useLiveSessionStore(
    useShallow(
      (state) =>
        selectSession(state, sessionId)?.entries.map(({ id }) => id) ?? []
    )
  );
  const scrollProps = useScrollToNextEntry(sessionId);

  return (
    <ScreenList
      {...scrollProps}
      data={entryIds}
      keyExtractor={(entryId) => entryId}
      renderItem={({ item }) => <EntryCard entryId={item} />}
      initialNumToRender={INITIAL_CARD_COUNT}
      hasItemGap
      ListEmptyComponent={
        <EmptyState
          title={t('session.live.emptyTitle')}
          message={t('session.live.emptyMessage')}
        />
      }
      ListFooterComponent={
        <Column style={styles.footer}>
          <Button
            label={t('session.live.addExercise')}
            icon="add"
            variant={entryIds.length > 0 ? 'secondary' : 'primary'}
            onPress={() => openOverlay({ type: 'add', mode: 'multiple' })}
          />
          {!isFinished && (
            <Button
              label={t('session.live.discard')}
              variant="text"
              isCompact
              onPress={() => openOverlay({ type: 'discard' })}
            />
          )}
        </Column>
      }
    />
  );
});

const styles = StyleSheet.create({ footer: { paddingTop: spacing.gap } });
