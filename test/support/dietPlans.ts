import type { TestAccount } from './accounts';

export async function signGeneratedDietPlan(
  coach: TestAccount,
  clientId: string
): Promise<void> {
  const { id, version } = await coach.api.post('/diet/generate', {
    body: { clientId },
  });
  await coach.api.post('/diet-plans/{dietPlanId}/sign', {
    path: { dietPlanId: id },
    body: { version },
  });
}
