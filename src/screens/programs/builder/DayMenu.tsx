import { useTranslation } from 'react-i18next';

import { ActionSheet } from '../../../components/ui';
import {
  type DayAddress,
  MAX_DAYS_PER_WEEK,
} from '../../../utils/programs/builderDocument';
import { moveDay, removeDay } from '../../../utils/programs/dayEdits';
import type { EditSheetProps } from './builderSheet';
import { duplicateDayWithNewTitle } from './dayActions';

export function DayMenu({
  isVisible,
  onClose,
  address,
  weeks,
  editWeeks,
  openSheet,
}: EditSheetProps<DayAddress>) {
  const { t } = useTranslation();
  const days = weeks[address.weekIndex] ?? [];
  const dayIndex = days.findIndex((day) => day.id === address.dayId);

  return (
    <ActionSheet
      isVisible={isVisible}
      onClose={onClose}
      title={days[dayIndex]?.title}
      actions={[
        {
          label: t('programs.day.rename'),
          icon: 'pencil-outline',
          onPress: () => openSheet({ type: 'renameDay', address }),
        },
        days.length < MAX_DAYS_PER_WEEK && {
          label: t('programs.day.duplicate'),
          icon: 'copy-outline',
          onPress: () =>
            editWeeks((current) => duplicateDayWithNewTitle(current, address)),
        },
        dayIndex > 0 && {
          label: t('programs.moveUp'),
          icon: 'arrow-up',
          onPress: () => editWeeks((current) => moveDay(current, address, -1)),
        },
        dayIndex < days.length - 1 && {
          label: t('programs.moveDown'),
          icon: 'arrow-down',
          onPress: () => editWeeks((current) => moveDay(current, address, 1)),
        },
        {
          label: t('programs.day.delete'),
          icon: 'trash-outline',
          isDestructive: true,
          onPress: () => editWeeks((current) => removeDay(current, address)),
        },
      ]}
    />
  );
}
