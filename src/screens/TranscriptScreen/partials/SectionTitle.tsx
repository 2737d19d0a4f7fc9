import {StyleSheet, View} from 'react-native';
import {t} from 'i18next';
import type {CallSection} from '@api/schema';
import {Button} from '@components/atoms/Button';
import {Text} from '@components/atoms/Text';
import {TOUCH_TARGET} from '@constants/theme';

interface SectionTitleProps {
  section: CallSection;
  onJump?(): void;
}

export function SectionTitle({section, onJump}: SectionTitleProps) {
  return (
    <View style={styles.line}>
      <Text role="heading" weight="bold">
        {t(`transcript.section.${section}`)}
      </Text>
      {onJump && (
        <Button
          variant="link"
          label={t('transcript.jumpToQuestions')}
          onPress={onJump}
          style={styles.jump}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 4,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  jump: {paddingHorizontal: 0},
});
