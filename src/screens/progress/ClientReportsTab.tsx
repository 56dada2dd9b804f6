type ClientReportsTabProps = { clientId: string };

export function ClientReportsTab(_props: ClientReportsTabProps) {
  return null;
}
