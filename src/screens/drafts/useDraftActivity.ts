import {
  useDraftStatus,
  useLatestDraftAttempt,
} from '../../hooks/queries/drafts';
import { parseDate } from '../../utils/dates';

export type DraftActivity =
  | { status: 'none' | 'failed' }
  | { status: 'pending'; startedAtMs: number }
  | { status: 'completed'; programId: string };

/**
 * Merges this device's request with the server's record. The device knows of a
 * request that never arrived; the server, of one that outlived the app.
 */
export function useDraftActivity(clientId: string): DraftActivity {
  const notice = useDraftStatus(clientId).data?.notice;
  const attempt = useLatestDraftAttempt(clientId);

  if (attempt?.status === 'pending') {
    return { status: 'pending', startedAtMs: attempt.submittedAt };
  }
  // A duplicate was refused because the request in `notice` was running.
  const isAttemptFailed = attempt?.status === 'error' && !attempt.isDuplicate;
  if (
    notice?.status === 'completed' &&
    (!isAttemptFailed || notice.programId === attempt.parameters.id)
  ) {
    return { status: 'completed', programId: notice.programId };
  }
  if (notice?.status === 'pending' && !isAttemptFailed) {
    return {
      status: 'pending',
      startedAtMs: parseDate(notice.createdAt).getTime(),
    };
  }
  return {
    status: isAttemptFailed || notice?.status === 'failed' ? 'failed' : 'none',
  };
}
