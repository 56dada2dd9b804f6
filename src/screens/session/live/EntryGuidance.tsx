import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText, Icon, Row, Tag } from '../../../components/ui';
import { useUnits } from '../../../hooks/useCurrentUser';
import type { SessionEntry } from '../../../types/liveSession';
import { formatTimer } from '../../../utils/durations';
import { applySuggestion } from '../../../utils/session/entryEdits';
import { getRestSec } from '../../../utils/session/prefill';
import { formatSuggestion } from '../../../utils/session/sessionText';
import { useSessionControls } from './liveSessionContext';

/** The progression suggestion, the rest time and the coach's notes. */
export function EntryGuidance({ entry }: { entry: SessionEntry }) {
  const { t } = useTranslation();
  const unit = useUnits();
  const { editSession, openOverlay } = useSessionControls();
  const suggestion = entry.lastValues?.suggestion;
  const suggestionText =
    suggestion &&
    formatSuggestion(suggestion, entry.lastValues?.sets ?? [], unit);
  const restSec = getRestSec(entry);
  const restText =
    restSec > 0 ? formatTimer(restSec) : t('session.entry.noRest');
  const notes = new Set(
    entry.prescribedSets.map(({ note }) => note).filter(Boolean)
  );

  return (
    <>
      <Row gap="sm" isWrapping>
        {suggestionText ? (
          <Tag
            label={suggestionText}
            accessibilityLabel={t('session.suggestion.apply', {
              suggestion: suggestionText,
            })}
            tone="success"
            icon={entry.isSuggestionApplied ? 'checkmark' : 'trending-up'}
            onPress={() =>
              editSession((session) => applySuggestion(session, entry.id))
            }
          />
        ) : null}
        <Tag
          label={restText}
          accessibilityLabel={t('session.entry.restLabel', { time: restText })}
          icon="timer-outline"
          onPress={() => openOverlay({ type: 'rest', entry })}
        />
      </Row>
      {suggestion?.reasonCode ? (
        <AppText variant="small" tone="muted">
          {t(`session.suggestion.reason.${suggestion.reasonCode}`)}
        </AppText>
      ) : null}
      {[...notes].map((note) => (
        <Row key={note} gap="sm" align="flex-start">
          <Icon name="chatbubble-outline" size={16} tone="accent" />
          <AppText variant="small" tone="secondary" style={styles.note}>
            {note}
          </AppText>
        </Row>
      ))}
    </>
  );
}

const styles = StyleSheet.create({ note: { flex: 1 } });
