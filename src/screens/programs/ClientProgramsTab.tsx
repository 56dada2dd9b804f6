type ClientProgramsTabProps = { clientId: string };

export function ClientProgramsTab(_props: ClientProgramsTabProps) {
  return null;
}
