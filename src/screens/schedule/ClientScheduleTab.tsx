import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryState } from '../../components/layout';
import {
  Button,
  Column,
  EmptyState,
  IconBadge,
  ListRow,
  RowGroup,
  SectionLabel,
} from '../../components/ui';
import {
  type Appointment,
  useClientSchedule,
} from '../../hooks/queries/schedule';
import { useCurrentMinute } from '../../hooks/useCurrentMinute';
import { isAwaitingOutcome } from '../../utils/appointments';
import { formatDate, formatRelativeDate, formatTime } from '../../utils/dates';
import { formatDuration } from '../../utils/durations';
import { joinDetails } from '../../utils/text';
import { AppointmentActionSheet } from './actions/AppointmentActionSheet';
import { useAppointmentActions } from './actions/useAppointmentActions';
import { describeAppointment, formatRecurrence } from './appointmentText';
import { OutcomeTag } from './OutcomeTag';

type AppointmentSectionProps = {
  title: string;
  appointments: Appointment[];
  onSelect: (appointment: Appointment) => void;
};

function SeriesSection({
  title,
  appointments,
  onSelect,
}: AppointmentSectionProps) {
  const { t } = useTranslation();

  return (
    appointments.length > 0 && (
      <>
        <SectionLabel title={title} />
        <RowGroup>
          {appointments.map(
            (appointment) =>
              appointment.rule && (
                <ListRow
                  key={appointment.id}
                  leading={<IconBadge icon="repeat" />}
                  title={formatRecurrence(appointment.rule.weekdays)}
                  subtitle={joinDetails([
                    formatTime(
                      `${appointment.rule.startDate}T${appointment.rule.time}`
                    ),
                    formatDuration(appointment.rule.durationMinutes * 60),
                    appointment.rule.endDate &&
                      t('schedule.until', {
                        date: formatDate(appointment.rule.endDate),
                      }),
                  ])}
                  onPress={
                    appointment.isReadOnly
                      ? undefined
                      : () => onSelect(appointment)
                  }
                />
              )
          )}
        </RowGroup>
      </>
    )
  );
}

function AppointmentSection({
  title,
  appointments,
  onSelect,
}: AppointmentSectionProps) {
  const now = useCurrentMinute();

  return (
    appointments.length > 0 && (
      <>
        <SectionLabel title={title} />
        <RowGroup>
          {appointments.map((appointment) => {
            const { id, at, outcome, isReadOnly } = appointment;
            const hasTag =
              outcome !== 'scheduled' || isAwaitingOutcome(appointment, now);
            const isEditable = !isReadOnly && outcome !== 'rescheduled';
            return (
              <ListRow
                key={id}
                title={`${formatRelativeDate(at)} · ${formatTime(at)}`}
                subtitle={describeAppointment({ ...appointment, rule: null })}
                trailing={hasTag && <OutcomeTag outcome={outcome} />}
                onPress={isEditable ? () => onSelect(appointment) : undefined}
              />
            );
          })}
        </RowGroup>
      </>
    )
  );
}

export function ClientScheduleTab({ clientId }: { clientId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useClientSchedule(clientId);
  const actions = useAppointmentActions();
  const [selected, setSelected] = useState<Appointment | null>(null);
  const addAction = query.data?.isReadOnly
    ? undefined
    : {
        label: t('schedule.addSession'),
        onPress: () => navigation.navigate('AppointmentForm', { clientId }),
      };

  return (
    <Column>
      <QueryState
        query={query}
        isCompact
        isEmpty={({ upcoming, recent }) =>
          upcoming.length + recent.length === 0
        }
        empty={
          <EmptyState
            icon="calendar"
            title={t('schedule.client.emptyTitle')}
            message={t('schedule.client.emptyMessage')}
            action={addAction}
          />
        }
      >
        {({ series, upcoming, recent }) => (
          <>
            {addAction && (
              <Button {...addAction} variant="secondary" icon="add" />
            )}
            <SeriesSection
              title={t('schedule.client.series')}
              appointments={series}
              onSelect={(appointment) => actions.openForm(appointment, true)}
            />
            <AppointmentSection
              title={t('schedule.client.upcoming')}
              appointments={upcoming}
              onSelect={setSelected}
            />
            <AppointmentSection
              title={t('schedule.client.recent')}
              appointments={recent}
              onSelect={setSelected}
            />
          </>
        )}
      </QueryState>
      <AppointmentActionSheet
        appointment={selected}
        actions={actions}
        hasClientLink={false}
        onClose={() => setSelected(null)}
      />
    </Column>
  );
}
