import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button, Row, RowGroup, SectionHeading } from '../../components/ui';
import type { Client } from '../../hooks/queries/clients';
import { ClientRow } from '../clients/ClientRow';
import { useAddClientAction } from '../clients/useAddClientAction';
import { NextSessionCard } from '../schedule/NextSessionCard';
import { LapsedTierBanner } from '../tiers/LapsedTierBanner';
import { UpgradePromptSheet } from '../tiers/UpgradePromptSheet';
import { AttentionCard } from './AttentionCard';
import { GettingStartedList } from './GettingStartedList';

const ATTENTION_ROW_COUNT = 2;

/** Everything on Home above the activity feed. `clients` has the most urgent first. */
export function HomeOverview({ clients }: { clients: Client[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { addClient, upgradePromptProps } = useAddClientAction();
  const attentionClients = clients.filter((client) => client.attentionReason);
  const [mostUrgentClient] = attentionClients;

  return (
    <>
      <LapsedTierBanner />
      <NextSessionCard
        fallback={
          mostUrgentClient && <AttentionCard client={mostUrgentClient} />
        }
      />
      <Row>
        <Button
          label={t('clients.addClient')}
          icon="person-add-outline"
          variant="secondary"
          isFlexible
          onPress={addClient}
        />
        <Button
          label={t('home.newPlan')}
          icon="create-outline"
          variant="secondary"
          isFlexible
          onPress={() => navigation.navigate('NewProgram')}
        />
      </Row>
      <GettingStartedList clients={clients} onAddClient={addClient} />
      {mostUrgentClient && (
        <>
          <SectionHeading
            title={t('home.needsAttention')}
            action={{
              label: t('home.seeAllCount', { count: attentionClients.length }),
              onPress: () => navigation.navigate('Tabs', { screen: 'Clients' }),
            }}
          />
          <RowGroup>
            {attentionClients.slice(0, ATTENTION_ROW_COUNT).map((client) => (
              <ClientRow key={client.id} client={client} />
            ))}
          </RowGroup>
        </>
      )}
      <UpgradePromptSheet {...upgradePromptProps} />
    </>
  );
}
