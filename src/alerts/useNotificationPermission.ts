import {useQuery} from '@tanstack/react-query';
import {TRANSIENT_QUERY} from '@api/queryClient';
import {useRuntime} from '@context/RuntimeContext';

const QUERY_KEY = ['notificationPermission'];

/** `permission` is read again on each return to the app, which follows a visit to Settings. */
export function useNotificationPermission() {
  const {queryClient, services} = useRuntime();
  const {data: permission} = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => services.notifier.getPermission(),
    networkMode: 'always',
    refetchOnWindowFocus: 'always',
    meta: TRANSIENT_QUERY,
  });

  async function requestPermission() {
    if ((await services.notifier.getPermission()) === 'undetermined') {
      await services.notifier.requestPermission();
    }
    const result = await services.notifier.getPermission();
    queryClient.setQueryData(QUERY_KEY, result);
    return result;
  }

  return {permission, requestPermission};
}
