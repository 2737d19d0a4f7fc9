import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useNavigation} from '@react-navigation/native';
import {t} from 'i18next';
import {usePredictionRecordQuery} from '@api/queries/votes';
import type {PredictionRecord} from '@api/schema';
import {Button} from '@components/atoms/Button';
import {Card} from '@components/atoms/Card';
import {HeroFigure} from '@components/atoms/HeroFigure';
import {Icon} from '@components/atoms/Icon';
import {Skeleton} from '@components/atoms/Skeleton';
import {Text} from '@components/atoms/Text';
import {Touchable} from '@components/atoms/Touchable';
import {StatRow} from '@components/molecules/StatRow';
import {useUser} from '@hooks/useUser';
import {formatPercent, MISSING_VALUE} from '@utils/numbers';

function Message({title, body}: {title: string; body: string}) {
  return (
    <View style={styles.message}>
      <Text variant="heading" color="onHero">
        {title}
      </Text>
      <Text variant="caption" color="onHeroMuted">
        {body}
      </Text>
    </View>
  );
}

function RecordFigures({record}: {record: PredictionRecord}) {
  const {accuracyPercent, crowdAccuracyPercent, streak, openCount} = record;
  const stats = [
    {
      label: t('predictions.crowd'),
      value:
        crowdAccuracyPercent === null
          ? MISSING_VALUE
          : formatPercent(crowdAccuracyPercent, 0),
    },
    {
      label: t('predictions.streak'),
      value:
        streak > 0 ? t('predictions.inARow', {count: streak}) : MISSING_VALUE,
    },
    {label: t('predictions.stillOpen'), value: String(openCount)},
  ];
  return (
    <>
      {accuracyPercent === null ? (
        <Message
          title={t('predictions.unscoredTitle')}
          body={t('predictions.unscoredBody')}
        />
      ) : (
        <View style={styles.figureLine}>
          <HeroFigure value={formatPercent(accuracyPercent, 0)} />
          <Text variant="caption" color="onHeroMuted">
            {t('predictions.right', {
              correctCount: record.correctCount,
              scoredCount: record.scoredCount,
            })}
          </Text>
        </View>
      )}
      <StatRow stats={stats} isOnHero />
    </>
  );
}

/** The content of a hero card that shows the record of `userId`. */
export function RecordSummary({userId}: {userId: string}) {
  const {data, isPending} = usePredictionRecordQuery(userId);
  if (isPending) {
    return (
      <View accessible role="progressbar" aria-label={t('common.loading')}>
        <Skeleton height={86} color="onHeroTint" />
      </View>
    );
  }
  return data ? (
    <RecordFigures record={data} />
  ) : (
    <Text color="onHeroMuted">{t('predictions.recordFailed')}</Text>
  );
}

function Overline({trailing}: {trailing?: ReactNode}) {
  return (
    <View style={styles.overline}>
      <Text variant="overline" color="accent" isCompact>
        {t('predictions.title')}
      </Text>
      {trailing}
    </View>
  );
}

/** Opens the user's votes, or invites a guest to sign in. */
export function PredictionRecordCard() {
  const navigation = useNavigation();
  const user = useUser();
  if (user === null) {
    return (
      <Card variant="hero">
        <Overline />
        <Message
          title={t('predictions.inviteTitle')}
          body={t('predictions.inviteBody')}
        />
        <Button
          label={t('predictions.inviteAction')}
          onPress={() => navigation.navigate('SignIn')}
        />
      </Card>
    );
  }
  return (
    <Touchable
      accessibilityHint={t('predictions.openHint')}
      onPress={() => navigation.navigate('Predictions')}>
      <Card variant="hero" style={styles.card}>
        <Overline
          trailing={<Icon name="chevron-right" size={20} color="onHeroMuted" />}
        />
        <RecordSummary userId={user.id} />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {gap: 6},
  overline: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  message: {gap: 2, marginBottom: 4},
  figureLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 8,
  },
});
