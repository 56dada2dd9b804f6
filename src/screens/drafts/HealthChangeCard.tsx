type HealthChangeCardProps = { clientId: string };

export function HealthChangeCard(_props: HealthChangeCardProps) {
  return null;
}
