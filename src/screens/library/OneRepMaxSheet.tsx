import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useEffectEvent } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  AppText,
  Banner,
  BottomSheet,
  Button,
  ExerciseThumbnail,
  FormNumberField,
  IconButton,
  Row,
  SegmentedControl,
  useSnackbar,
} from '../../components/ui';
import { useExerciseLibrary } from '../../hooks/queries/exercises';
import {
  useOneRepMaxes,
  useSetOneRepMax,
} from '../../hooks/queries/oneRepMaxes';
import { useUnits } from '../../hooks/useCurrentUser';
import { getErrorMessage } from '../../i18n/errorMessages';
import {
  createOneRepMaxSchema,
  MAX_ONE_REP_MAX_KG,
  MIN_ONE_REP_MAX_KG,
} from '../../schemas/oneRepMax';
import type { Schemas } from '../../services/api/types';
import { getTodayIsoDate } from '../../utils/dates';
import { convertFromKg, formatWeight } from '../../utils/weight';
import { DateTimeField } from '../fields/DateTimeField';
import { formatOneRepMaxOrigin, formatOneRepMaxWeight } from './oneRepMaxText';

const SOURCES = ['tested', 'estimated'] as const;

type OneRepMaxSheetProps = {
  userId: string;
  exerciseId: string;
  isVisible: boolean;
  onClose: () => void;
};

export function OneRepMaxSheet({
  userId,
  exerciseId,
  isVisible,
  onClose,
}: OneRepMaxSheetProps) {
  const { t } = useTranslation();
  const unit = useUnits();
  const showSnackbar = useSnackbar();
  const exercise = useExerciseLibrary().data?.byId.get(exerciseId);
  const current = useOneRepMaxes(userId).data?.items.find(
    (item) => item.exerciseId === exerciseId
  );
  const entry = current?.entry;
  const mutation = useSetOneRepMax(userId, exerciseId);
  // A new 1RM is dated today, even when it replaces an older entry.
  const initialValues = {
    weight: entry ? convertFromKg(entry.kg, unit) : null,
    source: entry?.source ?? 'tested',
    date: getTodayIsoDate(),
  };
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(createOneRepMaxSchema(unit)),
    defaultValues: initialValues,
  });

  const resetForm = useEffectEvent(() => {
    reset(initialValues);
    mutation.reset();
  });
  useEffect(() => {
    if (isVisible) {
      resetForm();
    }
  }, [isVisible]);

  const saveEntry = handleSubmit((body) =>
    mutation.mutate(body, {
      onSuccess({ items }) {
        const resolved = items.find((item) => item.exerciseId === exerciseId);
        onClose();
        showSnackbar(
          resolved && resolved.kg !== body.kg
            ? t('library.oneRepMax.savedButUnused', {
                weight: formatOneRepMaxWeight(resolved, unit),
              })
            : t('library.oneRepMax.saved')
        );
      },
    })
  );

  function removeEntry(removedEntry: Schemas['OneRepMaxEntryResponse']) {
    const restoreEntry = () =>
      mutation.mutate(removedEntry, {
        onError: (error) => showSnackbar(getErrorMessage(error)),
      });
    mutation.mutate(null, {
      onSuccess() {
        onClose();
        showSnackbar(t('library.oneRepMax.removed'), { onUndo: restoreEntry });
      },
    });
  }

  return (
    <BottomSheet
      isVisible={isVisible}
      onClose={onClose}
      title={exercise?.name ?? t('library.oneRepMax.singularTitle')}
      subtitle={
        current
          ? `${formatOneRepMaxWeight(current, unit)} · ${formatOneRepMaxOrigin(current)}`
          : t('library.oneRepMax.singularTitle')
      }
      leading={
        exercise && <ExerciseThumbnail muscle={exercise.primaryMuscle} />
      }
      trailing={
        entry && (
          <IconButton
            icon="trash-outline"
            label={t('library.oneRepMax.remove')}
            onPress={() => removeEntry(entry)}
          />
        )
      }
      footer={
        <>
          {mutation.isError && (
            <Banner tone="danger" title={getErrorMessage(mutation.error)} />
          )}
          <Button
            label={t('library.oneRepMax.save')}
            isLoading={mutation.isPending}
            onPress={() => void saveEntry()}
          />
        </>
      }
    >
      <Controller
        control={control}
        name="source"
        render={({ field }) => (
          <SegmentedControl
            role="radio"
            accessibilityLabel={t('library.oneRepMax.sourceLabel')}
            options={SOURCES.map((value) => ({
              value,
              label: t(`library.oneRepMax.source.${value}`),
            }))}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <Row align="flex-start">
        <FormNumberField
          control={control}
          name="weight"
          isFlexible
          label={t('library.oneRepMax.weight')}
          unit={t(`enums.weightUnit.${unit}`)}
          invalidMessage={t('library.oneRepMax.weightInvalid', {
            min: formatWeight(MIN_ONE_REP_MAX_KG, unit),
            max: formatWeight(MAX_ONE_REP_MAX_KG, unit),
          })}
        />
        <Controller
          control={control}
          name="date"
          render={({ field }) => (
            <DateTimeField
              isFlexible
              mode="date"
              label={t('library.oneRepMax.date')}
              maximumDate={getTodayIsoDate()}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      </Row>
      <AppText variant="small" tone="muted">
        {t('library.oneRepMax.rule')}
      </AppText>
    </BottomSheet>
  );
}
