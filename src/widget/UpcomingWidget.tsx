/** The library calls these components as plain functions, so they cannot use hooks or fragments. */
import {PixelRatio} from 'react-native';
import {
  FlexWidget,
  SvgWidget,
  TextWidget,
  type ColorProp,
} from 'react-native-android-widget';
import {t} from 'i18next';
import {
  CARD_RADIUS,
  FONTS,
  GUTTER,
  type ColorName,
  type Theme,
} from '@constants/theme';
import type {WidgetItem} from '@services/WidgetPublisher';
import {countDaysBetween, formatCountdown, formatDate} from '@utils/dates';
import {LINK_PREFIX} from '@utils/links';

const FAVORITES_URL = `${LINK_PREFIX}favorites`;
const MAX_ROW_COUNT = 5;
const BELL_PATH =
  'M12 2a2 2 0 0 0-2 2v.3A7 7 0 0 0 5 11v5l-2 2v1h18v-1l-2-2v-5a7 7 0 0 0-5-6.7V4a2 2 0 0 0-2-2ZM9.5 20a2.5 2.5 0 0 0 5 0Z';

// Sizes in dp. Those that hold text are multiplied by the font scale.
const HEADER_HEIGHT = 36;
const BOTTOM_PADDING = 6;
const MIN_ROW_HEIGHT = 32;
const MAX_ROW_HEIGHT = 48;
const SYMBOL_WIDTH = 58;
const MIN_WIDTH_FOR_DETAIL = 260;

type Colors = Record<ColorName, ColorProp>;

interface UpcomingWidgetProps {
  items: WidgetItem[];
  today: string;
  width: number;
  height: number;
  theme: Theme;
}

export function UpcomingWidget({
  items,
  today,
  width,
  height,
  theme,
}: UpcomingWidgetProps) {
  const colors = theme.colors as Colors;
  const styles = createStyles(colors);
  const fontScale = PixelRatio.getFontScale();
  const listHeight = height - HEADER_HEIGHT - BOTTOM_PADDING;
  const fittingRowCount = Math.floor(listHeight / (MIN_ROW_HEIGHT * fontScale));
  const rowCount = Math.max(1, Math.min(MAX_ROW_COUNT, fittingRowCount));
  const rowHeight = Math.min(MAX_ROW_HEIGHT * fontScale, listHeight / rowCount);
  const hasDetail = width >= MIN_WIDTH_FOR_DETAIL * fontScale;
  const rows = items.filter(item => item.date >= today).slice(0, rowCount);

  function renderRow({symbol, date, detail, url}: WidgetItem) {
    const dateLabel =
      countDaysBetween(today, date) <= 1
        ? formatCountdown(date, today)
        : formatDate(date, 'monthDay');
    return (
      <FlexWidget
        key={`${symbol} ${date} ${detail}`}
        clickAction="OPEN_URI"
        clickActionData={{uri: url}}
        accessibilityLabel={`${symbol}, ${detail}, ${dateLabel}`}
        style={{...styles.row, height: rowHeight}}>
        <TextWidget
          text={symbol}
          maxLines={1}
          style={{...styles.symbol, width: SYMBOL_WIDTH * fontScale}}
        />
        <FlexWidget style={styles.fill}>
          {hasDetail && (
            <TextWidget
              text={detail}
              maxLines={1}
              truncate="END"
              style={styles.detail}
            />
          )}
        </FlexWidget>
        <TextWidget text={dateLabel} maxLines={1} style={styles.date} />
      </FlexWidget>
    );
  }

  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{uri: FAVORITES_URL}}
      accessibilityLabel={t(rows.length > 0 ? 'widget.title' : 'widget.empty')}
      style={styles.card}>
      <FlexWidget style={styles.header}>
        <FlexWidget style={styles.fill}>
          <TextWidget
            text={t('widget.title').toUpperCase()}
            maxLines={1}
            style={styles.title}
          />
        </FlexWidget>
        <SvgWidget
          svg={`<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 24 24"><path fill="${colors.accent}" d="${BELL_PATH}"/></svg>`}
          style={styles.bell}
        />
      </FlexWidget>
      {rows.length > 0 ? (
        rows.map(renderRow)
      ) : (
        <FlexWidget style={styles.empty}>
          <TextWidget text={t('widget.empty')} style={styles.emptyText} />
        </FlexWidget>
      )}
    </FlexWidget>
  );
}

function createStyles(colors: Colors) {
  const line = {
    width: 'match_parent',
    flexDirection: 'row',
    alignItems: 'center',
  } as const;
  const muted = {fontFamily: FONTS.regular, color: colors.onHeroMuted};
  const strong = {fontFamily: FONTS.bold, color: colors.onHero};
  return {
    card: {
      width: 'match_parent',
      height: 'match_parent',
      paddingHorizontal: GUTTER,
      paddingBottom: BOTTOM_PADDING,
      borderRadius: CARD_RADIUS,
      backgroundColor: colors.hero,
    },
    header: {...line, height: HEADER_HEIGHT, paddingTop: 4},
    title: {
      fontFamily: FONTS.semibold,
      fontSize: 11,
      letterSpacing: 0.6,
      color: colors.accent,
    },
    bell: {width: 16, height: 16},
    row: {...line, borderTopWidth: 1, borderTopColor: colors.onHeroTint},
    fill: {flex: 1, width: 0},
    symbol: {...strong, fontSize: 14},
    detail: {...muted, fontSize: 12},
    date: {...strong, fontSize: 13},
    empty: {...line, flex: 1, justifyContent: 'center'},
    emptyText: {...muted, fontSize: 13, textAlign: 'center'},
  } as const;
}
