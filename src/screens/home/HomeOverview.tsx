import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button, Row, RowGroup, SectionHeading } from '../../components/ui';
import type { Client } from '../../hooks/queries/clients';
import { useNextCoachAppointment } from '../../hooks/queries/schedule';
import { ClientRow } from '../clients/ClientRow';
import { useAddClientAction } from '../clients/useAddClientAction';
import { NextSessionCard } from '../schedule/NextSessionCard';
import { LapsedTierBanner } from '../tiers/LapsedTierBanner';
import { UpgradePromptSheet } from '../tiers/UpgradePromptSheet';
import { AttentionCard } from './AttentionCard';
import { GettingStartedCard } from './gettingStarted/GettingStartedCard';
import { GettingStartedList } from './gettingStarted/GettingStartedList';
import { useGettingStartedSteps } from './gettingStarted/useGettingStartedSteps';
import { OnTrackCard } from './OnTrackCard';
import { CoachTaskList } from './tasks/CoachTaskList';

const ATTENTION_ROW_COUNT = 2;

/** Everything on Home above the activity feed. `clients` has the most urgent first. */
export function HomeOverview({ clients }: { clients: Client[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { addClient, upgradePromptProps } = useAddClientAction();
  const attentionClients = clients.filter((client) => client.attentionReason);
  const [mostUrgentClient] = attentionClients;
  const nextSessionQuery = useNextCoachAppointment();
  const hasNextSession =
    nextSessionQuery.isLoading || Boolean(nextSessionQuery.data?.appointment);
  // Without a next session, the featured card already shows the most urgent client.
  const listedClients = attentionClients
    .slice(hasNextSession ? 0 : 1)
    .slice(0, ATTENTION_ROW_COUNT);
  const steps = useGettingStartedSteps(clients, addClient);
  const nextStep = steps.find((step) => !step.isDone);
  const activeClientCount = clients.filter(
    ({ status, isDemo }) => status === 'active' && !isDemo
  ).length;

  function renderFallbackCard() {
    if (mostUrgentClient) {
      return <AttentionCard client={mostUrgentClient} />;
    }
    if (nextStep) {
      return <GettingStartedCard step={nextStep} />;
    }
    const areStepsLoaded = steps.length > 0;
    return (
      areStepsLoaded &&
      activeClientCount > 0 && <OnTrackCard clientCount={activeClientCount} />
    );
  }

  return (
    <>
      <LapsedTierBanner />
      <NextSessionCard fallback={renderFallbackCard()} />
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
      {nextStep && <GettingStartedList steps={steps} />}
      {listedClients.length > 0 && (
        <>
          <SectionHeading
            title={t('home.needsAttention')}
            action={{
              label: t('home.seeAllCount', { count: attentionClients.length }),
              onPress: () => navigation.navigate('Tabs', { screen: 'Clients' }),
            }}
          />
          <RowGroup>
            {listedClients.map((client) => (
              <ClientRow key={client.id} client={client} />
            ))}
          </RowGroup>
        </>
      )}
      <CoachTaskList clients={clients} />
      <UpgradePromptSheet {...upgradePromptProps} />
    </>
  );
}
