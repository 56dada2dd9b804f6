import { type UseFormReturn, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Row, SegmentedControl, Stepper, Tag } from '../../../components/ui';
import { MAX_REPS } from '../../../schemas/limits';
import { formatSetSeconds } from '../../../utils/programs/prescriptionText';
import type { SetFormValues } from '../../../utils/programs/setForm';
import { SetStepper } from './SetStepper';

const MAX_SET_SECONDS = 4 * 60 * 60;
const REP_PRESETS = [
  [5, 5],
  [6, 8],
  [8, 10],
  [10, 12],
  [12, 15],
] as const;
const SECONDS_PRESETS = [30, 45, 60, 300, 1200];

export function TargetFields({ form }: { form: UseFormReturn<SetFormValues> }) {
  const { t } = useTranslation();
  const { control, setValue } = form;
  const [type, bottomReps, topReps, seconds] = useWatch({
    control,
    name: ['type', 'bottomReps', 'topReps', 'seconds'],
  });

  function setReps(nextBottomReps: number, nextTopReps: number) {
    setValue('bottomReps', nextBottomReps);
    setValue('topReps', nextTopReps);
  }

  return (
    <>
      <SegmentedControl
        role="radio"
        value={type}
        onChange={(value) => setValue('type', value)}
        options={(['reps', 'timed'] as const).map((value) => ({
          value,
          label: t(`programs.set.type.${value}`),
        }))}
      />
      {type === 'timed' ? (
        <>
          <Row>
            <SetStepper
              control={control}
              name="seconds"
              label={t('programs.set.duration')}
              min={5}
              max={MAX_SET_SECONDS}
              step={seconds > 120 ? 60 : 5}
              formatValue={formatSetSeconds}
            />
          </Row>
          <Row gap="sm" isWrapping>
            {SECONDS_PRESETS.map((preset) => (
              <Tag
                key={preset}
                label={formatSetSeconds(preset)}
                tone={preset === seconds ? 'accent' : 'neutral'}
                onPress={() => setValue('seconds', preset)}
              />
            ))}
          </Row>
        </>
      ) : (
        <>
          <Row>
            <Stepper
              isFlexible
              label={t('programs.set.from')}
              value={bottomReps}
              min={1}
              max={MAX_REPS}
              onChange={(reps) =>
                setReps(
                  reps,
                  topReps === bottomReps ? reps : Math.max(reps, topReps)
                )
              }
            />
            <SetStepper
              control={control}
              name="topReps"
              label={t('programs.set.to')}
              min={bottomReps}
              max={MAX_REPS}
            />
          </Row>
          <Row gap="sm" isWrapping>
            {REP_PRESETS.map(([bottom, top]) => {
              const target = bottom === top ? `${top}` : `${bottom}–${top}`;
              const label = t('programs.set.reps', { count: top, target });
              const isSelected = bottom === bottomReps && top === topReps;
              return (
                <Tag
                  key={target}
                  label={bottom === top ? label : target}
                  accessibilityLabel={label}
                  tone={isSelected ? 'accent' : 'neutral'}
                  onPress={() => setReps(bottom, top)}
                />
              );
            })}
          </Row>
        </>
      )}
    </>
  );
}
