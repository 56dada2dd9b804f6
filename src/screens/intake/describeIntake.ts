import type { Intake } from '../../hooks/queries/intake';
import { i18n } from '../../i18n';
import { calculateAge, type IntakeStep } from '../../schemas/intakeForm';
import { formatNumber } from '../../utils/numbers';
import { formatWeight, type WeightUnit } from '../../utils/weight';

function joinParts(parts: (string | false)[], separator = ' · '): string {
  return parts.filter(Boolean).join(separator);
}

/** Returns each step's answers in the user's words. */
export function describeIntake(
  intake: Intake,
  units: WeightUnit
): Record<IntakeStep, string> {
  const { t } = i18n;
  const injuryAreas = intake.injuryAreas
    .map((area) => t(`enums.injuryArea.${area}`))
    .join(', ');
  const allergens = intake.allergens
    .map((allergen) => t(`enums.allergen.${allergen}`))
    .join(', ');
  const equipment = intake.equipment
    .map((item) => t(`enums.equipment.${item}`))
    .join(', ');
  const excludedFoodCount = intake.excludedFoodIds.length;

  return {
    goal: t(`enums.goal.${intake.goal}`),
    body: joinParts([
      t(`enums.sex.${intake.sex}`),
      t('intake.summary.age', { count: calculateAge(intake.birthDate) }),
      t('intake.summary.height', { height: formatNumber(intake.heightCm) }),
      formatWeight(intake.weightKg, units, 1),
    ]),
    experience: t(`enums.experience.${intake.experience}`),
    schedule: t('intake.summary.schedule', {
      days: intake.daysPerWeek,
      minutes: intake.sessionMinutes,
    }),
    equipment: equipment || t('enums.equipment.bodyweight'),
    injuries:
      joinParts([injuryAreas, intake.injuries], '\n') ||
      t('intake.summary.none'),
    diet: joinParts([
      t(`enums.dietType.${intake.dietType}`),
      allergens && t('intake.summary.allergies', { allergens }),
    ]),
    foods: joinParts([
      t('intake.summary.foods', { count: intake.confirmedFoodIds.length }),
      excludedFoodCount > 0 &&
        t('intake.summary.excludedFoods', { count: excludedFoodCount }),
    ]),
    health: t(
      intake.healthFlagged
        ? 'intake.summary.healthFlagged'
        : 'intake.summary.healthClear'
    ),
    consent: t(
      intake.aiConsent
        ? 'intake.summary.consentGiven'
        : 'intake.summary.consentRefused'
    ),
  };
}
