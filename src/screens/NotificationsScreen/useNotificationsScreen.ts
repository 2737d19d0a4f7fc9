import {useMemo, useState} from 'react';
import {useCompaniesQuery} from '@api/queries/companies';
import {useServices} from '@context/RuntimeContext';
import {useTimeZone} from '@hooks/useTimeZone';
import {useAlerts} from '@src/alerts/useAlerts';
import {createSearch} from '@utils/search';
import {groupAlertRows, toAlertRow} from './mappers';

export function useNotificationsScreen() {
  const {clock} = useServices();
  const timeZone = useTimeZone();
  const {symbols, settings} = useAlerts();
  const query = useCompaniesQuery(symbols);
  const [search, setSearch] = useState('');
  const companies = query.data?.items;

  const searchRows = useMemo(() => {
    const input = {
      hasEveningReminder: settings.eveningReminder,
      timeZone,
      now: clock.getTime(),
    };
    const rows = (companies ?? []).map(company => toAlertRow(company, input));
    return createSearch(rows, ({company}) => [company.symbol, company.name]);
  }, [clock, companies, settings.eveningReminder, timeZone]);
  const sections = useMemo(
    () => groupAlertRows(searchRows(search)),
    [search, searchRows],
  );

  return {query, sections, search, setSearch, hasAlerts: symbols.length > 0};
}
