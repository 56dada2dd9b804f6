import { format } from 'date-fns/format';

import { i18n } from '../../i18n';
import {
  type BuilderDocument,
  type BuilderWeek,
  DEFAULT_INTENSITY_CAP,
} from './builderDocument';
import { createDayTitle } from './dayEdits';
import { setWeekCount } from './weekEdits';

export type ProgramSize = { weekCount: number; dayCount: number };

export const DEFAULT_PROGRAM_SIZE: ProgramSize = { weekCount: 4, dayCount: 3 };

export function createBlankDocument(
  { weekCount, dayCount }: ProgramSize,
  createId: () => string
): BuilderDocument {
  const days: BuilderWeek = [];
  while (days.length < dayCount) {
    const title = createDayTitle(days, i18n.t('programs.day.defaultTitle'));
    days.push({ id: createId(), title, exercises: [] });
  }
  return {
    title: i18n.t('programs.builder.defaultTitle', {
      month: format(new Date(), 'MMMM'),
    }),
    pctCap: DEFAULT_INTENSITY_CAP,
    weeks: setWeekCount([days], weekCount),
  };
}
