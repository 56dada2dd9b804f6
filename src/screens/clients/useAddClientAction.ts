import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { useClients } from '../../hooks/queries/clients';

/** Opens the form, or the upgrade prompt when the roster is known to be full. */
export function useAddClientAction() {
  const navigation = useNavigation();
  const { data: roster } = useClients();
  const [isPromptVisible, setIsPromptVisible] = useState(false);
  const isRosterFull =
    roster?.clientLimit != null && roster.usedSlotCount >= roster.clientLimit;

  return {
    addClient: () =>
      isRosterFull
        ? setIsPromptVisible(true)
        : navigation.navigate('AddClient'),
    upgradePromptProps: {
      isVisible: isPromptVisible,
      onClose: () => setIsPromptVisible(false),
    },
  };
}
