import {StyleSheet, View} from 'react-native';
import {t} from 'i18next';
import {useTallyQuery} from '@api/queries/votes';
import type {CalendarItem} from '@api/schema';
import {Card} from '@components/atoms/Card';
import {LogoTile} from '@components/atoms/LogoTile';
import {Text} from '@components/atoms/Text';
import {Touchable} from '@components/atoms/Touchable';
import {StatRow} from '@components/molecules/StatRow';
import {useOpenCompany} from '@hooks/useOpenCompany';
import {useToday} from '@hooks/useToday';
import {formatCountdown} from '@utils/dates';
import {
  formatCompactDollars,
  formatDollars,
  MISSING_VALUE,
} from '@utils/numbers';
import {formatReportTime} from '@utils/reports';

function useVoteText(eventId: string): string {
  const {data: tally} = useTallyQuery(eventId);
  if (tally?.choice) {
    return t(`report.outcome.${tally.choice}`);
  }
  return tally?.isClosed === false ? t('favorites.notVoted') : MISSING_VALUE;
}

export function UpNextCard({report}: {report: CalendarItem}) {
  const openCompany = useOpenCompany();
  const overline = t('favorites.upNext', {
    countdown: formatCountdown(report.date, useToday()),
  });
  const time = formatReportTime(report);
  const stats = [
    {label: t('report.epsEstimate'), value: formatDollars(report.epsEstimate)},
    {
      label: t('report.revenueEstimate'),
      value: formatCompactDollars(report.revenueEstimate),
    },
    {label: t('favorites.yourVote'), value: useVoteText(report.id)},
  ];
  const spokenStats = stats.map(({label, value}) => `${label} ${value}`);
  return (
    <Touchable
      aria-label={[overline, report.name, time, ...spokenStats].join(', ')}
      onPress={() => openCompany(report.symbol)}>
      <Card variant="hero">
        <Text variant="overline" color="accent" isCompact>
          {overline}
        </Text>
        <View style={styles.company}>
          <LogoTile symbol={report.symbol} logoUrl={report.logoUrl} />
          <View style={styles.names}>
            <Text variant="heading" color="onHero">
              {report.name}
            </Text>
            <Text variant="caption" color="onHeroMuted">
              {time}
            </Text>
          </View>
        </View>
        <StatRow stats={stats} isOnHero />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  company: {flexDirection: 'row', alignItems: 'center', gap: 12},
  names: {flex: 1},
});
