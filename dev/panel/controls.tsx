import {useEffect, useState, type PropsWithChildren} from 'react';
import {Pressable, StyleSheet, Text, View} from 'react-native';

const POLL_INTERVAL_MS = 1000;

/** Calls the stable function `load` every second. A failure keeps the previous list. */
export function usePolledList<Item>(load: () => Promise<Item[]>): Item[] {
  const [items, setItems] = useState<Item[]>([]);
  useEffect(() => {
    const interval = setInterval(
      () => load().then(setItems, () => {}),
      POLL_INTERVAL_MS,
    );
    return () => clearInterval(interval);
  }, [load]);
  return items;
}

export function PanelSection({
  title,
  children,
}: PropsWithChildren<{title: string}>) {
  return (
    <View style={styles.section}>
      <Text style={styles.title}>{title}</Text>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

export function PanelLines({
  lines,
  emptyText,
}: {
  lines: string[];
  emptyText: string;
}) {
  return (
    <Text selectable style={styles.lines}>
      {lines.join('\n') || emptyText}
    </Text>
  );
}

interface PanelButtonProps {
  label: string;
  onPress(): void;
  isSelected?: boolean;
}

export function PanelButton({label, onPress, isSelected}: PanelButtonProps) {
  return (
    <Pressable
      role="button"
      onPress={onPress}
      style={[styles.button, isSelected && styles.selectedButton]}>
      <Text style={isSelected ? styles.selectedLabel : styles.label}>
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  section: {gap: 6},
  title: {fontWeight: 'bold', color: '#23233A'},
  content: {flexDirection: 'row', flexWrap: 'wrap', gap: 6},
  lines: {width: '100%', fontSize: 13, lineHeight: 19, color: '#62627A'},
  button: {
    paddingHorizontal: 10,
    paddingVertical: 8,
    borderRadius: 8,
    backgroundColor: '#ECECF2',
  },
  selectedButton: {backgroundColor: '#010062'},
  label: {color: '#23233A'},
  selectedLabel: {color: '#FFFFFF'},
});
