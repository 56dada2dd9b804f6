import { getCalendars } from 'expo-localization';

/** Returns the phone's IANA time zone, or undefined when it reports only an offset. */
export function getDeviceTimeZone(): string | undefined {
  const timeZone = getCalendars()[0]?.timeZone;
  // Android still reports India under its former name.
  if (timeZone === 'Asia/Calcutta') {
    return 'Asia/Kolkata';
  }
  return timeZone?.includes('/') ? timeZone : undefined;
}
