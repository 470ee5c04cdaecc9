import { QueryClient } from '@tanstack/react-query';

/** How often family, vessels and the console ask the server for news. */
export const POLL_MS = 10_000;

export const queryClient = new QueryClient({
  defaultOptions: {
    // The phone's idea of being offline is often wrong at sea, so it never holds a request back. A failure
    // shows at once, and the next poll or a retry button tries again.
    queries: { networkMode: 'always', retry: false },
    mutations: { networkMode: 'always' },
  },
});
