import {StyleSheet} from 'react-native';
import {Card} from '@components/atoms/Card';

export function AdSlot() {
  return <Card style={styles.slot} />;
}

const styles = StyleSheet.create({slot: {height: 100, marginBottom: 12}});
