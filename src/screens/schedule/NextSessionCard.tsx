import type { ReactNode } from 'react';

type NextSessionCardProps = { fallback: ReactNode };

export function NextSessionCard({ fallback }: NextSessionCardProps) {
  return fallback;
}
