import {QueryClient} from '@tanstack/react-query'

// The phone's own idea of being online can be wrong for a minute, so every call is tried and only
// its failure counts. A failure is shown at once, with Retry, and a reconnect tries again.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {networkMode: 'always', retry: false, refetchOnReconnect: true, gcTime: Infinity},
    mutations: {networkMode: 'always', gcTime: 0},
  },
})
