import { ProgramDraftScreen } from '../../screens/drafts/ProgramDraftScreen';
import { RootStack } from '../RootStack';

export const draftsScreens = (
  <RootStack.Screen name="ProgramDraft" component={ProgramDraftScreen} />
);
