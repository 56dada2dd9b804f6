import { createNativeStackNavigator } from '@react-navigation/native-stack';

import type { RootRoutes } from './types';

export const RootStack = createNativeStackNavigator<RootRoutes>();
