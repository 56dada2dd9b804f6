type RecentSessionsProps = { userId: string };

export function RecentSessions(_props: RecentSessionsProps) {
  return null;
}
