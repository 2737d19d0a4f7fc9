import {
  getFollowedCompaniesOptions,
  getFollowing,
} from '@api/queries/followedCompanies';
import type {CompanyOverview} from '@api/schema';
import {getCoveredReport} from '@utils/reports';
import {reconcileAlerts} from '../alerts/reconcileAlerts';
import type {AppRuntime} from '../runtime';
import {buildWidgetPayload} from './widgetPayload';

/** Null when companies are followed but none has loaded, so the device keeps what it shows. */
function selectCompanies(
  companies: CompanyOverview[] | undefined,
  symbols: string[],
): CompanyOverview[] | null {
  if (symbols.length === 0) {
    return [];
  }
  return companies?.filter(({symbol}) => symbols.includes(symbol)) ?? null;
}

async function updateAlerts(
  runtime: AppRuntime,
  companies: CompanyOverview[] | undefined,
): Promise<void> {
  const {clock, notifier} = runtime.services;
  const {alertedSymbols, alertSettings} = getFollowing(runtime);
  const alertedCompanies = selectCompanies(companies, alertedSymbols);
  if (alertedCompanies) {
    await reconcileAlerts(notifier, {
      reports: alertedCompanies.flatMap(
        company => getCoveredReport(company) ?? [],
      ),
      hasEveningReminder: alertSettings.eveningReminder,
      timeZone: clock.getTimeZone(),
      now: clock.getTime(),
    });
  }
}

async function updateWidget(
  runtime: AppRuntime,
  companies: CompanyOverview[] | undefined,
): Promise<void> {
  const favorites = selectCompanies(
    companies,
    getFollowing(runtime).favoriteSymbols,
  );
  if (favorites) {
    await runtime.services.widget.publish(buildWidgetPayload(favorites));
  }
}

/** Makes the pending notifications and the widget match what the app currently knows. */
export function reconcileDevice(runtime: AppRuntime): Promise<void> {
  const {reportError} = runtime.services.crashReporter;
  return runtime.runDeviceUpdate(async () => {
    const {queryKey} = getFollowedCompaniesOptions(runtime);
    const companies = runtime.queryClient.getQueryData(queryKey)?.items;
    await updateAlerts(runtime, companies).catch(reportError);
    await updateWidget(runtime, companies).catch(reportError);
  });
}
