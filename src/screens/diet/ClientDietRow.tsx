type ClientDietRowProps = { clientId: string };

export function ClientDietRow(_props: ClientDietRowProps) {
  return null;
}
