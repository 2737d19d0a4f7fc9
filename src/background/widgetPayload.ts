import {t} from 'i18next';
import type {CompanyOverview} from '@api/schema';
import type {WidgetItem, WidgetPayload} from '@services/WidgetPublisher';
import {buildCompanyUrl} from '@utils/links';
import {formatDollars} from '@utils/numbers';
import {formatSession, getCoveredReport} from '@utils/reports';

function listWidgetItems(company: CompanyOverview): WidgetItem[] {
  const {symbol, isCovered, nextDividend} = company;
  const nextReport = getCoveredReport(company);
  const url = buildCompanyUrl(symbol);
  const items: WidgetItem[] = [];
  if (nextReport) {
    const detail = t('alerts.widget.earnings', {
      session: formatSession(nextReport),
    });
    items.push({symbol, date: nextReport.date, detail, url});
  }
  if (isCovered && nextDividend) {
    const detail = t('alerts.widget.dividend', {
      amount: formatDollars(nextDividend.amount),
    });
    items.push({symbol, date: nextDividend.exDate, detail, url});
  }
  return items;
}

export function buildWidgetPayload(
  favorites: CompanyOverview[],
): WidgetPayload {
  const items = favorites.flatMap(listWidgetItems);
  return {
    items: items.sort(
      (first, second) => Date.parse(first.date) - Date.parse(second.date),
    ),
  };
}
