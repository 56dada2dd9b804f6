export { AppText } from './AppText';
export { Avatar } from './Avatar';
export { Banner } from './Banner';
export { Button } from './Button';
export { Card, FeaturedCard } from './Card';
export { Checkbox } from './Checkbox';
export { Chip, ChipGroup } from './Chip';
export { CODE_LENGTH, CodeCells, CodeInput } from './CodeCells';
export { ComplianceRing } from './ComplianceRing';
export { DateBadge } from './DateBadge';
export { EmptyState } from './EmptyState';
export { FieldError, FieldFrame } from './FieldFrame';
export { FormNumberField, FormTextField } from './FormFields';
export { Icon, type IconName } from './Icon';
export { IconBadge } from './IconBadge';
export { IconButton } from './IconButton';
export { ListRow } from './ListRow';
export { Logo } from './Logo';
export { ExerciseThumbnail } from './muscles/ExerciseThumbnail';
export { MuscleMap } from './muscles/MuscleMap';
export {
  getMuscleIntensities,
  type Muscle,
  MUSCLE_REGIONS,
  type MuscleIntensities,
  MUSCLES,
} from './muscles/muscleRegions';
export { NumberField } from './NumberField';
export { OptionCard } from './OptionCard';
export { ActionSheet, type SheetAction } from './overlays/ActionSheet';
export { BottomSheet } from './overlays/BottomSheet';
export { ConfirmationSheet } from './overlays/ConfirmationSheet';
export { FullScreenModal } from './overlays/FullScreenModal';
export { useSnackbar } from './overlays/snackbar';
export { PillTabs } from './PillTabs';
export { ProgressBar } from './ProgressBar';
export { Divider, RowGroup, RowGroupItem } from './RowGroup';
export { SearchField } from './SearchField';
export { SectionHeading, SectionLabel, TextLink } from './SectionHeading';
export { SegmentedControl } from './SegmentedControl';
export { SelectField } from './SelectField';
export { type SelectOption, toggleValue } from './selection';
export { SkeletonBlock, SkeletonRows } from './Skeleton';
export { Column, Row } from './Stack';
export { StatFigure } from './StatFigure';
export { Stepper } from './Stepper';
export { SwitchRow } from './SwitchRow';
export { Tag } from './Tag';
export { TextField } from './TextField';
export { Touchable } from './Touchable';
export { useReducedMotion } from './useReducedMotion';
export { WeekdaySelector } from './WeekdaySelector';
