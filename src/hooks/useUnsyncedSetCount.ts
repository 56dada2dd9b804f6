export function useUnsyncedSetCount(): number {
  return 0;
}
