import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Screen, StackHeader } from '../../components/layout';
import { SectionLabel } from '../../components/ui';
import { useClient } from '../../hooks/queries/clients';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import type { RootNavigation, RootScreenProps } from '../../navigation/types';
import { ClientChooser } from '../clients/ClientChooser';
import { BlankProgramCard } from './lists/BlankProgramCard';
import { CopySourceRows } from './lists/CopySourceRows';
import { StarterPlanRows } from './lists/StarterPlanRows';

export function NewProgramScreen({
  route,
  navigation,
}: RootScreenProps<'NewProgram'>) {
  const { t } = useTranslation();
  const { clientId, audience } = route.params ?? {};

  if (clientId) return <ClientProgramSources clientId={clientId} />;
  if (audience) {
    return <ProgramSources target={{ isTemplate: audience === 'template' }} />;
  }
  return (
    <Screen
      isScrollable={false}
      header={
        <StackHeader
          onBack={() => navigation.goBack()}
          title={t('programs.new.title')}
          subtitle={t('programs.chooser.title')}
        />
      }
    >
      <ClientChooser
        onChoose={(id) => navigation.setParams({ clientId: id })}
      />
    </Screen>
  );
}

function ClientProgramSources({ clientId }: { clientId: string }) {
  const client = useClient(clientId).data;

  return (
    <ProgramSources
      target={{ clientId }}
      clientName={client?.name}
      initialDayCount={client?.intake?.daysPerWeek}
    />
  );
}

type ProgramSourcesProps = {
  target: { clientId?: string; isTemplate?: boolean };
  clientName?: string;
  initialDayCount?: number;
};

function ProgramSources({
  target,
  clientName,
  initialDayCount,
}: ProgramSourcesProps) {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const isTrainer = useCurrentUser().role === 'trainer';
  const copyProps = {
    target,
    onCopied: (programId: string) =>
      navigation.replace('ProgramBuilder', { programId }),
  };

  return (
    <Screen
      header={
        <StackHeader
          onBack={() => navigation.goBack()}
          title={t(
            target.isTemplate ? 'programs.templates.new' : 'programs.new.title'
          )}
          subtitle={clientName}
        />
      }
    >
      <BlankProgramCard
        initialDayCount={initialDayCount}
        onStart={(size) =>
          navigation.replace('ProgramBuilder', { ...target, size })
        }
      />
      {isTrainer && !target.isTemplate && (
        <CopySourceRows scope="templates" {...copyProps} />
      )}
      {isTrainer && <CopySourceRows scope="coached" {...copyProps} />}
      <SectionLabel title={t('programs.starter.heading')} />
      <StarterPlanRows {...copyProps} />
    </Screen>
  );
}
