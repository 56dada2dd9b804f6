import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryState, Screen, StackHeader } from '../../../components/layout';
import {
  Button,
  ConfirmationSheet,
  Row,
  SkeletonBlock,
  SkeletonRows,
  useSnackbar,
} from '../../../components/ui';
import { useCheckIn, useDeleteCheckIn } from '../../../hooks/queries/checkIns';
import { getErrorMessage } from '../../../i18n/errorMessages';
import type { RootScreenProps } from '../../../navigation/types';
import { formatWeekdayDate } from '../../../utils/dates';
import { CheckInSummary } from './CheckInSummary';

export function CheckInDetailScreen({
  navigation,
  route,
}: RootScreenProps<'CheckInDetail'>) {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const { checkInId } = route.params;
  const query = useCheckIn(checkInId);
  const deletion = useDeleteCheckIn();
  const [isConfirming, setIsConfirming] = useState(false);

  function deleteCheckIn() {
    deletion.mutate(checkInId, {
      onSuccess() {
        setIsConfirming(false);
        navigation.goBack();
        showSnackbar(t('progress.checkIn.deleted'));
      },
    });
  }

  return (
    <Screen
      onRefresh={query.refetch}
      header={
        <StackHeader
          title={t('progress.checkIn.action')}
          subtitle={query.data && formatWeekdayDate(query.data.date)}
          onBack={navigation.goBack}
        />
      }
      footer={
        query.data?.canEdit && (
          <Row>
            <Button
              label={t('common.delete')}
              variant="danger"
              isFlexible
              onPress={() => setIsConfirming(true)}
            />
            <Button
              label={t('common.edit')}
              variant="secondary"
              isFlexible
              onPress={() => navigation.navigate('CheckInForm', { checkInId })}
            />
          </Row>
        )
      }
    >
      <QueryState
        query={{ ...query, isError: query.isError && !deletion.isSuccess }}
        errorMessage={getErrorMessage(query.error)}
        skeleton={
          <>
            <SkeletonBlock height={96} />
            <SkeletonRows />
          </>
        }
      >
        {(checkIn) => <CheckInSummary checkIn={checkIn} />}
      </QueryState>
      <ConfirmationSheet
        isVisible={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t('progress.checkIn.deleteTitle')}
        message={t('progress.checkIn.deleteWarning')}
        confirmLabel={t('progress.checkIn.deleteAction')}
        isDestructive
        isLoading={deletion.isPending}
        error={deletion.error && getErrorMessage(deletion.error)}
        onConfirm={deleteCheckIn}
      />
    </Screen>
  );
}
