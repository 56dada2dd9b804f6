export function AthleteDietCard() {
  return null;
}
