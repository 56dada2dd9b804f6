import type { Exercise } from '../../hooks/queries/exercises';
import { useIntake } from '../../hooks/queries/intake';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { i18n } from '../../i18n';

export type InjuryAreas = Exercise['injuryAreas'];

/** Returns undefined without a `userId`, and until the athlete's intake has loaded. */
export function useInjuryAreas(userId: string | null | undefined) {
  const currentUserId = useCurrentUser().id;
  const intake = useIntake(userId ?? currentUserId).data;
  return userId ? intake?.injuryAreas : undefined;
}

export function listInjuryConflicts(
  exercise: Exercise,
  injuryAreas: InjuryAreas = []
): InjuryAreas {
  return exercise.injuryAreas.filter((area) => injuryAreas.includes(area));
}

/** "knee, lower back" */
export function formatInjuryAreas(areas: InjuryAreas): string {
  return areas
    .map((area) => i18n.t(`enums.injuryArea.${area}`).toLowerCase())
    .join(', ');
}
