import type {PropsWithChildren} from 'react';
import {Modal, Pressable, StyleSheet, View} from 'react-native';
import {t} from 'i18next';
import {createThemedStyles} from '@context/ThemeContext';

interface OverlayProps extends PropsWithChildren {
  isOpen: boolean;
  onClose(): void;
  position: 'center' | 'bottom';
}

/** A modal over a scrim. A tap on the scrim or Android's back button closes it. */
export function Overlay({isOpen, onClose, position, children}: OverlayProps) {
  const styles = useStyles();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      visible={isOpen}
      onRequestClose={onClose}>
      <View style={[styles.scrim, styles[position]]}>
        <Pressable
          role="button"
          aria-label={t('common.close')}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        {children}
      </View>
    </Modal>
  );
}

const useStyles = createThemedStyles(colors => ({
  scrim: {flex: 1, backgroundColor: colors.scrim},
  center: {justifyContent: 'center', alignItems: 'center'},
  bottom: {justifyContent: 'flex-end'},
}));
