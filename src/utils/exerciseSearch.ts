import type { Schemas } from '../services/api/types';

type SearchableExercise = Pick<
  Schemas['ExerciseResponse'],
  'id' | 'name' | 'aliases' | 'searchTerms' | 'primaryMuscle' | 'equipment'
>;

export type ExerciseFilter = {
  text: string;
  muscle: Schemas['Muscle'] | null;
  /** An empty list allows all equipment. */
  equipment: readonly Schemas['Equipment'][];
};

type IndexEntry = { terms: string; nameWords: string; exactKeys: string[] };

const indexEntries = new WeakMap<SearchableExercise, IndexEntry>();

function splitWords(text: string): string[] {
  return text
    .toLowerCase()
    .replace(/['’]/g, '')
    .split(/[\s\-_()/,.]+/)
    .filter(Boolean);
}

/** Joins the plurals of `words`, so that a prefix search finds both forms. */
function joinPlurals(words: string[]): string {
  return words.map((word) => ` ${word}s`).join('');
}

function createExactKey(words: string[]): string {
  return [...words].sort().join(' ');
}

function getIndexEntry(exercise: SearchableExercise): IndexEntry {
  const entry = indexEntries.get(exercise) ?? {
    terms: joinPlurals(exercise.searchTerms),
    nameWords: joinPlurals(splitWords(exercise.name)),
    exactKeys: [exercise.name, ...exercise.aliases].map((name) =>
      createExactKey(splitWords(name))
    ),
  };
  indexEntries.set(exercise, entry);
  return entry;
}

/**
 * Returns the exercises that pass `filter`. The order is: an exact name or
 * alias, query words found in the name, position in `recentIds`, input order.
 */
export function searchExercises<Item extends SearchableExercise>(
  exercises: readonly Item[],
  { text, muscle, equipment }: ExerciseFilter,
  recentIds: readonly string[]
): Item[] {
  const words = splitWords(text);
  const exactKey = createExactKey(words);
  const matches = [];

  for (const exercise of exercises) {
    const { terms, nameWords, exactKeys } = getIndexEntry(exercise);
    const isMatch =
      (muscle === null || exercise.primaryMuscle === muscle) &&
      (equipment.length === 0 || equipment.includes(exercise.equipment)) &&
      words.every((word) => terms.includes(` ${word}`));
    if (isMatch) {
      const recentIndex = recentIds.indexOf(exercise.id);
      matches.push({
        exercise,
        isExact: exactKeys.includes(exactKey),
        recentIndex: recentIndex === -1 ? recentIds.length : recentIndex,
        nameWordCount: words.filter((word) => nameWords.includes(` ${word}`))
          .length,
        inputIndex: matches.length,
      });
    }
  }

  return matches
    .sort(
      (first, second) =>
        Number(second.isExact) - Number(first.isExact) ||
        second.nameWordCount - first.nameWordCount ||
        first.recentIndex - second.recentIndex ||
        first.inputIndex - second.inputIndex
    )
    .map(({ exercise }) => exercise);
}
