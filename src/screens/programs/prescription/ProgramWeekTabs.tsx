import { useTranslation } from 'react-i18next';

import { PillTabs } from '../../../components/ui';

type ProgramWeekTabsProps = {
  weekCount: number;
  weekIndex: number;
  onChange: (weekIndex: number) => void;
};

export function ProgramWeekTabs({
  weekCount,
  weekIndex,
  onChange,
}: ProgramWeekTabsProps) {
  const { t } = useTranslation();
  const options = Array.from({ length: weekCount }, (_, index) => ({
    value: index,
    label: t('programs.week.title', { number: index + 1 }),
  }));

  return (
    <PillTabs
      options={options}
      value={weekIndex}
      onChange={onChange}
      accessibilityLabel={t('programs.week.tabs')}
    />
  );
}
