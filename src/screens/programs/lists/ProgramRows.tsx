import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  IconBadge,
  ListRow,
  RowGroup,
  SectionLabel,
  Tag,
} from '../../../components/ui';
import type { ProgramSummary } from '../../../types/programs';
import { formatDate } from '../../../utils/dates';
import {
  formatProgramPosition,
  formatProgramSize,
  getDraftKind,
  listUpcomingPrograms,
} from '../../../utils/programs/programText';
import { joinDetails } from '../../../utils/text';

const COLLAPSED_PAST_COUNT = 3;

type ProgramRowsProps = { programs: ProgramSummary[] };

export function UpcomingProgramRows({ programs }: ProgramRowsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const upcomingPrograms = listUpcomingPrograms(programs);
  if (upcomingPrograms.length === 0) return null;

  return (
    <RowGroup>
      {upcomingPrograms.map((program) => (
        <ListRow
          key={program.id}
          leading={<IconBadge tone="success" icon="calendar" />}
          title={program.title}
          subtitle={formatProgramPosition(program)}
          trailing={<Tag tone="success" label={t('programs.list.upcoming')} />}
          onPress={() =>
            navigation.navigate('ProgramViewer', { programId: program.id })
          }
        />
      ))}
    </RowGroup>
  );
}

export function DraftProgramRows({ programs }: ProgramRowsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const drafts = programs.filter(({ status }) => status === 'draft');
  if (drafts.length === 0) return null;

  return (
    <RowGroup>
      {drafts.map((draft) => (
        <ListRow
          key={draft.id}
          leading={
            <IconBadge
              tone="accent"
              icon={draft.source === 'ai' ? 'sparkles' : 'create'}
            />
          }
          title={draft.title}
          subtitle={
            draft.clientId
              ? t('programs.list.private')
              : formatProgramSize(draft)
          }
          trailing={
            <Tag label={t(`programs.draftKind.${getDraftKind(draft)}`)} />
          }
          onPress={() =>
            navigation.navigate('ProgramBuilder', { programId: draft.id })
          }
        />
      ))}
    </RowGroup>
  );
}

export function PastProgramRows({ programs }: ProgramRowsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isExpanded, setIsExpanded] = useState(false);
  const pastPrograms = programs.filter(({ status }) => status === 'archived');
  const shownPrograms = isExpanded
    ? pastPrograms
    : pastPrograms.slice(0, COLLAPSED_PAST_COUNT);
  if (pastPrograms.length === 0) return null;

  return (
    <>
      <SectionLabel
        title={t('programs.list.past')}
        action={
          shownPrograms.length < pastPrograms.length
            ? { label: t('common.seeAll'), onPress: () => setIsExpanded(true) }
            : undefined
        }
      />
      <RowGroup>
        {shownPrograms.map(({ id, title, weeks, startDate }) => (
          <ListRow
            key={id}
            leading={<IconBadge tone="neutral" icon="archive" />}
            title={title}
            subtitle={joinDetails([
              t('programs.weekCount', { count: weeks }),
              startDate &&
                t('programs.list.started', { date: formatDate(startDate) }),
            ])}
            onPress={() =>
              navigation.navigate('ProgramViewer', { programId: id })
            }
          />
        ))}
      </RowGroup>
    </>
  );
}
