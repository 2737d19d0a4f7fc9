import {useCallback} from 'react';
import {t} from 'i18next';
import type {ScreenerRow} from '@api/schema';
import {ChipGroup, type ChipOption} from '@components/molecules/ChipGroup';
import {EmptyState} from '@components/molecules/EmptyState';
import {TitleHeader} from '@components/molecules/TitleHeader';
import {ListScreen} from '@components/templates/ListScreen';
import {useServices} from '@context/RuntimeContext';
import {useOpenCompany} from '@hooks/useOpenCompany';
import {formatExchangeTime} from '@utils/dates';
import {QuoteRow} from './partials/QuoteRow';
import {SortHeader} from './partials/SortHeader';
import {PRESET_LIMITS, PRESETS, type Preset} from './presets';
import {useScreenerScreen} from './useScreenerScreen';

function getRowKey({symbol}: ScreenerRow): string {
  return symbol;
}

function buildPresetOption(value: Preset): ChipOption<Preset> {
  const label = t(`screener.preset.${value}`);
  if (value === 'all' || value === 'reportsThisWeek') {
    return {value, label};
  }
  const limit = PRESET_LIMITS[value];
  return {value, label, detail: t(`screener.presetDetail.${value}`, {limit})};
}

export function ScreenerScreen() {
  const {clock} = useServices();
  const screener = useScreenerScreen();
  const openCompany = useOpenCompany();
  const {query, preset, sort, updatedAt} = screener;
  const renderRow = useCallback(
    (row: ScreenerRow) => <QuoteRow row={row} onPress={openCompany} />,
    [openCompany],
  );
  const subtitle = updatedAt
    ? t('screener.updated', {
        time: formatExchangeTime(updatedAt, clock.getTime()),
      })
    : t('screener.subtitle');
  const emptyAction =
    preset === 'all'
      ? {label: t('screener.refresh'), onPress: () => query.refetch()}
      : {
          label: t('screener.showAll'),
          onPress: () => screener.setPreset('all'),
        };

  return (
    <ListScreen
      header={
        <TitleHeader title={t('common.tabs.Screener')} subtitle={subtitle} />
      }
      search={{
        placeholder: t('screener.search'),
        value: screener.search,
        onChange: screener.setSearch,
      }}
      filters={
        <ChipGroup
          label={t('screener.presetLabel')}
          options={PRESETS.map(buildPresetOption)}
          value={preset}
          onChange={screener.setPreset}
        />
      }
      tableHeader={<SortHeader sort={sort} onPress={screener.cycleSort} />}
      query={query}
      sections={screener.sections}
      resetKey={`${preset} ${sort?.column} ${sort?.direction}`}
      getItemKey={getRowKey}
      renderItem={renderRow}
      empty={
        <EmptyState
          icon="table-search"
          title={t(
            preset === 'all'
              ? 'screener.emptyTitle'
              : 'screener.emptyPresetTitle',
          )}
          body={t('screener.emptyBody')}
          actions={[emptyAction]}
        />
      }
    />
  );
}
