export function CheckInReminderRow() {
  return null;
}
