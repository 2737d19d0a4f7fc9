import type {PropsWithChildren} from 'react';
import {ScrollView, View} from 'react-native';
import {t} from 'i18next';
import {Button, type ButtonProps} from '@components/atoms/Button';
import type {IconName} from '@components/atoms/Icon';
import {IconTile} from '@components/atoms/IconTile';
import {Text} from '@components/atoms/Text';
import {NoticeStrip} from '@components/molecules/NoticeStrip';
import {CARD_RADIUS} from '@constants/theme';
import {createThemedStyles} from '@context/ThemeContext';
import {Overlay} from './Overlay';

interface ConfirmationDialogProps extends PropsWithChildren {
  isOpen: boolean;
  onClose(): void;
  icon: IconName;
  title: string;
  body: string;
  confirmButton: ButtonProps;
  /** Explains why the confirmed action failed. */
  errorText?: string;
}

export function ConfirmationDialog({
  isOpen,
  onClose,
  icon,
  title,
  body,
  confirmButton,
  errorText,
  children,
}: ConfirmationDialogProps) {
  const styles = useStyles();
  return (
    <Overlay isOpen={isOpen} onClose={onClose} position="center">
      <View role="alertdialog" style={styles.dialog}>
        <ScrollView contentContainerStyle={styles.content}>
          <IconTile icon={icon} />
          <Text role="heading" variant="heading">
            {title}
          </Text>
          <Text color="textMuted">{body}</Text>
          {children}
          {errorText && (
            <NoticeStrip
              tone="negative"
              icon="alert-circle"
              message={errorText}
            />
          )}
          <Button {...confirmButton} style={styles.confirmButton} />
          <Button
            variant="secondary"
            label={t('common.cancel')}
            onPress={onClose}
          />
        </ScrollView>
      </View>
    </Overlay>
  );
}

const useStyles = createThemedStyles(colors => ({
  dialog: {
    width: '86%',
    maxWidth: 380,
    maxHeight: '86%',
    borderRadius: CARD_RADIUS,
    backgroundColor: colors.surface,
  },
  content: {padding: 24, gap: 10},
  confirmButton: {marginTop: 8},
}));
