type PendingDraftCardProps = { clientId: string };

export function PendingDraftCard(_props: PendingDraftCardProps) {
  return null;
}
