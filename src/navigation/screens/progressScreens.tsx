import { CheckInDetailScreen } from '../../screens/progress/checkIns/CheckInDetailScreen';
import { CheckInFormScreen } from '../../screens/progress/checkIns/CheckInFormScreen';
import { CheckInHistoryScreen } from '../../screens/progress/checkIns/CheckInHistoryScreen';
import { WeeklySummariesScreen } from '../../screens/progress/history/WeeklySummariesScreen';
import { PhotoComparisonScreen } from '../../screens/progress/photos/PhotoComparisonScreen';
import { ProgressScreen } from '../../screens/progress/ProgressScreen';
import { ProgressReportScreen } from '../../screens/progress/report/ProgressReportScreen';
import { ReportBrandingScreen } from '../../screens/progress/report/ReportBrandingScreen';
import { RootStack } from '../RootStack';

export const progressScreens = (
  <>
    <RootStack.Screen name="Progress" component={ProgressScreen} />
    <RootStack.Screen name="CheckInForm" component={CheckInFormScreen} />
    <RootStack.Screen name="CheckInDetail" component={CheckInDetailScreen} />
    <RootStack.Screen name="CheckInHistory" component={CheckInHistoryScreen} />
    <RootStack.Screen
      name="PhotoComparison"
      component={PhotoComparisonScreen}
    />
    <RootStack.Screen
      name="WeeklySummaries"
      component={WeeklySummariesScreen}
    />
    <RootStack.Screen name="ProgressReport" component={ProgressReportScreen} />
    <RootStack.Screen name="ReportBranding" component={ReportBrandingScreen} />
  </>
);
