import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {t} from 'i18next';
import {Icon} from '@components/atoms/Icon';
import {LOGO_SIZE, LogoTile} from '@components/atoms/LogoTile';
import {Text} from '@components/atoms/Text';
import {Touchable} from '@components/atoms/Touchable';
import {useIsCramped} from '@hooks/useIsCramped';

const LOGO_GAP = 12;

interface CompanyRowProps {
  symbol: string;
  /** The second line: usually the company name. */
  subtitle: string;
  logoUrl?: string | null;
  isFavorite?: boolean;
  /** Completes the row's one sentence for screen readers. */
  spokenDetails: string;
  onPress(symbol: string): void;
  /** Right-aligned lines. They move under the name when the text is large. */
  trailing?: ReactNode;
  footer?: ReactNode;
  /** A separate control after the row, such as a bell. */
  accessory?: ReactNode;
}

export function CompanyRow({
  symbol,
  subtitle,
  logoUrl,
  isFavorite,
  spokenDetails,
  onPress,
  trailing,
  footer,
  accessory,
}: CompanyRowProps) {
  const isCramped = useIsCramped();
  const label = [
    symbol,
    subtitle,
    isFavorite && t('report.favorite'),
    spokenDetails,
  ];
  return (
    <View style={styles.container}>
      <Touchable
        aria-label={label.filter(Boolean).join(', ')}
        onPress={() => onPress(symbol)}
        style={styles.row}>
        <View style={styles.mainLine}>
          <LogoTile symbol={symbol} logoUrl={logoUrl} />
          <View style={styles.names}>
            <View style={styles.symbolLine}>
              <Text weight="bold">{symbol}</Text>
              {isFavorite && <Icon name="star" size={15} color="star" />}
            </View>
            <Text
              variant="caption"
              color="textMuted"
              numberOfLines={isCramped ? undefined : 1}>
              {subtitle}
            </Text>
          </View>
          {!isCramped && <View style={styles.trailing}>{trailing}</View>}
        </View>
        {isCramped && <View style={styles.stacked}>{trailing}</View>}
        {footer && <View style={!isCramped && styles.indented}>{footer}</View>}
      </Touchable>
      {accessory && <View style={styles.accessory}>{accessory}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {flexDirection: 'row', alignItems: 'center'},
  row: {flex: 1, paddingVertical: 13, gap: 6},
  mainLine: {flexDirection: 'row', alignItems: 'center'},
  names: {flex: 1, marginLeft: LOGO_GAP, marginRight: 8},
  symbolLine: {flexDirection: 'row', alignItems: 'center', gap: 4},
  trailing: {alignItems: 'flex-end', gap: 1},
  stacked: {alignItems: 'flex-start', gap: 2},
  indented: {marginLeft: LOGO_SIZE + LOGO_GAP},
  accessory: {marginRight: -10},
});
