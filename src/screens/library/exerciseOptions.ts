import { MUSCLES } from '../../components/ui';
import { i18n } from '../../i18n';
import { enums } from '../../i18n/en/enums';
import type { Schemas } from '../../services/api/types';

const MAJOR_MUSCLES = [
  'chest',
  'back',
  'shoulders',
  'quads',
  'hamstrings',
  'glutes',
] as const;

/** The major muscles come first, so that the filter needs less scrolling. */
export function getMuscleOptions() {
  return [...new Set([...MAJOR_MUSCLES, ...MUSCLES])].map((value) => ({
    value,
    label: i18n.t(`ui.muscles.${value}`),
  }));
}

export function getEquipmentOptions() {
  const values = Object.keys(enums.equipment) as Schemas['Equipment'][];
  return values.map((value) => ({
    value,
    label: i18n.t(`enums.equipment.${value}`),
  }));
}

export function getLoadTypeOptions() {
  const values = Object.keys(enums.loadType) as Schemas['LoadType'][];
  return values.map((value) => ({
    value,
    label: i18n.t(`enums.loadType.${value}`),
  }));
}
