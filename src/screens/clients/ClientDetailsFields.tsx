import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Chip, FormTextField, Row } from '../../components/ui';
import {
  clientDetailsSchema,
  type ClientDetailsValues,
} from '../../schemas/clients';
import { MAX_NAME_LENGTH } from '../../schemas/limits';

const SUGGESTED_GOALS = ['fat_loss', 'gain', 'strength', 'maintain'] as const;

export function useClientDetailsForm(defaultValues: ClientDetailsValues) {
  return useForm({ resolver: zodResolver(clientDetailsSchema), defaultValues });
}

type ClientDetailsFieldsProps = {
  form: UseFormReturn<ClientDetailsValues>;
  onSubmit: () => void;
  autoFocus?: boolean;
};

export function ClientDetailsFields({
  form,
  onSubmit,
  autoFocus,
}: ClientDetailsFieldsProps) {
  const { t } = useTranslation();
  const goal = useWatch({ control: form.control, name: 'goal' });

  return (
    <>
      <FormTextField
        control={form.control}
        name="name"
        label={t('clients.form.name')}
        invalidMessage={t('clients.form.nameError')}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        autoFocus={autoFocus}
        maxLength={MAX_NAME_LENGTH}
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('goal')}
      />
      <FormTextField
        control={form.control}
        name="goal"
        label={t('clients.form.goal')}
        placeholder={t('clients.form.goalPlaceholder')}
        invalidMessage={t('clients.form.goalError')}
        maxLength={MAX_NAME_LENGTH}
        returnKeyType="done"
        onSubmitEditing={onSubmit}
      />
      <Row role="radiogroup" gap="sm" isWrapping>
        {SUGGESTED_GOALS.map((suggestion) => {
          const label = t(`enums.goal.${suggestion}`);
          return (
            <Chip
              key={suggestion}
              role="radio"
              label={label}
              isSelected={goal === label}
              onPress={() =>
                form.setValue('goal', label, {
                  shouldDirty: true,
                  shouldValidate: true,
                })
              }
            />
          );
        })}
      </Row>
    </>
  );
}
