import { useTranslation } from 'react-i18next';

import {
  AppText,
  Column,
  IconBadge,
  ListRow,
  SectionLabel,
} from '../../../components/ui';
import { useClient } from '../../../hooks/queries/clients';
import type { DraftRationale } from '../../../hooks/queries/drafts';
import { useExerciseLibrary } from '../../../hooks/queries/exercises';
import { useClientFirstName } from '../useClientFirstName';
import { MissingOneRepMaxes } from './MissingOneRepMaxes';
import { listNotes, listWarnings, type RationaleFact } from './rationaleFacts';
import { VolumeBars } from './VolumeBars';

function renderFact({ icon, tone, title, message }: RationaleFact) {
  return (
    <ListRow
      key={title}
      isFlush
      leading={<IconBadge icon={icon} tone={tone} />}
      title={title}
      subtitle={message}
      subtitleLineCount={0}
    />
  );
}

export function RationaleDetails({ rationale }: { rationale: DraftRationale }) {
  const { t } = useTranslation();
  const library = useExerciseLibrary().data;
  const client = useClient(rationale.clientId).data;
  const name = useClientFirstName(rationale.clientId);

  return (
    <>
      <AppText tone="secondary">{rationale.rationale}</AppText>
      <SectionLabel
        title={t('drafts.rationale.volume')}
        detail={t('drafts.rationale.target', {
          min: rationale.minSetCount,
          max: rationale.maxSetCount,
        })}
      />
      <VolumeBars rationale={rationale} />
      <AppText variant="small" tone="muted">
        {t('drafts.rationale.volumeHint')}
      </AppText>
      <Column gap="xs">
        <SectionLabel
          title={t(
            rationale.isDraft
              ? 'drafts.rationale.checks'
              : 'drafts.rationale.publishedChecks'
          )}
        />
        {listWarnings(rationale, library, name).map(renderFact)}
        <MissingOneRepMaxes
          exerciseIds={rationale.exerciseIdsWithoutOneRepMax}
          userId={client && !client.isReadOnly ? client.userId : null}
        />
        {listNotes(rationale, name).map(renderFact)}
      </Column>
    </>
  );
}
