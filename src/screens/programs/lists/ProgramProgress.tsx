import { AppText, Column, ProgressBar } from '../../../components/ui';
import type { ProgramSummary } from '../../../types/programs';
import {
  formatProgramPosition,
  formatWeekdays,
  getElapsedFraction,
} from '../../../utils/programs/programText';
import { joinDetails } from '../../../utils/text';

/** The current week and weekdays of a published program, above a bar of its weeks. */
export function ProgramProgress({ program }: { program: ProgramSummary }) {
  const position = formatProgramPosition(program);

  return (
    <Column gap="sm">
      <AppText variant="small" tone="secondary">
        {joinDetails([position, formatWeekdays(program.weekdays)])}
      </AppText>
      <ProgressBar
        label={position}
        progress={getElapsedFraction(program)}
        segmentCount={program.weeks}
      />
    </Column>
  );
}
