import { useCallback, useEffect, useMemo, useRef, useState } from 'react';

import { useSaveProgram } from '../../../hooks/queries/programs';
import {
  getBuilderDraft,
  setBuilderDraft,
  useBuilderDraftStore,
} from '../../../store/builderDraftStore';
import type { Program } from '../../../types/programs';
import {
  type BuilderDocument,
  createDocument,
} from '../../../utils/programs/builderDocument';
import { isDeepEqual } from '../../../utils/programs/repeatedEdits';

const MAX_UNDO_COUNT = 100;

export type DocumentEdit = (document: BuilderDocument) => BuilderDocument;

/** The program with its unsaved edits, which are stored on the device as they are made. */
export function useBuilderDocument(program: Program) {
  const programId = program.id;
  const draft = useBuilderDraftStore((drafts) => drafts[programId]);
  const [history, setHistory] = useState<BuilderDocument[]>([]);
  const { mutateAsync: saveProgram, isPending } = useSaveProgram(programId);
  const saved = useMemo(
    () => ({ document: createDocument(program), baseVersion: program.version }),
    [program]
  );
  // The callbacks below read it through a ref, so that they never re-render a day.
  const savedRef = useRef(saved);
  useEffect(() => {
    savedRef.current = saved;
  }, [saved]);

  const replaceDocument = useCallback(
    (document: BuilderDocument) => {
      const { baseVersion } = getBuilderDraft(programId) ?? savedRef.current;
      setBuilderDraft(programId, { document, baseVersion });
    },
    [programId]
  );

  const edit = useCallback(
    (transform: DocumentEdit) => {
      const { document } = getBuilderDraft(programId) ?? savedRef.current;
      const nextDocument = transform(document);
      if (isDeepEqual(document, nextDocument)) return;
      setHistory((entries) => [...entries, document].slice(-MAX_UNDO_COUNT));
      replaceDocument(nextDocument);
    },
    [programId, replaceDocument]
  );

  /** Resolves to the server's version after the save. `baseVersion` overrides a stale one. */
  const save = useCallback(
    async (baseVersion?: number): Promise<number> => {
      const sentDraft = getBuilderDraft(programId);
      if (!sentDraft) return savedRef.current.baseVersion;
      const savedProgram = await saveProgram({
        document: sentDraft.document,
        baseVersion: baseVersion ?? sentDraft.baseVersion,
      });
      const { version } = savedProgram;
      const document = createDocument(savedProgram);
      savedRef.current = { document, baseVersion: version };
      const latestDraft = getBuilderDraft(programId);
      const hasNewerEdits = latestDraft && latestDraft !== sentDraft;
      setBuilderDraft(
        programId,
        hasNewerEdits ? { ...latestDraft, baseVersion: version } : null
      );
      return version;
    },
    [programId, saveProgram]
  );

  function undo() {
    const previousDocument = history.at(-1);
    if (!previousDocument) return;
    setHistory(history.slice(0, -1));
    replaceDocument(previousDocument);
  }

  /** Returns to the server's version. Undo brings the edits back. */
  function discardEdits() {
    if (draft) setHistory((entries) => [...entries, draft.document]);
    setBuilderDraft(programId, null);
  }

  return {
    document: (draft ?? saved).document,
    isDirty: Boolean(draft),
    isSaving: isPending,
    canUndo: history.length > 0,
    edit,
    undo,
    save,
    discardEdits,
  };
}

export type BuilderDocumentState = ReturnType<typeof useBuilderDocument>;
