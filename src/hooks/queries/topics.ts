import type { QueryClient } from '@tanstack/react-query';

/** A topic is the first element of a query key. Resolves once the active queries have refetched. */
export function invalidateTopics(
  queryClient: QueryClient,
  topics: readonly string[]
): Promise<void> {
  return queryClient.invalidateQueries({
    predicate: ({ queryKey }) => topics.includes(String(queryKey[0])),
  });
}
