import {useCallback, useMemo, useState} from 'react';
import {StyleSheet} from 'react-native';
import {t} from 'i18next';
import {useHolidays} from '@api/queries/holidays';
import {Card} from '@components/atoms/Card';
import {HeroFigure} from '@components/atoms/HeroFigure';
import {Text} from '@components/atoms/Text';
import {BackHeader} from '@components/molecules/BackHeader';
import {ChipGroup} from '@components/molecules/ChipGroup';
import {ListScreen} from '@components/templates/ListScreen';
import {useLocalSearch} from '@hooks/useLocalSearch';
import {useToday} from '@hooks/useToday';
import {formatCountdown, formatDate} from '@utils/dates';
import {findNextClosure} from '@utils/holidays';
import {
  getSearchFields,
  getYear,
  groupHolidaysByYear,
  mergeExchanges,
  type HolidayDate,
} from './mappers';
import {HolidayRow} from './partials/HolidayRow';

function getHolidayKey({key}: HolidayDate): string {
  return key;
}

export function HolidaysScreen() {
  const today = useToday();
  const holidays = useHolidays();
  const [year, setYear] = useState('all');
  const dates = useMemo(() => mergeExchanges(holidays), [holidays]);
  const {search, setSearch, matches} = useLocalSearch(dates, getSearchFields);
  const sections = useMemo(
    () =>
      groupHolidaysByYear(matches, today).filter(
        ({key}) => year === 'all' || key === year,
      ),
    [matches, today, year],
  );
  const years = [...new Set(dates.map(getYear))];
  const nextClosure = findNextClosure(dates, today);
  const renderHoliday = useCallback(
    (holiday: HolidayDate) => (
      <HolidayRow holiday={holiday} isPast={holiday.date < today} />
    ),
    [today],
  );

  return (
    <ListScreen
      header={
        <BackHeader
          title={t('holidays.title')}
          subtitle={t('holidays.subtitle')}
        />
      }
      hero={
        nextClosure &&
        search === '' && (
          <Card accessible variant="hero" style={styles.hero}>
            <Text variant="overline" color="accent">
              {t('holidays.nextClosure', {
                countdown: formatCountdown(nextClosure.date, today),
              })}
            </Text>
            <HeroFigure
              value={formatDate(nextClosure.date, 'weekdayMonthDay')}
            />
            <Text color="onHeroMuted">{nextClosure.name}</Text>
          </Card>
        )
      }
      search={{
        placeholder: t('holidays.search'),
        value: search,
        onChange: setSearch,
      }}
      filters={
        <ChipGroup
          label={t('holidays.yearLabel')}
          options={[
            {value: 'all', label: t('holidays.allYears')},
            ...years.map(value => ({value, label: value})),
          ]}
          value={year}
          onChange={setYear}
        />
      }
      sections={sections}
      resetKey={year}
      getItemKey={getHolidayKey}
      renderItem={renderHoliday}
      isAdFree
    />
  );
}

const styles = StyleSheet.create({hero: {gap: 2}});
