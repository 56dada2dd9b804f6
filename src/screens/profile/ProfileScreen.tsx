import { useTranslation } from 'react-i18next';

import { LargeHeader, Screen } from '../../components/layout';
import { useCurrentUserQuery } from '../../hooks/queries/me';
import { useGoBack } from '../../hooks/useGoBack';
import { AboutSection } from './sections/AboutSection';
import { CoachingSection } from './sections/CoachingSection';
import { DataSection } from './sections/DataSection';
import { IdentityCard } from './sections/IdentityCard';
import { SignOutSection } from './sections/SignOutSection';
import { TrainingSection } from './sections/TrainingSection';

export function ProfileScreen() {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const userQuery = useCurrentUserQuery();

  return (
    <Screen
      header={<LargeHeader title={t('profile.title')} onBack={goBack} />}
      onRefresh={userQuery.refetch}
    >
      <IdentityCard />
      <CoachingSection />
      <TrainingSection />
      <DataSection />
      <AboutSection />
      <SignOutSection />
    </Screen>
  );
}
