import {useEffect, useState} from 'react';
import {Button, DevSettings, Modal, StyleSheet} from 'react-native';
import {SafeAreaProvider, SafeAreaView} from 'react-native-safe-area-context';
import type {DevTools} from '../devTools';
import {DevPanel} from '../panel/DevPanel';

/** Opens from the "Dev panel" item that it adds to React Native's Dev Menu. */
export function DevPanelModal({tools}: {tools: DevTools}) {
  const [isVisible, setIsVisible] = useState(false);
  const close = () => setIsVisible(false);

  useEffect(() => {
    DevSettings.addMenuItem('Dev panel', () => setIsVisible(true));
  }, []);

  return (
    <Modal visible={isVisible} animationType="slide" onRequestClose={close}>
      <SafeAreaProvider>
        <SafeAreaView style={styles.modal}>
          <DevPanel tools={tools} />
          <Button title="Close" onPress={close} />
        </SafeAreaView>
      </SafeAreaProvider>
    </Modal>
  );
}

const styles = StyleSheet.create({
  modal: {flex: 1, backgroundColor: '#FFFFFF'},
});
