import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  AppText,
  Button,
  Column,
  FeaturedCard,
  IconBadge,
  Row,
} from '../../components/ui';

/** The featured card when there is no next session and nobody needs attention. */
export function OnTrackCard({ clientCount }: { clientCount: number }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <FeaturedCard>
      <Row>
        <IconBadge icon="checkmark-done" tone="success" size={50} />
        <Column gap="none" isFlexible>
          <AppText variant="headline">
            {t('home.onTrack.title', { count: clientCount })}
          </AppText>
          <AppText variant="small" tone="secondary">
            {t('home.onTrack.message')}
          </AppText>
        </Column>
      </Row>
      <Button
        label={t('home.onTrack.action')}
        variant="white"
        onPress={() => navigation.navigate('AppointmentForm')}
      />
    </FeaturedCard>
  );
}
