import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  AppText,
  Button,
  Card,
  Column,
  Row,
  Stepper,
} from '../../../components/ui';
import {
  DEFAULT_PROGRAM_SIZE,
  type ProgramSize,
} from '../../../utils/programs/blankProgram';
import {
  MAX_DAYS_PER_WEEK,
  MAX_WEEK_COUNT,
} from '../../../utils/programs/builderDocument';

type BlankProgramCardProps = {
  initialDayCount?: number;
  onStart: (size: ProgramSize) => void;
};

export function BlankProgramCard({
  initialDayCount,
  onStart,
}: BlankProgramCardProps) {
  const { t } = useTranslation();
  const [weekCount, setWeekCount] = useState(DEFAULT_PROGRAM_SIZE.weekCount);
  const [chosenDayCount, setChosenDayCount] = useState<number>();
  const dayCount =
    chosenDayCount ?? initialDayCount ?? DEFAULT_PROGRAM_SIZE.dayCount;

  return (
    <Card>
      <Column gap="none">
        <AppText role="heading" variant="heading">
          {t('programs.new.blankTitle')}
        </AppText>
        <AppText variant="small" tone="secondary">
          {t('programs.new.blankHint')}
        </AppText>
      </Column>
      <Row gap="sm">
        <Stepper
          isFlexible
          label={t('programs.details.weeks')}
          value={weekCount}
          onChange={setWeekCount}
          min={1}
          max={MAX_WEEK_COUNT}
        />
        <Stepper
          isFlexible
          label={t('programs.new.days')}
          value={dayCount}
          onChange={setChosenDayCount}
          min={1}
          max={MAX_DAYS_PER_WEEK}
        />
      </Row>
      <Button
        label={t('programs.new.start')}
        onPress={() => onStart({ weekCount, dayCount })}
      />
    </Card>
  );
}
