import {useMutation, useQuery} from '@tanstack/react-query';
import {useRuntime} from '@context/RuntimeContext';
import {ApiError} from '../ApiError';
import {getBody, REQUEST_TIMEOUT_MS, type ApiClient} from '../client';
import type {TranscriptSummary} from '../schema';

const POLL_INTERVAL_MS = 500;

export function useTranscriptListQuery(symbol: string) {
  const {api} = useRuntime();
  return useQuery({
    queryKey: ['transcripts', 'list', symbol],
    queryFn: () =>
      getBody(api.GET('/transcripts', {params: {query: {symbol}}})),
  });
}

export function useTranscriptQuery(transcriptId: string) {
  const {api} = useRuntime();
  return useQuery({
    queryKey: ['transcripts', 'detail', transcriptId],
    queryFn: () =>
      getBody(
        api.GET('/transcripts/{transcriptId}', {
          params: {path: {transcriptId}},
        }),
      ),
    staleTime: Infinity,
  });
}

async function pollSummary(
  api: ApiClient,
  transcriptId: string,
): Promise<TranscriptSummary> {
  const deadline = Date.now() + REQUEST_TIMEOUT_MS;
  while (Date.now() < deadline) {
    const reply = await getBody(
      api.POST('/transcripts/{transcriptId}/summary', {
        params: {path: {transcriptId}},
      }),
    );
    if ('headline' in reply) {
      return reply;
    }
    await new Promise<void>(resolve => setTimeout(resolve, POLL_INTERVAL_MS));
  }
  throw new ApiError('timeout', null);
}

/** `summary` is null until this device has requested it, and undefined while storage is read. */
export function useSummary(transcriptId: string) {
  const {api, queryClient} = useRuntime();
  const queryKey = ['transcripts', 'summary', transcriptId];
  const fetchSummary = () => pollSummary(api, transcriptId);
  const {data: summary} = useQuery({
    queryKey,
    // A stored summary is refreshed, because a language model's can replace the quoted one.
    queryFn: () => (queryClient.getQueryData(queryKey) ? fetchSummary() : null),
  });
  const request = useMutation({
    mutationFn: () =>
      queryClient.fetchQuery({queryKey, queryFn: fetchSummary, staleTime: 0}),
  });
  return {summary, request};
}
