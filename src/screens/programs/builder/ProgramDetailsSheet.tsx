import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  BottomSheet,
  Button,
  FormTextField,
  Stepper,
} from '../../../components/ui';
import {
  MAX_TITLE_LENGTH,
  MAX_WEEK_COUNT,
} from '../../../utils/programs/builderDocument';
import { convertToPercent } from '../../../utils/programs/setLoads';
import { setWeekCount } from '../../../utils/programs/weekEdits';
import type { BuilderDocumentState } from './useBuilderDocument';

const MIN_CAP_PERCENT = 50;

type ProgramDetailsSheetProps = {
  isVisible: boolean;
  onClose: () => void;
  builder: BuilderDocumentState;
};

export function ProgramDetailsSheet({
  builder: { document, edit },
  ...sheetProps
}: ProgramDetailsSheetProps) {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({
    defaultValues: {
      title: document.title,
      weekCount: document.weeks.length,
      capPercent: convertToPercent(document.pctCap),
    },
  });
  const submit = handleSubmit(({ title, weekCount, capPercent }) => {
    edit((current) => ({
      title: title.trim() || current.title,
      pctCap: capPercent / 100,
      weeks: setWeekCount(current.weeks, weekCount),
    }));
    sheetProps.onClose();
  });

  return (
    <BottomSheet
      {...sheetProps}
      title={t('programs.details.title')}
      footer={<Button label={t('common.done')} onPress={submit} />}
    >
      <FormTextField
        control={control}
        name="title"
        label={t('programs.details.name')}
        maxLength={MAX_TITLE_LENGTH}
        selectTextOnFocus
      />
      <Controller
        control={control}
        name="weekCount"
        render={({ field: { value, onChange } }) => (
          <Stepper
            label={t('programs.details.weeks')}
            hint={t(
              value < document.weeks.length
                ? 'programs.details.fewerWeeksHint'
                : 'programs.details.weeksHint'
            )}
            value={value}
            onChange={onChange}
            min={1}
            max={MAX_WEEK_COUNT}
          />
        )}
      />
      <Controller
        control={control}
        name="capPercent"
        render={({ field: { value, onChange } }) => (
          <Stepper
            label={t('programs.details.cap')}
            hint={t('programs.details.capHint')}
            value={value}
            onChange={onChange}
            min={MIN_CAP_PERCENT}
            max={100}
            step={5}
            formatValue={(percent) => `${percent}%`}
          />
        )}
      />
    </BottomSheet>
  );
}
