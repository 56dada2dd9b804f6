export function LapsedTierBanner() {
  return null;
}
