import { z } from 'zod';

export const MIN_DURATION_MINUTES = 15;
export const MAX_DURATION_MINUTES = 240;
export const MAX_SCHEDULE_DISTANCE_DAYS = 730;

export const appointmentFormSchema = z
  .object({
    clientId: z.string().min(1),
    /** The date of a single session, or the first date of a recurrence. */
    date: z.iso.date(),
    time: z.iso.time({ precision: -1 }),
    durationMinutes: z
      .number()
      .min(MIN_DURATION_MINUTES)
      .max(MAX_DURATION_MINUTES),
    isRecurring: z.boolean(),
    weekdays: z.array(z.number()),
    endDate: z.iso.date().nullable(),
  })
  .refine(({ isRecurring, weekdays }) => !isRecurring || weekdays.length > 0, {
    path: ['weekdays'],
  })
  .refine(
    ({ isRecurring, date, endDate }) =>
      !isRecurring || !endDate || endDate >= date,
    { path: ['endDate'] }
  );

export type AppointmentFormValues = z.infer<typeof appointmentFormSchema>;
