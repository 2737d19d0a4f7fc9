import {useState} from 'react';
import {t} from 'i18next';
import {SegmentedControl} from '@components/molecules/SegmentedControl';
import {TitleHeader} from '@components/molecules/TitleHeader';
import {Sheet} from '@components/organisms/Sheet';
import {formatDate} from '@utils/dates';
import type {CalendarState} from '../useCalendarScreen';
import {MonthPicker} from './MonthPicker';

const MODES = ['upcoming', 'past'] as const;

export function CalendarHeader({calendar}: {calendar: CalendarState}) {
  const {mode, upcoming, past} = calendar;
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const title = t('common.tabs.Calendar');

  if (calendar.search.trim() !== '') {
    return (
      <TitleHeader title={title} subtitle={t('calendar.searchSubtitle')} />
    );
  }
  const picker = {
    label: t('calendar.pickDate'),
    onPress: () => setIsPickerOpen(true),
  };
  return (
    <>
      <TitleHeader
        title={title}
        subtitle={
          mode === 'past'
            ? t(`calendar.window.${past.window}`)
            : formatDate(upcoming.date, 'monthYear')
        }
        picker={mode === 'past' ? undefined : picker}
        actions={
          <SegmentedControl
            label={t('calendar.mode.label')}
            options={MODES.map(value => ({
              value,
              label: t(`calendar.mode.${value}`),
            }))}
            value={mode}
            onChange={calendar.setMode}
          />
        }
      />
      <Sheet
        title={t('calendar.pickDate')}
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}>
        <MonthPicker
          weeks={upcoming.weeks}
          selectedDate={upcoming.date}
          onSelect={date => {
            calendar.setChosenDate(date);
            setIsPickerOpen(false);
          }}
        />
      </Sheet>
    </>
  );
}
