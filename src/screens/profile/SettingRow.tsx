import type { ComponentProps } from 'react';

import { IconBadge, type IconName, ListRow } from '../../components/ui';

type SettingRowProps = Omit<ComponentProps<typeof ListRow>, 'leading'> & {
  icon: IconName;
};

export function SettingRow({ icon, ...rowProps }: SettingRowProps) {
  const tone = rowProps.titleTone === 'danger' ? 'danger' : 'neutral';

  return (
    <ListRow {...rowProps} leading={<IconBadge icon={icon} tone={tone} />} />
  );
}
