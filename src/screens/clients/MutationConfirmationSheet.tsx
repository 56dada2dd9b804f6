import type { UseMutationResult } from '@tanstack/react-query';
import type { ComponentProps } from 'react';

import { ConfirmationSheet } from '../../components/ui';
import { getErrorMessage } from '../../i18n/errorMessages';

type MutationConfirmationSheetProps<Result> = Omit<
  ComponentProps<typeof ConfirmationSheet>,
  'onConfirm' | 'isLoading' | 'error'
> & {
  mutation: UseMutationResult<Result, Error, void>;
  onSuccess?: (result: Result) => void;
};

/** Runs `mutation` on confirmation. It closes on success and shows a failure in place. */
export function MutationConfirmationSheet<Result>({
  mutation,
  onSuccess,
  onClose,
  ...sheetProps
}: MutationConfirmationSheetProps<Result>) {
  function runMutation() {
    mutation.mutate(undefined, {
      onSuccess(result) {
        onClose();
        onSuccess?.(result);
      },
    });
  }

  return (
    <ConfirmationSheet
      {...sheetProps}
      isLoading={mutation.isPending}
      error={mutation.error && getErrorMessage(mutation.error)}
      onConfirm={runMutation}
      onClose={() => {
        mutation.reset();
        onClose();
      }}
    />
  );
}
