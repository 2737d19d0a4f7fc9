import {t} from 'i18next';
import type {CompanyOverview} from '@api/schema';
import type {WidgetItem, WidgetPayload} from '@services/WidgetPublisher';
import {buildCompanyUrl} from '@utils/links';
import {formatDollars} from '@utils/numbers';
import {formatSession} from '@utils/reports';

function listWidgetItems({
  symbol,
  isCovered,
  nextReport,
  nextDividend,
}: CompanyOverview): WidgetItem[] {
  const url = buildCompanyUrl(symbol);
  const items: WidgetItem[] = [];
  if (isCovered && nextReport) {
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
