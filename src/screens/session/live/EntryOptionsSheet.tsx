import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ActionSheet, ExerciseThumbnail } from '../../../components/ui';
import { createId } from '../../../services/ids';
import type { SessionEntry, SetKind } from '../../../types/liveSession';
import {
  groupEntries,
  hasLoggedSets,
  moveEntry,
  removeEntry,
} from '../../../utils/session/entryEdits';
import {
  addRow,
  createRow,
  updateEntry,
} from '../../../utils/session/rowEdits';
import { useSessionControls, useSessionValue } from './liveSessionContext';

type EntryOptionsSheetProps = {
  entry: SessionEntry;
  isVisible: boolean;
  onClose: () => void;
};

export function EntryOptionsSheet({
  entry,
  ...sheetProps
}: EntryOptionsSheetProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { athleteId, editSession, openOverlay } = useSessionControls();
  const groups = groupEntries(useSessionValue(({ entries }) => entries) ?? []);
  const groupIndex = groups.findIndex((group) =>
    group.some(({ id }) => id === entry.id)
  );
  const { id: entryId, exercise, isSkipped } = entry;
  // Removing a prescribed or logged exercise would lose data, so those are skipped instead.
  const isRemovable =
    entry.prescribedSets.length === 0 && !hasLoggedSets(entry);

  const addSet = (kind: SetKind) =>
    editSession((session) =>
      addRow(session, entryId, createRow(createId(), kind))
    );
  const move = (offset: -1 | 1) =>
    editSession((session) => moveEntry(session, entryId, offset));

  return (
    <ActionSheet
      {...sheetProps}
      title={exercise.name}
      leading={<ExerciseThumbnail muscle={exercise.primaryMuscle} />}
      actions={[
        !isSkipped && {
          label: t('session.entry.addWarmUp'),
          icon: 'flame-outline',
          onPress: () => addSet('warm_up'),
        },
        !isSkipped && {
          label: t('session.entry.addDrop'),
          icon: 'trending-down',
          onPress: () => addSet('drop'),
        },
        {
          label: t('session.entry.swap'),
          icon: 'swap-horizontal',
          onPress: () => openOverlay({ type: 'swap', entry }),
        },
        groupIndex > 0 && {
          label: t('session.entry.moveUp'),
          icon: 'arrow-up',
          onPress: () => move(-1),
        },
        groupIndex < groups.length - 1 && {
          label: t('session.entry.moveDown'),
          icon: 'arrow-down',
          onPress: () => move(1),
        },
        {
          label: t('session.entry.howTo'),
          icon: 'information-circle-outline',
          onPress: () =>
            navigation.navigate('ExerciseOverview', {
              exerciseId: exercise.id,
              userId: athleteId,
            }),
        },
        isRemovable
          ? {
              label: t('session.entry.remove'),
              icon: 'trash-outline',
              isDestructive: true,
              onPress: () =>
                editSession((session) => removeEntry(session, entryId)),
            }
          : {
              label: t(
                isSkipped ? 'session.entry.restore' : 'session.entry.skip'
              ),
              icon: isSkipped
                ? 'arrow-undo-outline'
                : 'play-skip-forward-outline',
              onPress: () =>
                editSession((session) =>
                  updateEntry(session, entryId, (current) => ({
                    ...current,
                    isSkipped: !isSkipped,
                  }))
                ),
            },
      ]}
    />
  );
}
