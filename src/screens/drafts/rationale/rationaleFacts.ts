import type { IconName } from '../../../components/ui';
import type { DraftRationale } from '../../../hooks/queries/drafts';
import type { ExerciseLibrary } from '../../../hooks/queries/exercises';
import { i18n } from '../../../i18n';
import type { Tone } from '../../../theme';

export type RationaleFact = {
  icon: IconName;
  tone: Tone;
  title: string;
  message: string;
};

const EXAMPLE_COUNT = 3;

/** An id that is not in the library came from the model, which writes slugs. */
export function getExerciseName(
  exerciseId: string,
  library: ExerciseLibrary | undefined
): string {
  return (
    library?.byId.get(exerciseId)?.name ?? exerciseId.replace(/[-_]/g, ' ')
  );
}

/** Returns what the coach should check, the most important first. */
export function listWarnings(
  rationale: DraftRationale,
  library: ExerciseLibrary | undefined,
  name: string
): RationaleFact[] {
  const joinNames = (ids: string[]) =>
    ids.map((id) => getExerciseName(id, library)).join(', ');
  const { droppedExerciseIds, corrections } = rationale;
  const lowVolumes = rationale.volumes.filter(
    ({ setCount }) => setCount < rationale.minSetCount
  );

  const facts = rationale.injuryExclusions.map(
    ({ area, exerciseIds }): RationaleFact => {
      const commonIds =
        library?.exercises
          .map(({ id }) => id)
          .filter((id) => exerciseIds.includes(id)) ?? exerciseIds;
      return {
        icon: 'medkit',
        tone: 'warning',
        title: i18n.t(`enums.injuryArea.${area}`),
        message: i18n.t('drafts.rationale.injury', {
          count: exerciseIds.length,
          examples: joinNames(commonIds.slice(0, EXAMPLE_COUNT)),
        }),
      };
    }
  );
  if (lowVolumes.length > 0) {
    const muscles = lowVolumes
      .map(({ muscle }) => i18n.t(`ui.muscles.${muscle}`).toLowerCase())
      .join(', ');
    facts.push({
      icon: 'trending-down',
      tone: 'warning',
      title: i18n.t('drafts.rationale.belowTitle', { muscles }),
      message: i18n.t('drafts.rationale.below'),
    });
  }
  if (droppedExerciseIds.length > 0) {
    facts.push({
      icon: 'close-circle',
      tone: 'warning',
      title: i18n.t('drafts.rationale.droppedTitle', {
        count: droppedExerciseIds.length,
      }),
      message: i18n.t('drafts.rationale.dropped', {
        name,
        exercises: joinNames(droppedExerciseIds),
      }),
    });
  }
  if (corrections.length > 0) {
    facts.push({
      icon: 'shield-checkmark',
      tone: 'accent',
      title: i18n.t('drafts.rationale.correctionsTitle'),
      message: corrections
        .map((item) => i18n.t(`drafts.rationale.corrections.${item}`))
        .join(' '),
    });
  }
  return facts;
}

/** Returns the facts that need no action. */
export function listNotes(
  { lighterWeeks, missingEquipment, isDraft }: DraftRationale,
  name: string
): RationaleFact[] {
  const facts: RationaleFact[] = [];
  const lastWeek = lighterWeeks.at(-1);
  if (lastWeek) {
    facts.push({
      icon: 'leaf',
      tone: 'neutral',
      title: i18n.t('drafts.rationale.lighterTitle', {
        count: lighterWeeks.length,
        lastWeek,
        earlierWeeks: lighterWeeks.slice(0, -1).join(', '),
      }),
      message: i18n.t('drafts.rationale.lighter'),
    });
  }
  if (missingEquipment.length > 0) {
    const equipment = missingEquipment
      .map((item) => i18n.t(`enums.equipment.${item}`).toLowerCase())
      .join(', ');
    facts.push({
      icon: 'construct',
      tone: 'neutral',
      title: i18n.t('drafts.rationale.equipmentTitle'),
      message: i18n.t('drafts.rationale.equipment', { equipment }),
    });
  }
  if (isDraft) {
    facts.push({
      icon: 'eye-off',
      tone: 'success',
      title: i18n.t('drafts.rationale.privateTitle', { name }),
      message: i18n.t('drafts.rationale.private'),
    });
  }
  return facts;
}
