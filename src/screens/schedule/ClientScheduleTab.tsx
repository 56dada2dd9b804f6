type ClientScheduleTabProps = { clientId: string };

export function ClientScheduleTab(_props: ClientScheduleTabProps) {
  return null;
}
