type ClientIntakeTabProps = { clientId: string };

export function ClientIntakeTab(_props: ClientIntakeTabProps) {
  return null;
}
