import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  BottomSheet,
  Button,
  FieldError,
  FormTextField,
  useSnackbar,
  WeekdaySelector,
} from '../../../components/ui';
import {
  useProgramList,
  usePublishProgram,
} from '../../../hooks/queries/programs';
import { getErrorMessage } from '../../../i18n/errorMessages';
import type { RootNavigation } from '../../../navigation/types';
import type { Program } from '../../../types/programs';
import { hasErrorCode } from '../../../utils/apiError';
import { formatRelativeDate, getTodayIsoDate } from '../../../utils/dates';
import { MAX_TITLE_LENGTH } from '../../../utils/programs/builderDocument';
import {
  countTrainingDays,
  findFirstDueDate,
  suggestSchedule,
} from '../../../utils/programs/publishReview';
import { isSaveConflict } from '../../../utils/programs/saveConflicts';
import type { PrescriptionLookup } from '../../../utils/programs/setLoads';
import { DateTimeField } from '../../fields/DateTimeField';
import type { BuilderDocumentState } from '../builder/useBuilderDocument';
import { PublishNotices } from './PublishNotices';

type PublishSheetProps = {
  isVisible: boolean;
  onClose: () => void;
  program: Program;
  builder: BuilderDocumentState;
  lookup: PrescriptionLookup;
  onConflict: () => void;
  onHealthFlag: () => void;
};

export function PublishSheet({
  program,
  builder,
  lookup,
  onConflict,
  onHealthFlag,
  ...sheetProps
}: PublishSheetProps) {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const showSnackbar = useSnackbar();
  const publishing = usePublishProgram(program.id);
  const [errorMessage, setErrorMessage] = useState<string>();
  const { weeks, title } = builder.document;
  const dayCount = countTrainingDays(weeks);
  const today = getTodayIsoDate();
  const [initialTitle] = useState(title);
  const { clientId } = program;
  const athletePrograms =
    useProgramList(clientId ? { clientId } : { scope: 'personal' }).data ?? [];
  const activeProgram = athletePrograms.find(
    ({ status }) => status === 'published'
  );
  const { control, handleSubmit, formState } = useForm({
    // The suggestion changes when `athletePrograms` arrives.
    values: {
      title: initialTitle,
      ...suggestSchedule(program, dayCount, activeProgram),
    },
    resetOptions: { keepDirtyValues: true },
  });
  const [startDate, weekdays] = useWatch({
    control,
    name: ['startDate', 'weekdays'],
  });
  const firstDueDate = findFirstDueDate(startDate, weekdays);
  const name = program.clientName ?? '';
  const audience = name ? 'client' : 'own';
  const action = program.revisionOfId ? 'revision' : audience;

  const publish = handleSubmit(async ({ title: typedTitle, ...schedule }) => {
    builder.edit((document) => ({
      ...document,
      title: typedTitle.trim() || title,
    }));
    setErrorMessage(undefined);
    try {
      const version = await builder.save();
      const published = await publishing.mutateAsync({ ...schedule, version });
      sheetProps.onClose();
      navigation.popTo('ProgramViewer', { programId: published.id });
      showSnackbar(t(`programs.publish.done.${audience}`, { name }));
    } catch (error) {
      if (isSaveConflict(error, program)) onConflict();
      else if (hasErrorCode(error, 'health_flagged')) onHealthFlag();
      else setErrorMessage(getErrorMessage(error));
    }
  });

  return (
    <BottomSheet
      {...sheetProps}
      title={t(`programs.publish.title.${action}`)}
      footer={
        <>
          <FieldError message={errorMessage} />
          <Button
            label={t(`programs.publish.confirm.${action}`)}
            isLoading={formState.isSubmitting}
            onPress={publish}
          />
        </>
      }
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
        name="startDate"
        render={({ field }) => (
          <DateTimeField
            mode="date"
            label={t('programs.publish.startDate')}
            value={field.value}
            onChange={field.onChange}
            minimumDate={
              program.startDate && program.startDate < today
                ? program.startDate
                : today
            }
          />
        )}
      />
      <Controller
        control={control}
        name="weekdays"
        rules={{
          validate: (value) =>
            value.length === dayCount ||
            t('programs.publish.pickWeekdays', { count: dayCount }),
        }}
        render={({ field, fieldState }) => (
          <WeekdaySelector
            label={t('programs.publish.weekdays', { count: dayCount })}
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
            hint={
              firstDueDate && startDate >= today
                ? t('programs.publish.firstWorkout', {
                    date: formatRelativeDate(firstDueDate),
                  })
                : undefined
            }
          />
        )}
      />
      <PublishNotices
        program={program}
        athletePrograms={athletePrograms}
        weeks={weeks}
        lookup={lookup}
        startDate={startDate}
      />
    </BottomSheet>
  );
}
