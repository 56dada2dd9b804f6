import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  AppText,
  Banner,
  BottomSheet,
  Button,
  ListRow,
  RowGroup,
  SectionLabel,
} from '../../components/ui';
import { useClient } from '../../hooks/queries/clients';
import {
  type HealthReview,
  useAcknowledgeHealthChanges,
} from '../../hooks/queries/healthReviews';
import { getErrorMessage } from '../../i18n/errorMessages';
import { formatInjuryAreas } from '../library/injuryConflicts';
import { HealthRiskList } from './HealthRiskList';
import { useClientFirstName } from './useClientFirstName';

type HealthChangeSheetProps = {
  clientId: string;
  review: HealthReview;
  isVisible: boolean;
  onClose: () => void;
};

export function HealthChangeSheet({
  clientId,
  review: { changes, programId, intakeUpdatedAt },
  isVisible,
  onClose,
}: HealthChangeSheetProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const name = useClientFirstName(clientId);
  const isReadOnly = useClient(clientId).data?.isReadOnly;
  const mutation = useAcknowledgeHealthChanges(clientId);
  const {
    newRisks = [],
    withdrawnRisks = [],
    exerciseConflicts = [],
    conflictingFoodNames = [],
  } = changes ?? {};

  function closeSheet() {
    mutation.reset();
    onClose();
  }

  function createLink(label: string, navigate: () => void) {
    return {
      label,
      onPress() {
        closeSheet();
        navigate();
      },
    };
  }

  return (
    <BottomSheet
      isVisible={isVisible}
      onClose={closeSheet}
      title={t('drafts.healthChange.title', { name })}
      footer={
        <>
          {mutation.isError && (
            <Banner tone="danger" title={getErrorMessage(mutation.error)} />
          )}
          {isReadOnly && (
            <Banner tone="neutral" title={t('errors.client_read_only')} />
          )}
          <Button
            label={t('drafts.healthChange.acknowledge')}
            isDisabled={isReadOnly}
            isLoading={mutation.isPending}
            onPress={() =>
              intakeUpdatedAt &&
              mutation.mutate(intakeUpdatedAt, { onSuccess: closeSheet })
            }
          />
        </>
      }
    >
      {newRisks.length > 0 && (
        <>
          <SectionLabel title={t('drafts.healthChange.newHeading')} />
          <HealthRiskList risks={newRisks} />
          <AppText variant="small" tone="secondary">
            {t('drafts.healthChange.newHint', { name })}
          </AppText>
        </>
      )}
      {withdrawnRisks.length > 0 && (
        <>
          <SectionLabel title={t('drafts.healthChange.withdrawnHeading')} />
          <HealthRiskList risks={withdrawnRisks} />
          <AppText variant="small" tone="secondary">
            {t('drafts.healthChange.withdrawnHint', { name })}
          </AppText>
        </>
      )}
      {programId && exerciseConflicts.length > 0 && (
        <>
          <SectionLabel
            title={t('drafts.healthChange.exercisesHeading')}
            action={createLink(t('drafts.healthChange.openProgram'), () =>
              navigation.navigate('ProgramViewer', { programId })
            )}
          />
          <RowGroup isInset>
            {exerciseConflicts.map(
              ({ exerciseId, exerciseName, injuryAreas }) => (
                <ListRow
                  key={exerciseId}
                  title={exerciseName}
                  subtitle={t('drafts.healthChange.exerciseReason', {
                    areas: formatInjuryAreas(injuryAreas),
                  })}
                />
              )
            )}
          </RowGroup>
        </>
      )}
      {conflictingFoodNames.length > 0 && (
        <>
          <SectionLabel
            title={t('drafts.healthChange.foodsHeading')}
            action={createLink(t('drafts.healthChange.openDiet'), () =>
              navigation.navigate('DietBuilder', { clientId })
            )}
          />
          <AppText>{conflictingFoodNames.join(', ')}</AppText>
        </>
      )}
    </BottomSheet>
  );
}
