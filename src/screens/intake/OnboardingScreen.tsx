import { useCurrentUser } from '../../hooks/useCurrentUser';
import { dismissOnboarding } from '../../store/intakeDraftStore';
import { IntakeWizard } from './IntakeWizard';

export function OnboardingScreen() {
  return (
    <IntakeWizard userId={useCurrentUser().id} onExit={dismissOnboarding} />
  );
}
