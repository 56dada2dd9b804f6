type OneRepMaxListProps = { userId: string; isReadOnly: boolean };

export function OneRepMaxList(_props: OneRepMaxListProps) {
  return null;
}
