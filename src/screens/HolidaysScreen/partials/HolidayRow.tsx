import {View} from 'react-native';
import {Badge} from '@components/atoms/Badge';
import {Text} from '@components/atoms/Text';
import {DetailRow} from '@components/molecules/DetailRow';
import {createThemedStyles} from '@context/ThemeContext';
import {
  EXCHANGE_TIME_ZONE,
  formatDate,
  formatExchangeTime,
  getInstant,
} from '@utils/dates';
import {formatStatus, type HolidayDate} from '../mappers';

interface HolidayRowProps {
  holiday: HolidayDate;
  isPast: boolean;
}

function formatCloseTime({date, closeTime}: HolidayDate): string | null {
  if (closeTime === null) {
    return null;
  }
  const instant = getInstant(date, closeTime, EXCHANGE_TIME_ZONE);
  return formatExchangeTime(instant, instant);
}

export function HolidayRow({holiday, isPast}: HolidayRowProps) {
  const styles = useStyles();
  const {date, name, type, exchanges} = holiday;
  const status = formatStatus(holiday);
  const closeTime = formatCloseTime(holiday);
  const color = isPast ? 'textMuted' : 'primary';
  return (
    <DetailRow
      title={name}
      lines={[`${formatDate(date, 'weekday')} · ${exchanges.join(', ')}`]}
      spokenDetails={[formatDate(date, 'monthDayYear'), status, closeTime]
        .filter(Boolean)
        .join(', ')}
      leading={
        <View style={[styles.tile, !isPast && styles.upcomingTile]}>
          <Text variant="tab" color={color} isCompact>
            {formatDate(date, 'month')}
          </Text>
          <Text variant="heading" color={color} isCompact>
            {formatDate(date, 'dayOfMonth')}
          </Text>
        </View>
      }
      trailing={
        <>
          <Badge
            label={status}
            tone={type === 'closed' ? 'neutral' : 'warning'}
          />
          {closeTime && (
            <Text variant="caption" color="textMuted">
              {closeTime}
            </Text>
          )}
        </>
      }
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  tile: {width: 44, paddingTop: 5, borderRadius: 12, alignItems: 'center'},
  upcomingTile: {backgroundColor: colors.primaryTint},
}));
