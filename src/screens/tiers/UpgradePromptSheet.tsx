type UpgradePromptSheetProps = { isVisible: boolean; onClose: () => void };

export function UpgradePromptSheet(_props: UpgradePromptSheetProps) {
  return null;
}
