import type { Program } from '../../types/programs';
import { hasErrorCode } from '../apiError';

/** True when `error` means that another phone has saved or published `draft`. */
export function isSaveConflict(error: unknown, draft: Program): boolean {
  return (
    hasErrorCode(error, 'program_stale') ||
    hasErrorCode(error, 'program_not_draft') ||
    // Publishing a revision merges it into its program and deletes it.
    (draft.revisionOfId !== null && hasErrorCode(error, 'not_found'))
  );
}
