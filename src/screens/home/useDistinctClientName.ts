import { useClients } from '../../hooks/queries/clients';
import { getDistinctName } from '../../utils/clientNames';

/** Returns a function that shortens a client's name as far as the roster allows. */
export function useDistinctClientName() {
  const rosterNames = useClients().data?.items.map(({ name }) => name) ?? [];
  return (name: string) => getDistinctName(name, rosterNames);
}
