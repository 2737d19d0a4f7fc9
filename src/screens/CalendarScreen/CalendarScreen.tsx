import {useCallback} from 'react';
import {t} from 'i18next';
import type {CalendarItem, CompanyOverview} from '@api/schema';
import {NextReportRow} from '@components/organisms/NextReportRow';
import {ReportRow} from '@components/organisms/ReportRow/ReportRow';
import {
  ListScreen,
  type ListScreenProps,
} from '@components/templates/ListScreen';
import {useFavoriteSymbols} from '@hooks/useFavoriteSymbols';
import {useOpenCompany} from '@hooks/useOpenCompany';
import {BeatRateCard} from './partials/BeatRateCard';
import {CalendarFilters} from './partials/CalendarFilters';
import {CalendarHeader} from './partials/CalendarHeader';
import {NextDayLink} from './partials/NextDayLink';
import {NoReports} from './partials/NoReports';
import {WeekCard} from './partials/WeekCard';
import {useCalendarScreen, type CalendarState} from './useCalendarScreen';

type Row = CalendarItem | CompanyOverview;
type ListContent = Pick<ListScreenProps<Row>, 'sections'> &
  Partial<ListScreenProps<Row>>;

function getRowKey(row: Row): string {
  return 'id' in row ? row.id : row.symbol;
}

function getSearchContent({companySearch}: CalendarState): ListContent {
  const {query, companies, isLimitedToDevice} = companySearch;
  const header = {
    title: t(
      isLimitedToDevice ? 'calendar.savedResults' : 'calendar.searchResults',
    ),
    detail: t('calendar.searchResultsDetail'),
  };
  return {
    query,
    sections: [{key: 'search', header, items: companies}],
    filters: null,
  };
}

function getUpcomingContent({
  upcoming,
  choice,
  setChosenDate,
}: CalendarState): ListContent {
  const hasRows = upcoming.sections.some(({items}) => items.length > 0);
  return {
    query: upcoming.query,
    sections: upcoming.sections,
    footer: hasRows && upcoming.nextReportDay && (
      <NextDayLink day={upcoming.nextReportDay} onSelect={setChosenDate} />
    ),
    resetKey: `${upcoming.date} ${choice}`,
    hero: (
      <WeekCard
        weeks={upcoming.weeks}
        today={upcoming.today}
        selectedDate={upcoming.date}
        holiday={upcoming.holiday}
        onSelect={setChosenDate}
      />
    ),
  };
}

function getPastContent({past, choice}: CalendarState): ListContent {
  return {
    query: past.query,
    pagination: past.query,
    sections: past.sections,
    resetKey: `${past.window} ${choice}`,
    onRefresh: () =>
      Promise.all([past.query.refetch(), past.beatRateQuery.refetch()]),
    hero: (
      <BeatRateCard
        query={past.beatRateQuery}
        window={past.window}
        onWindowChange={past.setWindow}
      />
    ),
  };
}

/** One list shows all three views, so the search field keeps its focus when they switch. */
function getListContent(calendar: CalendarState): ListContent {
  if (calendar.search.trim() !== '') {
    return getSearchContent(calendar);
  }
  return calendar.mode === 'past'
    ? getPastContent(calendar)
    : getUpcomingContent(calendar);
}

export function CalendarScreen() {
  const calendar = useCalendarScreen();
  const favorites = useFavoriteSymbols();
  const openCompany = useOpenCompany();
  const {today} = calendar.upcoming;

  const renderRow = useCallback(
    (row: Row) => {
      const rowProps = {
        isFavorite: favorites.has(row.symbol),
        onPress: openCompany,
      };
      return 'id' in row ? (
        <ReportRow report={row} today={today} {...rowProps} />
      ) : (
        <NextReportRow company={row} {...rowProps} />
      );
    },
    [favorites, openCompany, today],
  );

  return (
    <ListScreen
      header={<CalendarHeader calendar={calendar} />}
      search={{
        placeholder: t('calendar.search'),
        value: calendar.search,
        onChange: calendar.setSearch,
      }}
      filters={<CalendarFilters calendar={calendar} />}
      empty={<NoReports calendar={calendar} />}
      getItemKey={getRowKey}
      renderItem={renderRow}
      {...getListContent(calendar)}
    />
  );
}
