import {
  ExerciseThumbnail,
  ListRow,
  RowGroup,
  Tag,
} from '../../../components/ui';
import { useUnits } from '../../../hooks/useCurrentUser';
import type { WorkoutSession } from '../../../types/liveSession';
import { formatRecord } from '../../../utils/session/sessionText';

export function SessionRecords({ session }: { session: WorkoutSession }) {
  const unit = useUnits();
  if (session.records.length === 0) return null;

  return (
    <RowGroup>
      {session.records.map((record) => {
        const exercise = session.exercises.find(
          ({ id }) => id === record.exerciseId
        );
        if (!exercise) return null;
        const { description, gain } = formatRecord(
          record,
          exercise.loadType,
          unit
        );
        return (
          <ListRow
            key={exercise.id}
            title={exercise.name}
            subtitle={description}
            leading={<ExerciseThumbnail muscle={exercise.primaryMuscle} />}
            trailing={<Tag label={gain} tone="warning" icon="trophy" />}
          />
        );
      })}
    </RowGroup>
  );
}
