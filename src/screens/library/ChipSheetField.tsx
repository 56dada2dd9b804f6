import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { BottomSheet, Button, SelectField } from '../../components/ui';

type ChipSheetFieldProps = {
  label: string;
  value: string | undefined;
  placeholder?: string;

  /** Renders the sheet's chips. */
  children: (closeSheet: () => void) => ReactNode;
};

/** A one-line field whose options open in a sheet. */
export function ChipSheetField({
  children,
  ...fieldProps
}: ChipSheetFieldProps) {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const closeSheet = () => setIsSheetVisible(false);

  return (
    <>
      <SelectField
        {...fieldProps}
        onPress={() => {
          Keyboard.dismiss();
          setIsSheetVisible(true);
        }}
      />
      <BottomSheet
        isVisible={isSheetVisible}
        title={fieldProps.label}
        footer={
          <Button
            label={t('common.done')}
            variant="secondary"
            onPress={closeSheet}
          />
        }
        onClose={closeSheet}
      >
        {children(closeSheet)}
      </BottomSheet>
    </>
  );
}
