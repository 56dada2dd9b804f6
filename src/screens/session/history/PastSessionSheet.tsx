import { useNavigation } from '@react-navigation/native';
import { subDays } from 'date-fns/subDays';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  BottomSheet,
  Button,
  Row,
  SelectField,
  Stepper,
} from '../../../components/ui';
import { useCreatePastSession } from '../../../hooks/queries/sessionLifecycle';
import { getErrorMessage } from '../../../i18n/errorMessages';
import type { Schemas } from '../../../services/api/types';
import { createId } from '../../../services/ids';
import {
  formatIsoDate,
  getTodayIsoDate,
  parseDate,
} from '../../../utils/dates';
import { formatDuration } from '../../../utils/durations';
import { DateTimeField } from '../../fields/DateTimeField';
import { WorkoutChooser } from '../WorkoutChooser';

const DEFAULT_START_TIME = '07:00';
const DEFAULT_MINUTES = 60;
const MINUTE_STEP = 5;
const MAX_MINUTES = 12 * 60;

type PastSessionSheetProps = {
  userId: string;
  isVisible: boolean;
  onClose: () => void;
};

/** Asks when a workout took place, then opens it for its sets. */
export function PastSessionSheet({
  userId,
  ...sheetProps
}: PastSessionSheetProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const createSession = useCreatePastSession(userId);
  const [date, setDate] = useState(() => formatIsoDate(subDays(new Date(), 1)));
  const [time, setTime] = useState(DEFAULT_START_TIME);
  const [durationMinutes, setDurationMinutes] = useState(DEFAULT_MINUTES);
  const [workout, setWorkout] = useState<Schemas['PlannedWorkoutItem']>();
  const [isChoosing, setIsChoosing] = useState(false);

  function submitSession() {
    const startedAt = parseDate(`${date}T${time}`).toISOString();
    createSession.mutate(
      {
        id: createId(),
        startedAt,
        durationMinutes,
        programDayRef: workout?.id,
      },
      {
        onSuccess({ id }) {
          sheetProps.onClose();
          navigation.navigate('LiveSession', { sessionId: id });
        },
      }
    );
  }

  return (
    <BottomSheet
      {...sheetProps}
      title={t('session.history.logPast')}
      footer={
        <>
          {createSession.error && (
            <Banner
              tone="danger"
              title={getErrorMessage(createSession.error)}
            />
          )}
          <Button
            label={t('session.history.addSets')}
            isLoading={createSession.isPending}
            onPress={submitSession}
          />
        </>
      }
    >
      <SelectField
        label={t('session.history.workout')}
        icon="barbell-outline"
        value={workout?.title ?? t('session.today.emptyWorkout')}
        onPress={() => setIsChoosing(true)}
      />
      <Row align="flex-start">
        <DateTimeField
          mode="date"
          label={t('session.history.date')}
          value={date}
          onChange={setDate}
          maximumDate={getTodayIsoDate()}
          isFlexible
        />
        <DateTimeField
          mode="time"
          label={t('session.history.startTime')}
          value={time}
          onChange={setTime}
          isFlexible
        />
      </Row>
      <Stepper
        label={t('session.history.duration')}
        value={durationMinutes}
        onChange={setDurationMinutes}
        min={MINUTE_STEP}
        max={MAX_MINUTES}
        step={MINUTE_STEP}
        formatValue={(minutes) => formatDuration(minutes * 60)}
      />
      <BottomSheet
        isVisible={isChoosing}
        onClose={() => setIsChoosing(false)}
        title={t('session.chooser.title')}
        isScrollable={false}
      >
        <WorkoutChooser
          userId={userId}
          onChoose={(choice) => {
            setWorkout(choice);
            if (choice && choice.dueDate < getTodayIsoDate())
              setDate(choice.dueDate);
            setIsChoosing(false);
          }}
        />
      </BottomSheet>
    </BottomSheet>
  );
}
