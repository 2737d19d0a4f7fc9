import {StyleSheet, View} from 'react-native';
import {t} from 'i18next';
import {Card} from '@components/atoms/Card';
import {IconTile} from '@components/atoms/IconTile';
import {Text} from '@components/atoms/Text';

const BENEFITS = [
  {name: 'noAds', icon: 'advertisements-off'},
  {name: 'devices', icon: 'cellphone-link'},
  {name: 'cancel', icon: 'calendar-check'},
] as const;

export function Benefits() {
  return (
    <Card style={styles.card}>
      {BENEFITS.map(({name, icon}) => (
        <View key={name} accessible style={styles.row}>
          <IconTile icon={icon} />
          <View style={styles.texts}>
            <Text weight="semibold">{t(`premium.benefits.${name}.title`)}</Text>
            <Text variant="caption" color="textMuted">
              {t(`premium.benefits.${name}.body`)}
            </Text>
          </View>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: 16},
  row: {flexDirection: 'row', alignItems: 'center', gap: 12},
  texts: {flex: 1},
});
