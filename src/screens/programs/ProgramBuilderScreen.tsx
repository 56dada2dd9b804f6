import { useEffect, useState } from 'react';

import { useCreateProgram, useProgram } from '../../hooks/queries/programs';
import type { RootScreenProps } from '../../navigation/types';
import { createId } from '../../services/ids';
import {
  restoreBuilderDraft,
  useBuilderDraftStore,
} from '../../store/builderDraftStore';
import {
  createBlankDocument,
  DEFAULT_PROGRAM_SIZE,
} from '../../utils/programs/blankProgram';
import type { BuilderSheet } from './builder/builderSheet';
import { ProgramEditor } from './builder/ProgramEditor';
import { ProgramLoadingScreen } from './ProgramLoadingScreen';
import { ProgramViewer } from './viewer/ProgramViewer';

type ProgramBuilderScreenProps = RootScreenProps<'ProgramBuilder'>;

export function ProgramBuilderScreen(props: ProgramBuilderScreenProps) {
  const { programId, isPublishSheetOpen } = props.route.params ?? {};

  return programId ? (
    <StoredProgramBuilder
      key={programId}
      programId={programId}
      initialSheet={isPublishSheetOpen ? { type: 'publish' } : undefined}
    />
  ) : (
    <BlankProgramCreation {...props} />
  );
}

type StoredProgramBuilderProps = {
  programId: string;
  initialSheet?: BuilderSheet;
};

function StoredProgramBuilder({
  programId,
  initialSheet,
}: StoredProgramBuilderProps) {
  const query = useProgram(programId);
  const isDraftRestored = useBuilderDraftStore(
    (drafts) => drafts[programId] !== undefined
  );
  const hasEdits = useBuilderDraftStore((drafts) => Boolean(drafts[programId]));
  useEffect(() => {
    void restoreBuilderDraft(programId);
  }, [programId]);

  const program = query.data;
  if (!program || !isDraftRestored) return <ProgramLoadingScreen {...query} />;
  // Unsaved edits stay on screen when another phone publishes the draft.
  return program.canEdit && (program.status === 'draft' || hasEdits) ? (
    <ProgramEditor program={program} initialSheet={initialSheet} />
  ) : (
    <ProgramViewer program={program} onRefresh={query.refetch} />
  );
}

function BlankProgramCreation({
  route,
  navigation,
}: ProgramBuilderScreenProps) {
  const { mutate, data, error, isPending } = useCreateProgram();
  const [request] = useState(() => ({
    id: createId(),
    clientId: route.params?.clientId,
    isTemplate: route.params?.isTemplate,
    document: createBlankDocument(
      route.params?.size ?? DEFAULT_PROGRAM_SIZE,
      createId
    ),
  }));

  useEffect(() => mutate(request), [mutate, request]);
  useEffect(() => {
    if (data) navigation.setParams({ programId: data.id });
  }, [data, navigation]);

  return (
    <ProgramLoadingScreen
      error={error}
      isFetching={isPending}
      refetch={() => mutate(request)}
    />
  );
}
