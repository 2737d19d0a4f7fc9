import {useMutation} from '@tanstack/react-query';
import {t} from 'i18next';
import {getErrorText} from '@api/ApiError';
import {getBody} from '@api/client';
import {useRuntime} from '@context/RuntimeContext';
import {getNextReport, type Favorite} from './mappers';

/** Opens the share sheet with the report dates of `favorites` as an iCalendar file. */
export function useCalendarExport(favorites: Favorite[]) {
  const {api, services} = useRuntime();
  const symbols = favorites.map(({symbol}) => symbol).join(',');
  const mutation = useMutation({
    async mutationFn() {
      const text = await getBody(
        api.GET('/favorites/calendar.ics', {
          params: {query: {symbols}},
          parseAs: 'text',
        }),
      );
      await services.sharing.shareFile({
        name: 'quarterbell-earnings.ics',
        mimeType: 'text/calendar',
        text,
      });
    },
  });
  return {
    mutation,
    hasDates: favorites.some(
      favorite => !favorite.company || getNextReport(favorite),
    ),
    errorText:
      mutation.error &&
      t('favorites.exportFailed', {reason: getErrorText(mutation.error)}),
  };
}
