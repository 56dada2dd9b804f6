import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, BottomSheet, Button, Stepper } from '../../../components/ui';
import { useDevice } from '../../../hooks/useDevice';
import { MAX_REST_SECONDS } from '../../../schemas/limits';
import type { SessionEntry } from '../../../types/liveSession';
import { formatTimer } from '../../../utils/durations';
import { getRestSec } from '../../../utils/session/prefill';
import { updateEntry } from '../../../utils/session/rowEdits';
import { useSessionControls } from './liveSessionContext';

const REST_STEP_SEC = 15;

function reportFailure(error: unknown) {
  console.warn('The exact-alarm permission is unavailable', error);
}

/** Android 12 and later delays alerts until the user allows exact alarms. */
function ExactAlertBanner() {
  const { t } = useTranslation();
  const { restAlerts } = useDevice();
  const [isExact, setIsExact] = useState(true);

  useEffect(() => {
    restAlerts.canScheduleExactly().then(setIsExact, reportFailure);
  }, [restAlerts]);

  if (isExact) return null;
  const onPress = () =>
    void restAlerts.requestExactScheduling().then(setIsExact, reportFailure);
  return (
    <Banner
      icon="alarm"
      title={t('session.entry.lateAlerts')}
      action={{ label: t('session.entry.allowAlerts'), onPress }}
    />
  );
}

type RestTimeSheetProps = {
  entry: SessionEntry;
  isVisible: boolean;
  onClose: () => void;
};

export function RestTimeSheet({ entry, ...sheetProps }: RestTimeSheetProps) {
  const { t } = useTranslation();
  const { editSession } = useSessionControls();
  const [restSec, setRestSec] = useState(getRestSec(entry));

  function changeRest(seconds: number) {
    setRestSec(seconds);
    editSession((session) =>
      updateEntry(session, entry.id, (current) => ({
        ...current,
        restSec: seconds,
      }))
    );
  }

  return (
    <BottomSheet
      {...sheetProps}
      title={t('session.entry.restTitle')}
      subtitle={entry.exercise.name}
      footer={<Button label={t('common.done')} onPress={sheetProps.onClose} />}
    >
      <Stepper
        label={t('session.entry.restField')}
        isLabelHidden
        value={restSec}
        onChange={changeRest}
        step={REST_STEP_SEC}
        max={MAX_REST_SECONDS}
        formatValue={(seconds) =>
          seconds > 0 ? formatTimer(seconds) : t('session.entry.noRest')
        }
      />
      <ExactAlertBanner />
    </BottomSheet>
  );
}
