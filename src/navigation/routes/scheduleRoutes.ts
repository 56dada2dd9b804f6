export type ScheduleRoutes = {
  AppointmentForm:
    | {
        clientId?: string;
        /** The initial date of a new session: "2027-01-11". */
        date?: string;
        appointmentId?: string;
        /** Opens a recurring appointment on "All future". */
        includesFuture?: boolean;
      }
    | undefined;
};
