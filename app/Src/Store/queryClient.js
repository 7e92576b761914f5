import { notifyManager, QueryClient } from '@tanstack/react-query';

// By default screens hear of a change on a timer, after all the work that the change sets off.
notifyManager.setScheduler(queueMicrotask);

/** Holds what is unsealed, in memory only, from a lodge's unlock until it is locked. */
export const queryClient = new QueryClient({
  defaultOptions: { queries: { gcTime: Infinity, networkMode: 'always', retry: false } },
});

export const recordKey = (lodgeId, name) => ['record', lodgeId, name];

export function forgetQueries(lodgeId) {
  // Records are emptied in place, so that screens which watch several lodges hear of it.
  queryClient.resetQueries({ queryKey: ['record', lodgeId] });
  queryClient.removeQueries({ queryKey: ['lodge', lodgeId] });
}
