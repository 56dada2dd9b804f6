import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryState } from '../../../components/layout';
import {
  AppText,
  Button,
  Card,
  Column,
  EmptyState,
} from '../../../components/ui';
import {
  type ClientNote,
  type NoteDraft,
  useClientNotes,
} from '../../../hooks/queries/clientNotes';
import type { Client } from '../../../hooks/queries/clients';
import { createId } from '../../../services/ids';
import { formatRelativeDate, formatTime } from '../../../utils/dates';
import { joinDetails } from '../../../utils/text';
import { ClientNoteSheet } from './ClientNoteSheet';

function NoteCard({
  note,
  onPress,
}: {
  note: ClientNote;
  onPress?: () => void;
}) {
  return (
    <Card onPress={onPress}>
      <Column gap="xs">
        <AppText variant="small" tone="muted">
          {joinDetails([
            formatRelativeDate(note.createdAt),
            formatTime(note.createdAt),
          ])}
        </AppText>
        <AppText>{note.text}</AppText>
      </Column>
    </Card>
  );
}

export function ClientNotesTab({ client }: { client: Client }) {
  const { t } = useTranslation();
  const notesQuery = useClientNotes(client.id);
  const [editor, setEditor] = useState<{ key: string; draft: NoteDraft }>();
  // A new key remounts the sheet, also while the previous one is still closing.
  const openEditor = (draft: NoteDraft) =>
    setEditor({ key: createId(), draft });

  return (
    <>
      {!client.isReadOnly && (
        <Button
          label={t('clients.notes.add')}
          icon="add"
          variant="secondary"
          onPress={() =>
            openEditor({ noteId: createId(), text: '', isNew: true })
          }
        />
      )}
      <QueryState
        query={notesQuery}
        isCompact
        isEmpty={(notes) => notes.length === 0}
        empty={
          <EmptyState
            icon="lock-closed"
            title={t('clients.notes.emptyTitle')}
            message={t('clients.notes.privacy')}
            isCompact
          />
        }
      >
        {(notes) =>
          notes.map((note) => (
            <NoteCard
              key={note.id}
              note={note}
              onPress={
                client.isReadOnly
                  ? undefined
                  : () =>
                      openEditor({
                        noteId: note.id,
                        text: note.text,
                        isNew: false,
                      })
              }
            />
          ))
        }
      </QueryState>
      {notesQuery.hasNextPage && (
        <Button
          label={t('clients.notes.showOlder')}
          variant="text"
          isLoading={notesQuery.isFetchingNextPage}
          onPress={() => void notesQuery.fetchNextPage()}
        />
      )}
      {editor && (
        <ClientNoteSheet
          key={editor.key}
          clientId={client.id}
          draft={editor.draft}
        />
      )}
    </>
  );
}
