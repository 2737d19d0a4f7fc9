import {queryOptions} from '@tanstack/react-query';
import {TRANSIENT_QUERY} from '@api/queryClient';
import type {Ads} from '@services/Ads';

/** The consent flow runs once per launch, and again only after a failure. */
export function getAdConsentOptions(ads: Ads) {
  return queryOptions({
    queryKey: ['adConsent'],
    queryFn: () => ads.initialize(),
    staleTime: Infinity,
    gcTime: Infinity,
    retryOnMount: false,
    meta: TRANSIENT_QUERY,
  });
}
