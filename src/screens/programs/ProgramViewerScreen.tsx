import { useActiveProgram, useProgram } from '../../hooks/queries/programs';
import type { RootScreenProps } from '../../navigation/types';
import { ProgramLoadingScreen } from './ProgramLoadingScreen';
import { ProgramViewer } from './viewer/ProgramViewer';

export function ProgramViewerScreen({
  route,
}: RootScreenProps<'ProgramViewer'>) {
  const { programId, dayId } = route.params;
  const isActive = useActiveProgram()?.id === programId;
  const query = useProgram(programId, { isPersisted: isActive });

  return query.data ? (
    <ProgramViewer
      key={programId}
      program={query.data}
      initialDayId={dayId}
      onRefresh={query.refetch}
    />
  ) : (
    <ProgramLoadingScreen {...query} />
  );
}
