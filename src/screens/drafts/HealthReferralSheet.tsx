type HealthReferralSheetProps = {
  clientId: string;
  onBuildManually: () => void;
  isVisible: boolean;
  onClose: () => void;
};

export function HealthReferralSheet(_props: HealthReferralSheetProps) {
  return null;
}
