import { useTranslation } from 'react-i18next';

import { ActionSheet } from '../../../components/ui';
import {
  MAX_WEEK_COUNT,
  type WeekAddress,
} from '../../../utils/programs/builderDocument';
import {
  copyWeekToLaterWeeks,
  duplicateWeek,
  moveWeek,
  removeWeek,
} from '../../../utils/programs/weekEdits';
import type { EditSheetProps } from './builderSheet';

export type WeekSelection = {
  onSelectWeek: (weekIndex: number) => void;
  onToggleRepeat: () => void;
};

export function WeekMenu({
  isVisible,
  onClose,
  address: { weekIndex, isRepeated },
  weeks,
  editWeeks,
  onSelectWeek,
  onToggleRepeat,
}: EditSheetProps<WeekAddress> & WeekSelection) {
  const { t } = useTranslation();
  const hasLaterWeeks = weekIndex < weeks.length - 1;

  function moveSelectedWeek(offset: number) {
    editWeeks((current) => moveWeek(current, weekIndex, offset));
    onSelectWeek(weekIndex + offset);
  }

  return (
    <ActionSheet
      isVisible={isVisible}
      onClose={onClose}
      title={t('programs.week.title', { number: weekIndex + 1 })}
      actions={[
        weekIndex === 0 &&
          hasLaterWeeks && {
            label: t(`programs.week.${isRepeated ? 'stop' : 'start'}Repeating`),
            icon: isRepeated ? 'unlink-outline' : 'link-outline',
            onPress: onToggleRepeat,
          },
        weeks.length < MAX_WEEK_COUNT && {
          label: t('programs.week.duplicate'),
          icon: 'copy-outline',
          onPress: () => {
            editWeeks((current) => duplicateWeek(current, weekIndex));
            onSelectWeek(weekIndex + 1);
          },
        },
        hasLaterWeeks && {
          label: t('programs.week.copyToLater'),
          description: t('programs.week.copyToLaterHint'),
          icon: 'albums-outline',
          onPress: () =>
            editWeeks((current) => copyWeekToLaterWeeks(current, weekIndex)),
        },
        weekIndex > 0 && {
          label: t('programs.week.moveEarlier'),
          icon: 'arrow-back',
          onPress: () => moveSelectedWeek(-1),
        },
        hasLaterWeeks && {
          label: t('programs.week.moveLater'),
          icon: 'arrow-forward',
          onPress: () => moveSelectedWeek(1),
        },
        weeks.length > 1 && {
          label: t('programs.week.delete'),
          icon: 'trash-outline',
          isDestructive: true,
          onPress: () => editWeeks((current) => removeWeek(current, weekIndex)),
        },
      ]}
    />
  );
}
