import { useTranslation } from 'react-i18next';

const WEIGHT_UNITS = ['kg', 'lb'] as const;

export function useWeightUnitOptions() {
  const { t } = useTranslation();
  return WEIGHT_UNITS.map((value) => ({
    value,
    label: t(`enums.weightUnit.${value}`),
  }));
}
