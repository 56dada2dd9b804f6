import { useTranslation } from 'react-i18next';

import { Screen, StackHeader } from '../../components/layout';
import {
  IconBadge,
  ListRow,
  RowGroup,
  SectionLabel,
} from '../../components/ui';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import type { RootScreenProps } from '../../navigation/types';
import { OneRepMaxList } from '../library/OneRepMaxList';

const GUIDE_TOPICS = [
  { topic: 'tested', icon: 'barbell' },
  { topic: 'estimated', icon: 'trending-up' },
  { topic: 'loads', icon: 'clipboard' },
] as const;

export function OneRepMaxesScreen({
  navigation,
}: RootScreenProps<'OneRepMaxes'>) {
  const { t } = useTranslation();

  return (
    <Screen
      header={
        <StackHeader
          title={t('profile.oneRepMaxes')}
          onBack={navigation.goBack}
        />
      }
    >
      <OneRepMaxList userId={useCurrentUser().id} isReadOnly={false} />
      <SectionLabel title={t('profile.oneRepMaxGuide.title')} />
      <RowGroup>
        {GUIDE_TOPICS.map(({ topic, icon }) => (
          <ListRow
            key={topic}
            leading={<IconBadge icon={icon} />}
            title={t(`profile.oneRepMaxGuide.${topic}.title`)}
            subtitle={t(`profile.oneRepMaxGuide.${topic}.text`)}
            subtitleLineCount={0}
          />
        ))}
      </RowGroup>
    </Screen>
  );
}
