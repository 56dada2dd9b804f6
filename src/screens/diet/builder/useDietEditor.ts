import { useMemo, useState } from 'react';

import {
  type ClientDiet,
  useDiscardDietDraft,
  useGenerateDietDraft,
  useSaveDietDraft,
  useSignDietPlan,
} from '../../../hooks/queries/diet';
import type { Schemas } from '../../../services/api/types';
import { getFirstName } from '../../../utils/clientNames';
import {
  type DietPlan,
  listRowConflicts,
  type Meal,
  resolveMeals,
  serializeMeals,
  sumMeals,
} from '../../../utils/dietPlans';
import { createBlankMeals } from './mealEdits';

type Targets = Schemas['DietTargets'];

/** The plan on screen, with what the server needs to know about its origin. */
type WorkingPlan = {
  targets: Targets;
  meals: Meal[];
  note: string;
  baseVersion: number | null;
  isFromScratch: boolean;
};

type SaveOptions = {
  onSaved: (draft: DietPlan) => void;
  onError?: () => void;
  baseVersion?: number | null;
};

type GenerationOptions = Pick<
  Schemas['DietGenerateRequest'],
  'cuisine' | 'variation' | 'targets'
>;
export type DietEditor = ReturnType<typeof useDietEditor>;

/** A starting point while the client has no intake. Signing needs the intake. */
const FALLBACK_TARGETS: Targets = { kcal: 2000, proteinG: 80 };

function createWorkingPlan(plan: DietPlan): WorkingPlan {
  return {
    targets: plan.targets,
    meals: resolveMeals(plan),
    note: plan.note,
    baseVersion: plan.status === 'draft' ? plan.version : null,
    isFromScratch: false,
  };
}

/** Holds unsaved edits over the client's stored draft or signed plan. */
export function useDietEditor(clientId: string, diet: ClientDiet) {
  const storedPlan = diet.draft ?? diet.signed;
  const basePlan = useMemo(
    () => storedPlan && createWorkingPlan(storedPlan),
    [storedPlan]
  );
  const [editedPlan, setEditedPlan] = useState<WorkingPlan | null>(null);
  const [initialTargets, setInitialTargets] = useState<Targets | null>(null);
  const generation = useGenerateDietDraft(clientId);
  const saving = useSaveDietDraft(clientId);
  const signing = useSignDietPlan(clientId);
  const discarding = useDiscardDietDraft(clientId);

  const plan = editedPlan ?? basePlan;
  const meals = plan?.meals ?? [];
  const targets =
    plan?.targets ??
    initialTargets ??
    diet.profile?.targets ??
    FALLBACK_TARGETS;
  const draftVersion = diet.draft?.version ?? null;
  const writes = [generation, saving, signing, discarding];

  function editPlan(getChanges: (plan: WorkingPlan) => Partial<WorkingPlan>) {
    setEditedPlan((current) => {
      const previous = current ?? basePlan;
      return previous && { ...previous, ...getChanges(previous) };
    });
  }

  function clearErrors() {
    writes.filter((write) => write.isError).forEach((write) => write.reset());
  }

  function save({
    onSaved,
    onError,
    baseVersion = plan?.baseVersion,
  }: SaveOptions) {
    if (!plan) {
      return;
    }
    clearErrors();
    saving.mutate(
      { ...plan, baseVersion, meals: serializeMeals(plan.meals) },
      {
        onError,
        onSuccess(draft) {
          // An edit made during the request stays on screen, on top of the saved version.
          setEditedPlan((current) =>
            !current || current === plan
              ? null
              : { ...current, baseVersion: draft.version, isFromScratch: false }
          );
          onSaved(draft);
        },
      }
    );
  }

  function sign(onSigned: () => void, onSettled: () => void) {
    const signDraft = (draft: DietPlan) =>
      signing.mutate(draft, { onSuccess: onSigned, onSettled });
    clearErrors();
    // Saving first also drops the swaps that a changed intake has ruled out.
    if (!editedPlan && diet.draft?.conflicts.length === 0) {
      signDraft(diet.draft);
    } else {
      save({ onSaved: signDraft, onError: onSettled });
    }
  }

  function generate(options: GenerationOptions, onSettled?: () => void) {
    clearErrors();
    generation.mutate(
      { targets: plan?.targets ?? initialTargets, ...options },
      { onSuccess: () => setEditedPlan(null), onSettled }
    );
  }

  function discard(onSettled: () => void) {
    clearErrors();
    if (editedPlan) {
      setEditedPlan(null);
      onSettled();
    } else {
      discarding.mutate(undefined, { onSettled });
    }
  }

  function startFromScratch() {
    clearErrors();
    setEditedPlan({
      targets,
      meals: createBlankMeals(),
      note: plan?.note ?? '',
      baseVersion: draftVersion,
      isFromScratch: true,
    });
  }

  return {
    clientId,
    diet,
    firstName: getFirstName(diet.clientName),
    hasPlan: plan !== null,
    isDirty: editedPlan !== null,
    /** The signed plan, while it is what the screen shows. */
    signedPlan: editedPlan || diet.draft ? null : diet.signed,
    cuisine: storedPlan?.cuisine ?? null,
    meals,
    note: plan?.note ?? '',
    targets,
    totals: sumMeals(meals),
    conflicts: listRowConflicts(storedPlan?.conflicts ?? [], meals),
    error: writes.find((write) => write.isError)?.error ?? null,
    isGenerating: generation.isPending,
    isSaving: saving.isPending,
    isWriting: writes.some((write) => write.isPending),
    editMeals: (edit: (meals: Meal[]) => Meal[]) =>
      editPlan((current) => ({ meals: edit(current.meals) })),
    setNote: (note: string) => editPlan(() => ({ note })),
    setTargets: (nextTargets: Targets) =>
      plan
        ? editPlan(() => ({ targets: nextTargets }))
        : setInitialTargets(nextTargets),
    save: (onSaved: () => void) => save({ onSaved }),
    overwriteDraft: (onSaved: () => void) =>
      save({ onSaved, baseVersion: draftVersion }),
    sign,
    generate,
    discard,
    startFromScratch,
    clearErrors,
  };
}
