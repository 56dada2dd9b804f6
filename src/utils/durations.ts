import { i18n } from '../i18n';

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** Formats a timer: "0:24", "1:30", "1:02:05". A negative value reads "0:00". */
export function formatTimer(totalSeconds: number): string {
  const wholeSeconds = Math.max(0, Math.floor(totalSeconds));
  const hours = Math.floor(wholeSeconds / 3600);
  const minutes = Math.floor(wholeSeconds / 60) % 60;
  const seconds = padTwoDigits(wholeSeconds % 60);
  return hours > 0
    ? `${hours}:${padTwoDigits(minutes)}:${seconds}`
    : `${minutes}:${seconds}`;
}

/** Formats a length of time in words: "45 s", "52 min", "1 h 5 min". */
export function formatDuration(totalSeconds: number): string {
  const seconds = Math.max(0, Math.round(totalSeconds));
  if (seconds < 60) {
    return i18n.t('common.duration.seconds', { seconds });
  }
  const totalMinutes = Math.round(seconds / 60);
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) {
    return i18n.t('common.duration.minutes', { minutes });
  }
  return minutes === 0
    ? i18n.t('common.duration.hours', { hours })
    : i18n.t('common.duration.hoursAndMinutes', { hours, minutes });
}
