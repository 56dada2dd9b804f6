import { NewProgramScreen } from '../../screens/programs/NewProgramScreen';
import { PlansScreen } from '../../screens/programs/PlansScreen';
import { ProgramBuilderScreen } from '../../screens/programs/ProgramBuilderScreen';
import { ProgramViewerScreen } from '../../screens/programs/ProgramViewerScreen';
import { RootStack } from '../RootStack';

export const programsScreens = (
  <>
    <RootStack.Screen name="Plans" component={PlansScreen} />
    <RootStack.Screen name="NewProgram" component={NewProgramScreen} />
    <RootStack.Screen name="ProgramBuilder" component={ProgramBuilderScreen} />
    <RootStack.Screen name="ProgramViewer" component={ProgramViewerScreen} />
  </>
);
