import { useTranslation } from 'react-i18next';

import {
  IconBadge,
  type IconName,
  ListRow,
  SectionLabel,
} from '../../../components/ui';
import type { Tone } from '../../../theme';
import type { Program, ProgramSummary } from '../../../types/programs';
import { formatWeekdayDate } from '../../../utils/dates';
import type { BuilderWeek } from '../../../utils/programs/builderDocument';
import {
  listReplacedPrograms,
  reviewProgram,
} from '../../../utils/programs/publishReview';
import type { PrescriptionLookup } from '../../../utils/programs/setLoads';
import {
  listInjuryConflicts,
  useInjuryAreas,
} from '../../library/injuryConflicts';

const MAX_LISTED_NAME_COUNT = 3;

type Notice = { icon: IconName; tone: Tone; title: string; message: string };

type PublishNoticesProps = {
  program: Program;
  athletePrograms: ProgramSummary[];
  weeks: BuilderWeek[];
  lookup: PrescriptionLookup;
  startDate: string;
};

export function PublishNotices({
  program,
  athletePrograms,
  weeks,
  lookup,
  startDate,
}: PublishNoticesProps) {
  const { t } = useTranslation();
  const { clientName, athleteId, revisionOfId } = program;
  const replacedPrograms = listReplacedPrograms(
    athletePrograms,
    program,
    startDate
  );
  const { blankLoadNames, belowEmptyBarNames, hasEmptyDay } = reviewProgram(
    weeks,
    lookup
  );

  const injuryAreas = useInjuryAreas(athleteId);
  const exerciseIds = new Set(
    weeks.flat().flatMap((day) => day.exercises.map((row) => row.exerciseId))
  );
  const injuryConflictNames = [...exerciseIds].flatMap((id) => {
    const exercise = lookup.exercisesById.get(id);
    return exercise && listInjuryConflicts(exercise, injuryAreas).length > 0
      ? [exercise.name]
      : [];
  });

  function formatNames(names: string[]) {
    const listedNames = names.slice(0, MAX_LISTED_NAME_COUNT).join(', ');
    const count = names.length - MAX_LISTED_NAME_COUNT;
    return count > 0
      ? t('programs.notice.more', { names: listedNames, count })
      : listedNames;
  }

  const candidates: (Notice | false | undefined)[] = [
    injuryConflictNames.length > 0 && {
      icon: 'bandage',
      tone: 'warning',
      title: t('programs.notice.injury', { count: injuryConflictNames.length }),
      message: formatNames(injuryConflictNames),
    },
    blankLoadNames.length > 0 && {
      icon: 'barbell',
      tone: 'warning',
      title: t('programs.notice.blank', { count: blankLoadNames.length }),
      message: t('programs.notice.blankMessage', {
        names: formatNames(blankLoadNames),
      }),
    },
    belowEmptyBarNames.length > 0 && {
      icon: 'alert',
      tone: 'warning',
      title: t('programs.notice.belowBar'),
      message: formatNames(belowEmptyBarNames),
    },
    hasEmptyDay && {
      icon: 'calendar-clear',
      tone: 'warning',
      title: t('programs.notice.emptyDay'),
      message: t('programs.notice.emptyDayMessage'),
    },
    ...replacedPrograms.map(({ title, isActiveUntilStart }): Notice => ({
      icon: 'swap-horizontal',
      tone: 'accent',
      title: t('programs.notice.replaces', { title }),
      message: isActiveUntilStart
        ? t('programs.notice.replacesLaterMessage', {
            date: formatWeekdayDate(startDate),
          })
        : t('programs.notice.replacesMessage'),
    })),
    revisionOfId !== null && {
      icon: 'time',
      tone: 'success',
      title: t('programs.notice.revision'),
      message: t('programs.notice.revisionMessage'),
    },
    athleteId === null && {
      icon: 'mail',
      tone: 'accent',
      title: t('programs.notice.invited', { name: clientName ?? '' }),
      message: t('programs.notice.invitedMessage'),
    },
  ];
  const notices = candidates.filter((notice) => !!notice);
  if (notices.length === 0) return null;

  return (
    <>
      <SectionLabel title={t('programs.notice.heading')} />
      {notices.map(({ icon, tone, title, message }, index) => (
        <ListRow
          key={index}
          isFlush
          leading={<IconBadge icon={icon} tone={tone} />}
          title={title}
          subtitle={message}
          subtitleLineCount={0}
        />
      ))}
    </>
  );
}
