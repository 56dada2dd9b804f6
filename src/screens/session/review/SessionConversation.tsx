import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Avatar,
  IconBadge,
  IconButton,
  ListRow,
  RowGroup,
} from '../../../components/ui';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import type { WorkoutSession } from '../../../types/liveSession';
import { getFirstName } from '../../../utils/clientNames';
import { SessionTextSheet } from './SessionTextSheet';

const AVATAR_SIZE = 36;

/** The athlete's note and the coach's reply. Each edits only their own. */
export function SessionConversation({ session }: { session: WorkoutSession }) {
  const { t } = useTranslation();
  const [isEditing, setIsEditing] = useState(false);
  const ownKind = useCurrentUser().id === session.userId ? 'note' : 'reply';
  const messages = {
    note: { author: session.athleteName, text: session.note },
    reply: {
      author: session.coachName ?? t('session.detail.coach'),
      text: session.coachReply,
    },
  };
  const addLabel =
    ownKind === 'note'
      ? t('session.detail.addNote')
      : t('session.detail.addReply', {
          name: getFirstName(session.athleteName),
        });

  function renderMessage(kind: keyof typeof messages) {
    const { author, text } = messages[kind];
    const isEditable = kind === ownKind && session.canComment;
    if (!text) {
      return (
        isEditable && (
          <ListRow
            title={addLabel}
            leading={<IconBadge icon="chatbubble" />}
            onPress={() => setIsEditing(true)}
          />
        )
      );
    }
    return (
      <ListRow
        title={author}
        subtitle={text}
        subtitleLineCount={0}
        leading={<Avatar name={author} size={AVATAR_SIZE} />}
        action={
          isEditable && (
            <IconButton
              icon="pencil"
              variant="plain"
              label={t(`session.detail.editText.${kind}`)}
              onPress={() => setIsEditing(true)}
            />
          )
        }
      />
    );
  }

  return (
    <>
      <RowGroup>
        {renderMessage('note')}
        {renderMessage('reply')}
      </RowGroup>
      <SessionTextSheet
        sessionId={session.id}
        kind={ownKind}
        title={
          messages[ownKind].text
            ? t(`session.detail.editText.${ownKind}`)
            : addLabel
        }
        savedText={messages[ownKind].text}
        isVisible={isEditing}
        onClose={() => setIsEditing(false)}
      />
    </>
  );
}
