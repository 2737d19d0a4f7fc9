import type {CalendarItem} from '@api/schema';
import {groupBy} from '@utils/groupBy';
import {buildPage} from './factories';
import type {FakeApi, RecordedRequest} from './fakes/FakeApi';
import {TestDevice} from './TestDevice';

/** Serves `reports` and their day counts, filtered by the requested dates. */
export function serveCalendar(api: FakeApi, reports: CalendarItem[]): void {
  function listReports({query}: RecordedRequest) {
    return reports.filter(({date}) => date >= query.from && date <= query.to);
  }
  api.on('GET /calendar', request => buildPage(listReports(request)));
  api.on('GET /calendar/days', request => {
    const groups = groupBy(listReports(request), ({date}) => date);
    return buildPage(
      [...groups].map(([date, items]) => ({date, count: items.length})),
    );
  });
}

export async function launchWithReports(reports) {
  const device = new TestDevice();
  serveCalendar(device.api, reports);
  await device.launch();
  return device;
}
