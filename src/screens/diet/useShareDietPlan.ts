import { useTranslation } from 'react-i18next';

import { useSnackbar } from '../../components/ui';
import { useDevice } from '../../hooks/useDevice';
import type { DietPlan } from '../../utils/dietPlans';
import { buildDietPlanText } from '../../utils/dietPlanText';

export function useShareDietPlan() {
  const { t } = useTranslation();
  const { sharing } = useDevice();
  const showSnackbar = useSnackbar();

  return (plan: DietPlan) =>
    void sharing
      .shareOnWhatsApp(buildDietPlanText(plan))
      .catch(() => showSnackbar(t('diet.shareFailed')));
}
