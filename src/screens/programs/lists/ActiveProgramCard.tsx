import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { AppText, Button, Column, FeaturedCard } from '../../../components/ui';
import { useProgram } from '../../../hooks/queries/programs';
import type { ProgramSummary } from '../../../types/programs';
import { isProgramComplete } from '../../../utils/programs/programText';
import { CurrentWeekRows } from './CurrentWeekRows';
import { ProgramProgress } from './ProgramProgress';

export function ActiveProgramCard({ program }: { program: ProgramSummary }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // Loading it here keeps every week on the device, for a gym without a signal.
  const content = useProgram(program.id, { isPersisted: true }).data;

  return (
    <>
      <FeaturedCard>
        <Column gap="xs">
          <AppText variant="label" tone="secondary" numberOfLines={1}>
            {program.coachName
              ? t('programs.plans.fromCoach', { name: program.coachName })
              : t('programs.plans.current')}
          </AppText>
          <AppText role="heading" variant="headline" numberOfLines={2}>
            {program.title}
          </AppText>
        </Column>
        <ProgramProgress program={program} />
        <Button
          variant="white"
          label={t('programs.plans.view')}
          onPress={() =>
            navigation.navigate('ProgramViewer', { programId: program.id })
          }
        />
      </FeaturedCard>
      {content && !isProgramComplete(program) && (
        <CurrentWeekRows program={content} />
      )}
    </>
  );
}
