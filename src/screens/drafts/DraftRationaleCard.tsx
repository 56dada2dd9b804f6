type DraftRationaleCardProps = { programId: string };

export function DraftRationaleCard(_props: DraftRationaleCardProps) {
  return null;
}
