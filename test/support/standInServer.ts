import {
  type StandInServer,
  startStandInServer,
} from '../../dev/stand-in-server/server';

/** The running test's server, in a file that has called `serveStandInForEachTest`. */
export let standIn: StandInServer;

export function serveStandInForEachTest(): void {
  beforeEach(async () => {
    standIn = await startStandInServer();
  });
  afterEach(() => standIn.stop());
}

export function listServerSets(sessionId?: string) {
  return [...standIn.state.sets.values()].filter(
    (set) => !set.isDeleted && (sessionId ?? set.sessionId) === set.sessionId
  );
}
