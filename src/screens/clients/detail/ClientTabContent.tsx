import type { ClientDetail } from '../../../hooks/queries/clients';
import { useProgramList } from '../../../hooks/queries/programs';
import type { ClientTab } from '../../../navigation/types';
import { ClientDietRow } from '../../diet/ClientDietRow';
import { PendingDraftCard } from '../../drafts/PendingDraftCard';
import { ClientIntakeTab } from '../../intake/ClientIntakeTab';
import { ClientProgramsTab } from '../../programs/ClientProgramsTab';
import { PastProgramRows } from '../../programs/lists/ProgramRows';
import { ClientReportsTab } from '../../progress/ClientReportsTab';
import { ClientScheduleTab } from '../../schedule/ClientScheduleTab';
import { RecentSessions } from '../../session/RecentSessions';
import { ClientNotesTab } from '../notes/ClientNotesTab';
import { ClientLoggingRows } from './ClientLoggingRows';
import { ClientRenewalTab } from './ClientRenewalTab';

function ProgramsTab({ client }: { client: ClientDetail }) {
  const { id: clientId, userId } = client;
  const programs = useProgramList({ clientId }).data ?? [];

  return (
    <>
      {client.status === 'active' && <PendingDraftCard clientId={clientId} />}
      <ClientProgramsTab clientId={clientId} />
      {userId && <ClientDietRow clientId={clientId} />}
      {userId && !client.isReadOnly && (
        <ClientLoggingRows client={client} userId={userId} />
      )}
      {userId && <RecentSessions userId={userId} />}
      <PastProgramRows programs={programs} />
    </>
  );
}

type ClientTabContentProps = { client: ClientDetail; tab: ClientTab };

export function ClientTabContent({ client, tab }: ClientTabContentProps) {
  switch (tab) {
    case 'programs':
      return <ProgramsTab client={client} />;
    case 'schedule':
      return <ClientScheduleTab clientId={client.id} />;
    case 'intake':
      return <ClientIntakeTab clientId={client.id} />;
    case 'notes':
      return <ClientNotesTab client={client} />;
    case 'renewal':
      return <ClientRenewalTab client={client} />;
    case 'reports':
      return <ClientReportsTab clientId={client.id} />;
  }
}
