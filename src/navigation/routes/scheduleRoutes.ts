export type ScheduleRoutes = {
  AppointmentForm: { clientId?: string; appointmentId?: string } | undefined;
};
