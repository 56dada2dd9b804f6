type ExercisePickerProps = {
  isVisible: boolean;
  mode: 'single' | 'multiple';
  userId?: string;
  initialMuscle?: string;
  availableEquipment?: string[];
  onSelect: (exercises: { id: string; name: string }[]) => void;
  onClose: () => void;
};

export function ExercisePicker(_props: ExercisePickerProps) {
  return null;
}
