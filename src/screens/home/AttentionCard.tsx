import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  AppText,
  Avatar,
  Button,
  Column,
  ComplianceRing,
  FeaturedCard,
  Row,
} from '../../components/ui';
import type { Client } from '../../hooks/queries/clients';
import { getFirstName } from '../../utils/clientNames';
import { describeClientStatus } from '../clients/clientStatus';

export function AttentionCard({ client }: { client: Client }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <FeaturedCard>
      <AppText variant="label">{t('home.needsAttention')}</AppText>
      <Row>
        <Avatar name={client.name} size={50} />
        <Column gap="none" isFlexible>
          <AppText variant="headline" numberOfLines={2}>
            {client.name}
          </AppText>
          <AppText variant="small">{describeClientStatus(client).text}</AppText>
        </Column>
        <ComplianceRing percent={client.compliancePercent} size={50} />
      </Row>
      <Button
        label={t('clients.invite.openClient', {
          name: getFirstName(client.name),
        })}
        variant="white"
        onPress={() =>
          navigation.navigate('ClientDetail', { clientId: client.id })
        }
      />
    </FeaturedCard>
  );
}
