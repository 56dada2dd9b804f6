const PLATE_SETS = {
  kg: { barWeight: 20, plates: [20, 15, 10, 5, 2.5, 1.25] },
  lb: { barWeight: 45, plates: [45, 35, 25, 10, 5, 2.5] },
};

/**
 * Returns the plates for one side of a standard bar, heaviest first, or null
 * when `weight` (in `unit`) is below the bar or standard plates cannot make it.
 */
export function calculatePlates(
  weight: number,
  unit: keyof typeof PLATE_SETS
): number[] | null {
  const { barWeight, plates } = PLATE_SETS[unit];
  // Plate weights are multiples of 1/4, which floating point holds exactly.
  let remainder = (weight - barWeight) / 2;
  const sidePlates: number[] = [];
  for (const plate of plates) {
    for (; remainder >= plate; remainder -= plate) sidePlates.push(plate);
  }
  return remainder === 0 ? sidePlates : null;
}
