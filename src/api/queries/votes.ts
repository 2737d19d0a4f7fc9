import {useMutation, useQuery, type QueryClient} from '@tanstack/react-query';
import {useRuntime} from '@context/RuntimeContext';
import {useUser} from '@hooks/useUser';
import {getBody, MAX_PAGE_SIZE, type ApiClient} from '../client';
import type {Prediction, Tally, VoteChoice} from '../schema';

/** Tallies are under this key too, because the server withholds them per user. */
export function getVotesKey(userId: string | undefined) {
  return ['account', userId ?? 'guest', 'votes'];
}

function getTallyKey(userId: string | undefined, eventId: string) {
  return [...getVotesKey(userId), 'tally', eventId];
}

/** A vote is never withdrawn, so a `tally` without the cached choice is older and is ignored. */
export function storeTally(
  queryClient: QueryClient,
  userId: string | undefined,
  tally: Tally,
): void {
  queryClient.setQueryData<Tally>(getTallyKey(userId, tally.eventId), cached =>
    cached?.choice && tally.choice === null ? cached : tally,
  );
}

export function useTallyQuery(eventId: string) {
  const {api} = useRuntime();
  return useQuery({
    queryKey: getTallyKey(useUser()?.id, eventId),
    queryFn: () =>
      getBody(api.GET('/tallies/{eventId}', {params: {path: {eventId}}})),
  });
}

export function useVoteMutation(eventId: string) {
  const {api, queryClient, session} = useRuntime();
  return useMutation({
    async mutationFn(choice: VoteChoice) {
      const userId = session.store.getState().user?.id;
      try {
        const tally = await getBody(
          api.PUT('/votes/{eventId}', {
            params: {path: {eventId}},
            body: {choice},
          }),
        );
        storeTally(queryClient, userId, tally);
      } finally {
        // After a 409 this loads the final split.
        queryClient.invalidateQueries({queryKey: getVotesKey(userId)});
      }
    },
    // Quick changes of a vote reach the server in order.
    scope: {id: `vote:${eventId}`},
  });
}

export function usePredictionRecordQuery(userId: string) {
  const {api} = useRuntime();
  return useQuery({
    queryKey: [...getVotesKey(userId), 'record'],
    queryFn: () => getBody(api.GET('/votes/record')),
  });
}

/** Loads every page, because the list is searched on the device. */
async function fetchPredictions(
  api: ApiClient,
  cursor?: string,
): Promise<Prediction[]> {
  const {items, nextCursor} = await getBody(
    api.GET('/votes', {params: {query: {limit: MAX_PAGE_SIZE, cursor}}}),
  );
  return nextCursor === null
    ? items
    : [...items, ...(await fetchPredictions(api, nextCursor))];
}

export function usePredictionsQuery(userId: string) {
  const {api} = useRuntime();
  return useQuery({
    queryKey: [...getVotesKey(userId), 'list'],
    queryFn: () => fetchPredictions(api),
  });
}
