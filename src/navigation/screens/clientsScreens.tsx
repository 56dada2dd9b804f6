import { AddClientScreen } from '../../screens/clients/AddClientScreen';
import { ClientDetailScreen } from '../../screens/clients/ClientDetailScreen';
import { ClientInviteScreen } from '../../screens/clients/ClientInviteScreen';
import { RootStack } from '../RootStack';

export const clientsScreens = (
  <>
    <RootStack.Screen name="AddClient" component={AddClientScreen} />
    <RootStack.Screen name="ClientInvite" component={ClientInviteScreen} />
    <RootStack.Screen name="ClientDetail" component={ClientDetailScreen} />
  </>
);
