import {t} from 'i18next';
import type {RatingAction, RatingItem} from '@api/schema';
import {Badge} from '@components/atoms/Badge';
import {Text} from '@components/atoms/Text';
import type {Tone} from '@components/atoms/tones';
import {useIsCramped} from '@hooks/useIsCramped';

/** Longer pairs of grades take two lines, which leaves room for the firm's name. */
const MAX_ONE_LINE_LENGTH = 12;

const ACTION_TONES: Record<RatingAction, Tone> = {
  up: 'positive',
  down: 'negative',
  init: 'warning',
  main: 'neutral',
  reit: 'neutral',
};

/** The previous grade, unless it is missing or unchanged. */
function getChangedGrade({fromGrade, toGrade}: RatingItem): string | null {
  return fromGrade === toGrade ? null : fromGrade;
}

/** "Upgrade, from Hold to Buy", for a screen reader. */
export function describeGradeChange(rating: RatingItem): string {
  const fromGrade = getChangedGrade(rating);
  const {toGrade} = rating;
  const grades = fromGrade
    ? t('ratings.spokenChange', {fromGrade, toGrade})
    : toGrade;
  return `${t(`ratings.action.${rating.action}`)}, ${grades}`;
}

/** A rating's action badge and its grades, for the end of a row. */
export function GradeChange({rating}: {rating: RatingItem}) {
  const isCramped = useIsCramped();
  const fromGrade = getChangedGrade(rating);
  const isLong = `${fromGrade}${rating.toGrade}`.length > MAX_ONE_LINE_LENGTH;
  const separator = isLong && !isCramped ? '\n' : ' ';
  return (
    <>
      <Badge
        label={t(`ratings.action.${rating.action}`)}
        tone={ACTION_TONES[rating.action]}
      />
      <Text
        variant="caption"
        color="textMuted"
        align={isCramped ? undefined : 'right'}>
        {fromGrade ? `${fromGrade} →${separator}` : null}
        <Text weight="bold" color="text">
          {rating.toGrade}
        </Text>
      </Text>
    </>
  );
}
