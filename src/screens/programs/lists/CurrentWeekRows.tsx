import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListRow, RowGroup, SectionLabel } from '../../../components/ui';
import { useProgramWorkouts } from '../../../hooks/queries/programs';
import type { Program } from '../../../types/programs';
import { formatDaySummary } from '../../../utils/programs/prescriptionText';
import {
  getCurrentWeekIndex,
  listTrainingDays,
} from '../../../utils/programs/programText';
import { WorkoutTag } from '../viewer/WorkoutTag';
import { MainMuscleThumbnail } from './MainMuscleThumbnail';

export function CurrentWeekRows({ program }: { program: Program }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const workouts = useProgramWorkouts(program.id).data;
  const week = getCurrentWeekIndex(program) + 1;
  const days = listTrainingDays(program, week);
  if (days.length === 0) return null;

  return (
    <>
      <SectionLabel title={t('programs.week.title', { number: week })} />
      <RowGroup>
        {days.map(({ id, title, exercises }) => {
          const workout = workouts?.find(
            (item) => item.week === week && item.dayId === id
          );
          return (
            <ListRow
              key={id}
              leading={<MainMuscleThumbnail exercises={exercises} />}
              title={title}
              subtitle={formatDaySummary(exercises)}
              trailing={workout && <WorkoutTag workout={workout} />}
              onPress={() =>
                navigation.navigate('ProgramViewer', {
                  programId: program.id,
                  dayId: id,
                })
              }
            />
          );
        })}
      </RowGroup>
    </>
  );
}
