import type { OneRepMax } from '../../hooks/queries/oneRepMaxes';
import { i18n } from '../../i18n';
import { formatDate } from '../../utils/dates';
import { formatWeight, type WeightUnit } from '../../utils/weight';

export function formatOneRepMaxWeight(
  { kg, source }: OneRepMax,
  unit: WeightUnit
): string {
  return source === 'estimated'
    ? formatWeight(kg, unit, 1)
    : formatWeight(kg, unit);
}

/** "Tested · 3 Jan" */
export function formatOneRepMaxOrigin({
  source,
  date,
  isOutdated,
}: OneRepMax): string {
  return i18n.t(
    `library.oneRepMax.${isOutdated ? 'outdatedDetail' : 'detail'}`,
    {
      source: i18n.t(`library.oneRepMax.source.${source}`),
      date: formatDate(date),
    }
  );
}
