import {useQuery} from '@tanstack/react-query';
import {useRuntime} from '@context/RuntimeContext';
import bundledTerms from '@data/glossary.json';
import {getBody} from '../client';
import type {GlossaryTerm} from '../schema';

/** The server's terms once they have loaded, and the bundled ones until then. */
export function useGlossaryTerms(): GlossaryTerm[] {
  const {api} = useRuntime();
  const {data} = useQuery({
    queryKey: ['glossary'],
    queryFn: () => getBody(api.GET('/glossary')),
    staleTime: 24 * 60 * 60 * 1000,
  });
  return data?.items ?? bundledTerms;
}
