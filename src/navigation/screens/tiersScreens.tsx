import { TierPlanScreen } from '../../screens/tiers/TierPlanScreen';
import { RootStack } from '../RootStack';

export const tiersScreens = (
  <RootStack.Screen name="TierPlan" component={TierPlanScreen} />
);
