type OneRepMaxSheetProps = {
  userId: string;
  exerciseId: string;
  isVisible: boolean;
  onClose: () => void;
};

export function OneRepMaxSheet(_props: OneRepMaxSheetProps) {
  return null;
}
