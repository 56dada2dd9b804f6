import { subDays } from 'date-fns/subDays';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FieldFrame, Row, SegmentedControl } from '../../../components/ui';
import type { ReportPeriod } from '../../../hooks/queries/reports';
import { formatIsoDate, parseDate } from '../../../utils/dates';
import { DateTimeField } from '../../fields/DateTimeField';

const PRESETS = ['fourWeeks', 'twelveWeeks', 'year', 'custom'] as const;
const PRESET_DAY_COUNTS = {
  fourWeeks: 28,
  twelveWeeks: 84,
  year: 365,
} as const;
const DEFAULT_PRESET = 'twelveWeeks';

type Preset = (typeof PRESETS)[number];

export function getPresetPeriod(
  lastDate: string,
  preset: Exclude<Preset, 'custom'> = DEFAULT_PRESET
): ReportPeriod {
  return {
    from: formatIsoDate(
      subDays(parseDate(lastDate), PRESET_DAY_COUNTS[preset] - 1)
    ),
    to: lastDate,
  };
}

type ReportPeriodFieldProps = {
  value: ReportPeriod;
  /** The latest date that a report can cover. */
  lastDate: string;
  onChange: (period: ReportPeriod) => void;
};

export function ReportPeriodField({
  value,
  lastDate,
  onChange,
}: ReportPeriodFieldProps) {
  const { t } = useTranslation();
  const [preset, setPreset] = useState<Preset>(DEFAULT_PRESET);

  function selectPreset(nextPreset: Preset) {
    setPreset(nextPreset);
    if (nextPreset !== 'custom') {
      onChange(getPresetPeriod(lastDate, nextPreset));
    }
  }

  return (
    <>
      <FieldFrame label={t('progress.report.period')}>
        <SegmentedControl
          role="radio"
          accessibilityLabel={t('progress.report.period')}
          options={PRESETS.map((name) => ({
            value: name,
            label: t(`progress.report.presets.${name}`),
          }))}
          value={preset}
          onChange={selectPreset}
        />
      </FieldFrame>
      {preset === 'custom' && (
        <Row align="flex-start">
          <DateTimeField
            mode="date"
            label={t('progress.report.from')}
            value={value.from}
            maximumDate={value.to}
            onChange={(from) => onChange({ ...value, from })}
            isFlexible
          />
          <DateTimeField
            mode="date"
            label={t('progress.report.to')}
            value={value.to}
            minimumDate={value.from}
            maximumDate={lastDate}
            onChange={(to) => onChange({ ...value, to })}
            isFlexible
          />
        </Row>
      )}
    </>
  );
}
