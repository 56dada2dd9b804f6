import { useTranslation } from 'react-i18next';

import { QueryState, Screen, StackHeader } from '../../../components/layout';
import { EmptyState, SkeletonBlock } from '../../../components/ui';
import { useAppointment } from '../../../hooks/queries/schedule';
import { getErrorMessage } from '../../../i18n/errorMessages';
import type { RootScreenProps } from '../../../navigation/types';
import { sizes } from '../../../theme';
import { AppointmentForm } from './AppointmentForm';
import { createEditValues, createNewValues } from './formValues';

type EditAppointmentProps = {
  appointmentId: string;
  includesFuture: boolean;
  onBack: () => void;
};

function EditAppointment({
  appointmentId,
  includesFuture,
  onBack,
}: EditAppointmentProps) {
  const { t } = useTranslation();
  const query = useAppointment(appointmentId);

  if (query.data && !query.data.isReadOnly) {
    return (
      <AppointmentForm
        appointment={query.data}
        initialValues={createEditValues(query.data, includesFuture)}
      />
    );
  }
  return (
    <Screen
      header={
        <StackHeader title={t('schedule.form.editTitle')} onBack={onBack} />
      }
    >
      <QueryState
        query={query}
        errorMessage={getErrorMessage(query.error)}
        skeleton={[0, 1, 2].map((index) => (
          <SkeletonBlock key={index} height={sizes.field} />
        ))}
      >
        {({ clientName }) => (
          <EmptyState
            icon="lock-closed"
            tone="warning"
            title={t('schedule.form.lockedTitle')}
            message={t('schedule.form.lockedMessage', { name: clientName })}
          />
        )}
      </QueryState>
    </Screen>
  );
}

export function AppointmentFormScreen({
  navigation,
  route,
}: RootScreenProps<'AppointmentForm'>) {
  const {
    appointmentId,
    includesFuture = false,
    clientId,
    date,
  } = route.params ?? {};

  return appointmentId ? (
    <EditAppointment
      appointmentId={appointmentId}
      includesFuture={includesFuture}
      onBack={() => navigation.goBack()}
    />
  ) : (
    <AppointmentForm initialValues={createNewValues(clientId, date)} />
  );
}
