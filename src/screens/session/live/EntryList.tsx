import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { ScreenList } from '../../../components/layout';
import { Button, Column, EmptyState } from '../../../components/ui';
import {
  selectSession,
  useLiveSessionStore,
} from '../../../store/liveSessionStore';
import { spacing } from '../../../theme';
import { EntryCard } from './EntryCard';
import { useSessionControls } from './liveSessionContext';
import { useScrollToNextSet } from './useScrollToNextSet';

const INITIAL_CARD_COUNT = 3;

export const EntryList = memo(function EntryList() {
  const { t } = useTranslation();
  const { sessionId, isFinished, openOverlay } = useSessionControls();
  const entryIds = useLiveSessionStore(
    useShallow(
      (state) =>
        selectSession(state, sessionId)?.entries.map(({ id }) => id) ?? []
    )
  );
  const scrollProps = useScrollToNextSet(sessionId, !isFinished);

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
