export function TrainerHomeScreen() {
  return null;
}
