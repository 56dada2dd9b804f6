import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useSnackbar } from '../../../components/ui';
import {
  type DraftPhoto,
  useSaveCheckIn,
} from '../../../hooks/queries/checkIns';
import { useUnits } from '../../../hooks/useCurrentUser';
import {
  buildCheckInFormSchema,
  type CheckInFormInput,
} from '../../../schemas/checkInForm';
import type { Schemas } from '../../../services/api/types';
import { createId } from '../../../services/ids';
import { getTodayIsoDate } from '../../../utils/dates';
import { getLengthMeasure, getWeightMeasure } from '../../../utils/measures';
import type { WeightUnit } from '../../../utils/weight';

type CheckIn = Schemas['CheckInResponse'];

function buildInitialValues(
  checkIn: CheckIn | undefined,
  units: WeightUnit
): CheckInFormInput {
  const convertLength = (lengthCm: number | null | undefined) =>
    lengthCm ? getLengthMeasure(units).convertToDisplay(lengthCm) : null;
  return {
    date: checkIn?.date ?? getTodayIsoDate(),
    weight: checkIn
      ? getWeightMeasure(units).convertToDisplay(checkIn.weightKg)
      : null,
    waist: convertLength(checkIn?.waistCm),
    neck: convertLength(checkIn?.neckCm),
    hip: convertLength(checkIn?.hipCm),
    note: checkIn?.note ?? '',
  };
}

/** Closes the screen once the check-in and all of its photos are saved. */
export function useCheckInForm(userId: string, checkIn: CheckIn | undefined) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showSnackbar = useSnackbar();
  const units = useUnits();
  const saving = useSaveCheckIn();
  const [checkInId] = useState(() => checkIn?.id ?? createId());
  const [photos, setPhotos] = useState<DraftPhoto[]>(
    () => checkIn?.photoIds.map((id) => ({ id })) ?? []
  );
  const [hasPhotoChanges, setHasPhotoChanges] = useState(false);
  const { control, handleSubmit, formState, reset, getValues } = useForm({
    resolver: zodResolver(buildCheckInFormSchema(units)),
    defaultValues: buildInitialValues(checkIn, units),
  });
  const photoErrors = saving.data?.photoErrors ?? [];
  const isComplete = saving.isSuccess && photoErrors.length === 0;

  useEffect(() => {
    if (isComplete) {
      navigation.goBack();
      showSnackbar(t('progress.checkIn.saved'));
    }
  }, [isComplete, navigation, showSnackbar, t]);

  const submitForm = handleSubmit(
    ({ date, weight, waist, neck, hip, note }) => {
      const submittedInput = getValues();
      saving.mutate(
        {
          body: {
            id: checkInId,
            userId,
            date,
            weightKg: weight,
            waistCm: waist,
            neckCm: neck,
            hipCm: hip,
            note,
          },
          isNew: !checkIn,
          photos,
        },
        {
          onSuccess() {
            reset(submittedInput, { keepValues: true });
            setHasPhotoChanges(false);
          },
        }
      );
    }
  );

  return {
    checkInId,
    control,
    photos,
    changePhotos(nextPhotos: DraftPhoto[]) {
      setPhotos(nextPhotos);
      setHasPhotoChanges(true);
    },
    submitForm: () => void submitForm(),
    isSaving: saving.isPending,
    isDirty: (formState.isDirty || hasPhotoChanges) && !isComplete,
    saveError: saving.error,
    photoErrors,
  };
}
