import type { ReactNode } from 'react';

import { AppText } from '../AppText';
import { Column, Row } from '../Stack';
import { Backdrop } from './Backdrop';
import { SheetPanel } from './SheetPanel';
import { type ModalProps, TransitionModal } from './TransitionModal';

type BottomSheetProps = ModalProps & {
  title?: string;
  subtitle?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  children?: ReactNode;
  /** Pinned below the body and above the keyboard. */
  footer?: ReactNode;
  /** When false, the sheet has a fixed height and the body holds its own list. */
  isScrollable?: boolean;
};

/** A sheet that opens over an open sheet must be rendered inside that sheet. */
export function BottomSheet({
  title,
  subtitle,
  leading,
  trailing,
  children,
  footer,
  isScrollable = true,
  ...modalProps
}: BottomSheetProps) {
  const header = title ? (
    <Row>
      {leading}
      <Column gap="none" isFlexible>
        <AppText
          role="heading"
          variant={leading && subtitle ? 'heading' : 'headline'}
          numberOfLines={2}
        >
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="small" tone="secondary">
            {subtitle}
          </AppText>
        ) : null}
      </Column>
      {trailing}
    </Row>
  ) : null;

  return (
    <TransitionModal {...modalProps}>
      {(progress) => (
        <>
          <Backdrop opacity={progress} onPress={modalProps.onClose} />
          <SheetPanel
            progress={progress}
            header={header}
            footer={footer}
            isScrollable={isScrollable}
            onClose={modalProps.onClose}
          >
            {children}
          </SheetPanel>
        </>
      )}
    </TransitionModal>
  );
}
