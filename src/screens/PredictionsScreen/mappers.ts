import {t} from 'i18next';
import type {Prediction} from '@api/schema';
import type {ListSection} from '@components/templates/ListScreen';

function compareDates(first: Prediction, second: Prediction): number {
  return first.event.date.localeCompare(second.event.date);
}

/** Open votes with the next report first, then settled votes with the latest first. */
export function toPredictionSections(
  predictions: readonly Prediction[],
): ListSection<Prediction>[] {
  const sorted = [...predictions].sort(compareDates);
  const groups = [
    ['openSection', sorted.filter(({result}) => result === 'open')],
    [
      'settledSection',
      sorted.filter(({result}) => result !== 'open').reverse(),
    ],
  ] as const;
  return groups.map(([key, items]) => ({
    key,
    header: {
      title: t(`predictions.${key}`),
      detail: t('predictions.voteCount', {count: items.length}),
    },
    items,
  }));
}
