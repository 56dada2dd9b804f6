import { useTranslation } from 'react-i18next';

import { QueryState, Screen, StackHeader } from '../../components/layout';
import { SkeletonRows } from '../../components/ui';
import { useIntake } from '../../hooks/queries/intake';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import type { RootScreenProps } from '../../navigation/types';
import { IntakeSummary } from './IntakeSummary';
import { IntakeWizard } from './IntakeWizard';

/** Asks every question the first time, and afterwards lists the answers for editing. */
export function IntakeScreen({ navigation, route }: RootScreenProps<'Intake'>) {
  const { t } = useTranslation();
  const currentUserId = useCurrentUser().id;
  const userId = route.params?.userId ?? currentUserId;
  const intakeQuery = useIntake(userId);

  if (intakeQuery.data === null) {
    return <IntakeWizard userId={userId} onExit={navigation.goBack} />;
  }
  return (
    <Screen
      header={
        <StackHeader title={t('intake.title')} onBack={navigation.goBack} />
      }
      onRefresh={intakeQuery.refetch}
    >
      <QueryState query={intakeQuery} skeleton={<SkeletonRows count={8} />}>
        {(intake) => intake && <IntakeSummary intake={intake} isEditable />}
      </QueryState>
    </Screen>
  );
}
