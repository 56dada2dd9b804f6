import { useNavigation } from '@react-navigation/native';
import { type ComponentRef, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';

import { LargeHeader, Screen } from '../../components/layout';
import { Button } from '../../components/ui';
import { useRefreshProgress } from '../../hooks/queries/progress';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useGoBack } from '../../hooks/useGoBack';
import {
  ProgressSection,
  type ProgressSectionName,
  ProgressTabs,
} from './ProgressSection';

export function ProgressScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useCurrentUser();
  const [section, setSection] = useState<ProgressSectionName>('strength');
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);

  function selectSection(name: ProgressSectionName) {
    setSection(name);
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }

  return (
    <Screen
      scrollRef={scrollRef}
      onRefresh={useRefreshProgress()}
      header={
        <>
          <LargeHeader
            title={t('progress.title')}
            onBack={useGoBack()}
            trailing={
              <Button
                label={t('progress.checkIn.action')}
                icon="add"
                variant="translucent"
                isCompact
                onPress={() => navigation.navigate('CheckInForm')}
              />
            }
          />
          <ProgressTabs value={section} onChange={selectSection} />
        </>
      }
    >
      <ProgressSection name={section} userId={user.id} canCheckIn />
    </Screen>
  );
}
