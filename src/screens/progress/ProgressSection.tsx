import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '../../components/ui';
import { BodySection } from './sections/BodySection';
import { HistorySection } from './sections/HistorySection';
import { RecordsSection } from './sections/RecordsSection';
import { StrengthSection } from './sections/StrengthSection';

const SECTION_NAMES = ['strength', 'records', 'body', 'history'] as const;

export type ProgressSectionName = (typeof SECTION_NAMES)[number];

type ProgressTabsProps = {
  value: ProgressSectionName;
  onChange: (name: ProgressSectionName) => void;
};

export function ProgressTabs(props: ProgressTabsProps) {
  const { t } = useTranslation();
  const options = SECTION_NAMES.map((value) => ({
    value,
    label: t(`progress.sections.${value}`),
  }));

  return (
    <SegmentedControl
      {...props}
      options={options}
      accessibilityLabel={t('progress.title')}
    />
  );
}

type ProgressSectionProps = {
  name: ProgressSectionName;
  userId: string;
  canCheckIn: boolean;
};

/** One view of an athlete's progress, the same for the athlete and their coach. */
export function ProgressSection({
  name,
  userId,
  canCheckIn,
}: ProgressSectionProps) {
  switch (name) {
    case 'strength':
      return <StrengthSection userId={userId} />;
    case 'records':
      return <RecordsSection userId={userId} />;
    case 'body':
      return <BodySection userId={userId} canCheckIn={canCheckIn} />;
    case 'history':
      return <HistorySection userId={userId} />;
  }
}
