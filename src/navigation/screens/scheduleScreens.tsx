import { AppointmentFormScreen } from '../../screens/schedule/form/AppointmentFormScreen';
import { RootStack } from '../RootStack';

export const scheduleScreens = (
  <RootStack.Screen name="AppointmentForm" component={AppointmentFormScreen} />
);
