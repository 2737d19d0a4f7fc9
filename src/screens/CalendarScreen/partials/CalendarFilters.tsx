import {t} from 'i18next';
import {ChipGroup, type ChipOption} from '@components/molecules/ChipGroup';
import type {FilterChoice} from '../mappers';
import type {CalendarState} from '../useCalendarScreen';

const CAP_CLASSES = ['mega', 'large', 'mid', 'small'] as const;

export function CalendarFilters({calendar}: {calendar: CalendarState}) {
  const options: ChipOption<FilterChoice>[] = [
    {value: 'all', label: t('calendar.filter.all')},
    {value: 'favorites', label: t('calendar.filter.favorites'), icon: 'star'},
    ...CAP_CLASSES.map(value => ({
      value,
      label: t(`calendar.filter.${value}`),
      detail: t(`calendar.capRange.${value}`),
    })),
  ];
  return (
    <ChipGroup
      label={t('calendar.filter.label')}
      options={options.filter(
        ({value}) => value !== 'favorites' || calendar.hasFavorites,
      )}
      value={calendar.choice}
      onChange={calendar.setChoice}
    />
  );
}
