import { useTranslation } from 'react-i18next';

import {
  AppText,
  Button,
  Column,
  IconButton,
  Row,
} from '../../../components/ui';
import {
  type BuilderWeek,
  MAX_DAYS_PER_WEEK,
  type WeekAddress,
} from '../../../utils/programs/builderDocument';
import { countWorkingSets } from '../../../utils/programs/programStats';
import { isRepeatOfFirstWeek } from '../../../utils/programs/repeatedEdits';
import type { PrescriptionLookup } from '../../../utils/programs/setLoads';
import { WeeklySetsCard } from '../prescription/WeeklySetsCard';
import { BuilderDayCard } from './BuilderDayCard';
import type { BuilderSheet, EditWeeks } from './builderSheet';
import { addDayWithNewTitle } from './dayActions';

type BuilderWeekViewProps = {
  weeks: BuilderWeek[];
  address: WeekAddress;
  lookup: PrescriptionLookup;
  editWeeks: EditWeeks;
  openSheet: (sheet: BuilderSheet) => void;
};

function getRepeatState(weeks: BuilderWeek[], address: WeekAddress) {
  if (address.isRepeated) {
    const isUniform = weeks.every(
      (_, index) => index === 0 || isRepeatOfFirstWeek(weeks, index)
    );
    return isUniform ? 'repeated' : 'partlyRepeated';
  }
  return isRepeatOfFirstWeek(weeks, address.weekIndex) ? 'following' : 'single';
}

export function BuilderWeekView({
  weeks,
  address,
  ...dayProps
}: BuilderWeekViewProps) {
  const { t } = useTranslation();
  const days = weeks[address.weekIndex] ?? [];
  const canAddDay = days.length < MAX_DAYS_PER_WEEK;
  const setCount = countWorkingSets(days.flatMap((day) => day.exercises));

  return (
    <>
      <Row gap="sm">
        <Column gap="none" isFlexible>
          <AppText variant="smallStrong">
            {days.length === 0
              ? t('programs.week.rest')
              : `${t('programs.dayCount', { count: days.length })} · ${t('programs.setCount', { count: setCount })}`}
          </AppText>
          {weeks.length > 1 && (
            <AppText variant="small" tone="secondary">
              {t(`programs.week.repeatState.${getRepeatState(weeks, address)}`)}
            </AppText>
          )}
        </Column>
        <IconButton
          icon="ellipsis-horizontal"
          variant="plain"
          tone="secondary"
          label={t('programs.week.options')}
          onPress={() => dayProps.openSheet({ type: 'weekMenu', address })}
        />
      </Row>
      {days.map((day, dayIndex) => (
        <BuilderDayCard
          key={day.id}
          day={day}
          dayIndex={dayIndex}
          canDuplicate={canAddDay}
          {...address}
          {...dayProps}
        />
      ))}
      {canAddDay && (
        <Button
          variant="translucent"
          icon="add"
          label={t('programs.day.add')}
          onPress={() =>
            dayProps.editWeeks((current) =>
              addDayWithNewTitle(current, address)
            )
          }
        />
      )}
      <WeeklySetsCard days={days} lookup={dayProps.lookup} />
    </>
  );
}
