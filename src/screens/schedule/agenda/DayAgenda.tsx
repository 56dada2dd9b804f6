import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import { Fragment, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Row, SkeletonBlock } from '../../../components/ui';
import type { Appointment } from '../../../hooks/queries/schedule';
import { colors, radii, spacing } from '../../../theme';
import {
  findOverlappingNames,
  isAwaitingOutcome,
} from '../../../utils/appointments';
import { parseDate } from '../../../utils/dates';
import { AppointmentActionSheet } from '../actions/AppointmentActionSheet';
import { useAppointmentActions } from '../actions/useAppointmentActions';
import { AppointmentCard } from './AppointmentCard';

const TIME_COLUMN_WIDTH = 44;
const SKELETON_ROW_COUNT = 4;

function TimeColumn({ at }: { at: Date }) {
  return (
    <View accessible style={[styles.timeColumn, styles.startTime]}>
      <AppText variant="bodyStrong" maxFontSizeMultiplier={1.05}>
        {format(at, 'h:mm')}
      </AppText>
      <AppText variant="small" tone="muted" maxFontSizeMultiplier={1.3}>
        {format(at, 'aaa')}
      </AppText>
    </View>
  );
}

function CurrentTimeLine({ now }: { now: Date }) {
  return (
    <Row aria-hidden gap="sm">
      <AppText
        variant="smallStrong"
        tone="accent"
        maxFontSizeMultiplier={1.2}
        style={styles.timeColumn}
      >
        {format(now, 'h:mm')}
      </AppText>
      <View style={styles.line} />
    </Row>
  );
}

type DayAgendaProps = {
  day: Date;
  now: Date;
  /** The appointments of `day`, by time. */
  appointments: Appointment[];
};

export function DayAgenda({ day, now, appointments }: DayAgendaProps) {
  const actions = useAppointmentActions();
  const [selected, setSelected] = useState<Appointment | null>(null);
  const isToday = isSameDay(day, now);
  const firstUnstarted = appointments.find(({ at }) => parseDate(at) > now);
  const next = appointments.find(
    (item) => item.outcome === 'scheduled' && !isAwaitingOutcome(item, now)
  );

  return (
    <>
      {appointments.map((appointment) => (
        <Fragment key={appointment.id}>
          {isToday && appointment === firstUnstarted && (
            <CurrentTimeLine now={now} />
          )}
          <Row gap="sm" align="flex-start">
            <TimeColumn at={parseDate(appointment.at)} />
            <AppointmentCard
              appointment={appointment}
              isNext={isToday && appointment === next}
              isAwaitingOutcome={isAwaitingOutcome(appointment, now)}
              overlappingNames={
                appointment.outcome === 'scheduled'
                  ? findOverlappingNames(appointment, appointments)
                  : []
              }
              actions={actions}
              onPress={() => setSelected(appointment)}
            />
          </Row>
        </Fragment>
      ))}
      {isToday && !firstUnstarted && appointments.length > 0 && (
        <CurrentTimeLine now={now} />
      )}
      <AppointmentActionSheet
        appointment={selected}
        actions={actions}
        onClose={() => setSelected(null)}
      />
    </>
  );
}

export function DayAgendaSkeleton() {
  return Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
    <Row key={index} gap="sm">
      <View style={styles.timeColumn}>
        <SkeletonBlock height={14} width={34} radius={radii.pill} />
      </View>
      <SkeletonBlock height={64} isFlexible />
    </Row>
  ));
}

const styles = StyleSheet.create({
  timeColumn: { width: TIME_COLUMN_WIDTH },
  startTime: { paddingTop: spacing.md },
  line: { flex: 1, height: 1.5, backgroundColor: colors.accentText },
});
