export function NextAppointmentRow() {
  return null;
}
