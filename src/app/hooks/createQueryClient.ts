import { QueryClient } from '@tanstack/react-query';

/** No query retries or expires on a timer: actions and lifecycle events cause every refetch. */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        retry: false,
        staleTime: Infinity,
        gcTime: 0,
        refetchOnWindowFocus: false,
      },
    },
  });
}
