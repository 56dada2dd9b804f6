import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Tone } from '../../../theme';
import { AppText } from '../AppText';
import { Banner } from '../Banner';
import { Button } from '../Button';
import type { IconName } from '../Icon';
import { IconBadge } from '../IconBadge';
import { Column } from '../Stack';
import { BottomSheet } from './BottomSheet';
import type { ModalProps } from './TransitionModal';

type ConfirmationSheetProps = ModalProps & {
  title: string;
  message?: string;
  icon?: IconName;
  tone?: Tone;
  confirmLabel: string;
  cancelLabel?: string;
  /** The sheet stays open; the caller closes it when the action has succeeded. */
  onConfirm: () => void;
  isDestructive?: boolean;
  isLoading?: boolean;
  isConfirmDisabled?: boolean;
  error?: string | null;
  children?: ReactNode;
};

export function ConfirmationSheet({
  title,
  message,
  isDestructive = false,
  icon = isDestructive ? 'alert-circle' : 'help-circle',
  tone = isDestructive ? 'danger' : 'accent',
  confirmLabel,
  cancelLabel,
  onConfirm,
  isLoading,
  isConfirmDisabled,
  error,
  children,
  ...modalProps
}: ConfirmationSheetProps) {
  const { t } = useTranslation();

  return (
    <BottomSheet
      {...modalProps}
      footer={
        <>
          {error ? <Banner tone="danger" title={error} /> : null}
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            isLoading={isLoading}
            isDisabled={isConfirmDisabled}
            onPress={onConfirm}
          />
          <Button
            label={cancelLabel ?? t('common.cancel')}
            variant="secondary"
            onPress={modalProps.onClose}
          />
        </>
      }
    >
      <Column gap="sm" align="center">
        <IconBadge icon={icon} tone={tone} size={64} />
        <AppText role="heading" variant="headline" align="center">
          {title}
        </AppText>
        {message ? (
          <AppText tone="secondary" align="center">
            {message}
          </AppText>
        ) : null}
      </Column>
      {children}
    </BottomSheet>
  );
}
