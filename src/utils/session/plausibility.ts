import type { SessionEntry } from '../../types/liveSession';

const MAX_INCREASE_RATIO = 1.5;
const MIN_SUSPECT_INCREASE_KG = 20;
const DEFAULT_CEILING_KG = 250;
const CEILINGS_KG: Partial<
  Record<SessionEntry['exercise']['equipment'], number>
> = { dumbbell: 70, kettlebell: 70, machine: 350 };

/** Returns whether `weightKg` is far above every known working weight of the entry. */
export function isImplausibleWeight(entry: SessionEntry, weightKg: number) {
  const knownWeightsKg = [
    ...entry.prescribedSets.map(({ kind, loadKg }) => ({
      kind,
      weightKg: loadKg,
    })),
    ...(entry.lastValues?.sets ?? []),
    ...entry.rows.flatMap(({ loggedSet }) => loggedSet ?? []),
  ].map((set) => (set.kind === 'warm_up' ? 0 : (set.weightKg ?? 0)));
  const heaviestKg = Math.max(0, ...knownWeightsKg);
  if (heaviestKg === 0) {
    return (
      weightKg > (CEILINGS_KG[entry.exercise.equipment] ?? DEFAULT_CEILING_KG)
    );
  }
  return (
    weightKg > heaviestKg * MAX_INCREASE_RATIO &&
    weightKg > heaviestKg + MIN_SUSPECT_INCREASE_KG
  );
}
