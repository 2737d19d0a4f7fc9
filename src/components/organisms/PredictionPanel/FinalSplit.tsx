import {t} from 'i18next';
import {useTallyQuery} from '@api/queries/votes';
import {Divider} from '@components/atoms/Divider';
import {Text} from '@components/atoms/Text';
import {VoteSplit} from './VoteSplit';

/** How the crowd and the user voted on a report that is out. It renders nothing without votes. */
export function FinalSplit({eventId}: {eventId: string}) {
  const {data: tally} = useTallyQuery(eventId);
  if (!tally?.isClosed || tally.beatPercent === null) {
    return null;
  }
  return (
    <>
      <Divider />
      <Text variant="label">
        {t('predictions.finalSplit')}
        {tally.choice &&
          ` · ${t('predictions.yourVote', {choice: t(`report.outcome.${tally.choice}`)})}`}
      </Text>
      <VoteSplit tally={tally} />
    </>
  );
}
