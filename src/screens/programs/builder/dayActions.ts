import { i18n } from '../../../i18n';
import { createId } from '../../../services/ids';
import {
  type BuilderWeek,
  type DayAddress,
  findDay,
  type WeekAddress,
} from '../../../utils/programs/builderDocument';
import {
  addDay,
  createDayTitle,
  duplicateDay,
} from '../../../utils/programs/dayEdits';

function createDayIdentity(
  weeks: BuilderWeek[],
  { weekIndex }: WeekAddress,
  baseTitle: string = i18n.t('programs.day.defaultTitle')
) {
  return {
    id: createId(),
    title: createDayTitle(weeks[weekIndex] ?? [], baseTitle),
  };
}

export function addDayWithNewTitle(weeks: BuilderWeek[], address: WeekAddress) {
  return addDay(weeks, address, createDayIdentity(weeks, address));
}

export function duplicateDayWithNewTitle(
  weeks: BuilderWeek[],
  address: DayAddress
) {
  const title = findDay(weeks, address)?.title;
  return duplicateDay(weeks, address, createDayIdentity(weeks, address, title));
}
