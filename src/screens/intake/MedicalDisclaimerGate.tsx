import type { ReactNode } from 'react';

type MedicalDisclaimerGateProps = { children: ReactNode };

export function MedicalDisclaimerGate({
  children,
}: MedicalDisclaimerGateProps) {
  return children;
}
