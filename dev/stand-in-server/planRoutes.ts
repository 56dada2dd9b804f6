import { randomUUID } from 'node:crypto';

import type { Schemas } from '../../src/services/api/types';
import { defineRoute, getRecord } from './route';
import { SAMPLE_PRESCRIPTION, SAMPLE_WORKOUT_TITLE } from './sampleWorkout';

function buildDraft(
  coach: Schemas['UserResponse'],
  client: Schemas['ClientResponse'],
  id: string
): Schemas['ProgramResponse'] {
  return {
    id,
    ownerId: coach.id,
    coachName: coach.displayName,
    clientId: client.id,
    clientName: client.name,
    athleteId: client.userId,
    revisionOfId: null,
    isTemplate: false,
    title: 'Strength base',
    weeks: 1,
    daysPerWeek: 1,
    days: [
      {
        id: 'day',
        week: 1,
        title: SAMPLE_WORKOUT_TITLE,
        exercises: SAMPLE_PRESCRIPTION,
      },
    ],
    featuredExerciseId: null,
    status: 'draft',
    source: 'ai',
    rationale: null,
    pctCap: 0.85,
    unit: coach.units,
    startDate: null,
    weekdays: [],
    currentWeek: null,
    canEdit: true,
    canArchive: false,
    version: 1,
    publishedAt: null,
    updatedAt: new Date().toISOString(),
  };
}

export const planRoutes = [
  defineRoute(
    'post',
    '/programs/draft',
    ({ state, body, getUser }) => {
      const program = buildDraft(
        getUser(),
        getRecord(state.clients, body.clientId),
        body.id ?? randomUUID()
      );
      state.programs.set(program.id, program);
      return program;
    },
    201
  ),
  defineRoute('post', '/programs/{programId}/publish', ({ state, pathId }) => {
    const program = getRecord(state.programs, pathId);
    program.status = 'published';
    program.publishedAt ??= new Date().toISOString();
    return program;
  }),
  defineRoute(
    'post',
    '/diet/generate',
    ({ body, getUser }) => ({
      id: randomUUID(),
      clientId: body.clientId,
      coachName: getUser().displayName,
      status: 'draft' as const,
      source: 'generated' as const,
      cuisine: body.cuisine ?? null,
      targets: body.targets ?? { kcal: 2000, proteinG: 100 },
      totals: { kcal: 0, proteinG: 0 },
      meals: [],
      foods: [],
      conflicts: [],
      note: '',
      signedAt: null,
      version: 1,
    }),
    201
  ),
];
