import {
  type QueryClient,
  skipToken,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';

import { api } from '../../services/api/client';
import type { Schemas } from '../../services/api/types';
import type { Program, ProgramTarget } from '../../types/programs';
import { convertNotFoundToNull } from '../../utils/apiError';
import {
  type BuilderDocument,
  flattenWeeks,
} from '../../utils/programs/builderDocument';
import { invalidateTopics } from './topics';

type ProgramListFilter =
  { scope: Schemas['ProgramListScope'] } | { clientId: string };

const LIST_KEY = ['programs', 'list'];
const SCHEDULE_TOPICS = ['today', 'clients', 'schedule'];

function getProgramKey(programId: string) {
  return ['programs', 'detail', programId];
}

function fetchProgram(programId: string, signal?: AbortSignal) {
  return api.get('/programs/{programId}', { path: { programId }, signal });
}

function convertToContent({ title, pctCap, weeks }: BuilderDocument) {
  return { title, pctCap, weeks: weeks.length, days: flattenWeeks(weeks) };
}

function putProgram(
  programId: string,
  document: BuilderDocument,
  version: number
) {
  return api.put('/programs/{programId}', {
    path: { programId },
    body: { ...convertToContent(document), version },
  });
}

function postRevision(programId: string) {
  return api.post('/programs/{programId}/revise', { path: { programId } });
}

function storeProgram(queryClient: QueryClient, program: Program) {
  queryClient.setQueryData(getProgramKey(program.id), program);
  void queryClient.invalidateQueries({ queryKey: LIST_KEY });
}

function storeScheduledProgram(queryClient: QueryClient, program: Program) {
  // An open builder must not refetch the revision that was just merged and deleted.
  void queryClient.invalidateQueries({
    queryKey: ['programs'],
    predicate: ({ state }) => !(state.data as Partial<Program>)?.revisionOfId,
  });
  queryClient.setQueryData(getProgramKey(program.id), program);
  void invalidateTopics(queryClient, SCHEDULE_TOPICS);
}

function useProgramMutation<Variables = void>(
  mutationFn: (variables: Variables) => Promise<Program>,
  store = storeProgram
) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: (program) => store(queryClient, program),
  });
}

export function useProgramList(filter: ProgramListFilter) {
  return useQuery({
    queryKey: [...LIST_KEY, filter],
    queryFn: ({ signal }) => api.get('/programs', { query: filter, signal }),
    select: (page) => page.items,
    meta: { isPersisted: 'scope' in filter && filter.scope === 'personal' },
  });
}

/** Returns the signed-in user's own published program. */
export function useActiveProgram() {
  const programs = useProgramList({ scope: 'personal' }).data;
  return programs?.find(({ status }) => status === 'published');
}

export function useProgram(
  programId: string,
  { isPersisted } = { isPersisted: false }
) {
  return useQuery({
    queryKey: getProgramKey(programId),
    queryFn: ({ signal }) => fetchProgram(programId, signal),
    meta: { isPersisted },
  });
}

export function useProgramWorkouts(programId: string) {
  return useQuery({
    // Under 'today', because each finished or deleted session changes this list.
    queryKey: ['today', 'programWorkouts', programId],
    queryFn: ({ signal }) =>
      api.get('/programs/{programId}/workouts', {
        path: { programId },
        signal,
      }),
    select: (page) => page.items,
  });
}

export function useStarterPlans() {
  return useQuery({
    queryKey: ['starterPlans'],
    queryFn: ({ signal }) => api.get('/starter-plans', { signal }),
    select: (page) => page.items,
    staleTime: Infinity,
  });
}

export function useLoadTables(userId: string | null) {
  return useQuery({
    queryKey: ['oneRepMaxes', userId, 'loadTables'],
    queryFn: userId
      ? ({ signal }) =>
          api.get('/users/{userId}/load-tables', { path: { userId }, signal })
      : skipToken,
    staleTime: 0,
  });
}

export function useCreateProgram() {
  return useProgramMutation(
    ({ document, ...target }: ProgramTarget & { document: BuilderDocument }) =>
      api.post('/programs', {
        body: { ...target, ...convertToContent(document) },
      })
  );
}

export type ProgramCopyRequest = ProgramTarget & {
  source: { programId: string } | { planId: string };
};

export function useCopyProgram() {
  return useProgramMutation(({ source, ...body }: ProgramCopyRequest) =>
    'planId' in source
      ? api.post('/starter-plans/{planId}/copy', { path: source, body })
      : api.post('/programs/{programId}/copy', { path: source, body })
  );
}

export function useSaveProgram(programId: string) {
  return useProgramMutation(
    (draft: { document: BuilderDocument; baseVersion: number }) =>
      putProgram(programId, draft.document, draft.baseVersion)
  );
}

/** Fetches the server's version of a draft, or the published program that it has become. */
export function useReloadProgram({ id, revisionOfId }: Program) {
  return useProgramMutation(async () =>
    revisionOfId
      ? ((await fetchProgram(id).catch(convertNotFoundToNull)) ??
        fetchProgram(revisionOfId))
      : fetchProgram(id)
  );
}

/** Saves `document` as the draft revision of the published `programId`. */
export function useSaveAsRevision() {
  return useProgramMutation(
    async (edits: { programId: string; document: BuilderDocument }) => {
      const { id, version } = await postRevision(edits.programId);
      return putProgram(id, edits.document, version);
    }
  );
}

export function usePublishProgram(programId: string) {
  return useProgramMutation(
    (body: Schemas['PublishProgramRequest']) =>
      api.post('/programs/{programId}/publish', { path: { programId }, body }),
    storeScheduledProgram
  );
}

export function useReviseProgram(programId: string) {
  return useProgramMutation(() => postRevision(programId));
}

export function useArchiveProgram(programId: string) {
  return useProgramMutation(
    () => api.post('/programs/{programId}/archive', { path: { programId } }),
    storeScheduledProgram
  );
}

export function useDeleteProgramDraft(programId: string) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () =>
      api.delete('/programs/{programId}', { path: { programId } }),
    onSuccess: () => void queryClient.invalidateQueries({ queryKey: LIST_KEY }),
  });
}
