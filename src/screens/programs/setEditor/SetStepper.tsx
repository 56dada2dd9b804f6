import type { ComponentProps } from 'react';
import {
  type Control,
  type FieldPathByValue,
  useController,
} from 'react-hook-form';

import { Stepper } from '../../../components/ui';
import type { SetFormValues } from '../../../utils/programs/setForm';

type SetStepperProps = Omit<
  ComponentProps<typeof Stepper>,
  'value' | 'onChange'
> & {
  control: Control<SetFormValues>;
  name: FieldPathByValue<SetFormValues, number | null>;
};

export function SetStepper({
  control,
  name,
  ...stepperProps
}: SetStepperProps) {
  const { field } = useController({ control, name });

  return (
    <Stepper
      isFlexible
      value={field.value}
      onChange={field.onChange}
      {...stepperProps}
    />
  );
}
