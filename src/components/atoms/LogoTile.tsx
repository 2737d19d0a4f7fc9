import {useState} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import {LOGO_COLORS} from '@constants/theme';
import {Text} from './Text';

export const LOGO_SIZE = 42;

function getLogoColor(symbol: string): string | undefined {
  const hash = [...symbol].reduce(
    (total, character) => (total * 31 + character.charCodeAt(0)) % 101,
    0,
  );
  return LOGO_COLORS[hash % LOGO_COLORS.length];
}

interface LogoTileProps {
  symbol: string;
  logoUrl?: string | null;
}

/** Shows two letters until the logo has loaded, and keeps them if it fails. */
export function LogoTile({symbol, logoUrl}: LogoTileProps) {
  // Lists recycle this component, so the state names the URL that it applies to.
  const [loadedUrl, setLoadedUrl] = useState<string>();
  return (
    <View
      aria-hidden
      style={[styles.tile, {backgroundColor: getLogoColor(symbol)}]}>
      <Text variant="label" weight="bold" color="onHero" isCompact>
        {symbol.slice(0, 2)}
      </Text>
      {logoUrl ? (
        <Image
          key={logoUrl}
          source={{uri: logoUrl}}
          resizeMode="contain"
          onLoad={() => setLoadedUrl(logoUrl)}
          style={[styles.logo, loadedUrl === logoUrl && styles.loadedLogo]}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: LOGO_SIZE,
    height: LOGO_SIZE,
    borderRadius: 12,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  logo: {position: 'absolute', width: LOGO_SIZE, height: LOGO_SIZE},
  loadedLogo: {backgroundColor: 'white'},
});
