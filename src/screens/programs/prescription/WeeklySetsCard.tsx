import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  AppText,
  Card,
  ProgressBar,
  Row,
  SectionLabel,
} from '../../../components/ui';
import { formatNumber } from '../../../utils/numbers';
import type { BuilderWeek } from '../../../utils/programs/builderDocument';
import { countSetsByMuscle } from '../../../utils/programs/programStats';
import type { PrescriptionLookup } from '../../../utils/programs/setLoads';

const FULL_BAR_SET_COUNT = 20;

type WeeklySetsCardProps = { days: BuilderWeek; lookup: PrescriptionLookup };

export function WeeklySetsCard({ days, lookup }: WeeklySetsCardProps) {
  const { t } = useTranslation();
  const setCounts = countSetsByMuscle(days, lookup.exercisesById);
  const [highest] = setCounts;
  if (!highest) return null;
  const fullBarSetCount = Math.max(FULL_BAR_SET_COUNT, highest.setCount);

  return (
    <Card>
      <SectionLabel title={t('programs.week.setsByMuscle')} />
      {setCounts.map(({ muscle, setCount }) => (
        <Row key={muscle}>
          <AppText variant="smallStrong" style={styles.muscle}>
            {t(`ui.muscles.${muscle}`)}
          </AppText>
          <ProgressBar
            isFlexible
            progress={setCount / fullBarSetCount}
            label={t('programs.week.muscleSets', {
              muscle: t(`ui.muscles.${muscle}`),
              count: setCount,
            })}
          />
          <AppText variant="smallStrong" align="right" style={styles.count}>
            {formatNumber(setCount, 1)}
          </AppText>
        </Row>
      ))}
      <AppText variant="small" tone="muted">
        {t('programs.week.setsByMuscleNote')}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  muscle: { width: '32%' },
  count: { minWidth: 36 },
});
