import {StyleSheet, View} from 'react-native';
import {t} from 'i18next';
import {Text} from '@components/atoms/Text';
import {BackHeader} from '@components/molecules/BackHeader';
import {ScrollScreen} from '@components/templates/ScrollScreen';
import type {StackScreenProps} from '@navigation/routes';
import {CodeStep} from './partials/CodeStep';
import {EmailStep} from './partials/EmailStep';
import {useSignInScreen} from './useSignInScreen';

export function SignInScreen({route}: StackScreenProps<'SignIn'>) {
  const signIn = useSignInScreen();
  const {delivery} = signIn;
  const reason = route.params?.reason;
  return (
    <ScrollScreen header={<BackHeader />}>
      <View style={styles.introduction}>
        <Text role="heading" variant="title" isCompact>
          {t(delivery ? 'signIn.codeTitle' : 'signIn.title')}
        </Text>
        <Text color="textMuted">
          {delivery
            ? t('signIn.codeIntro', {email: delivery.email})
            : t('signIn.intro')}
        </Text>
        {reason && <Text weight="semibold">{reason}</Text>}
      </View>
      {delivery ? (
        <CodeStep signIn={signIn} {...delivery} />
      ) : (
        <EmailStep signIn={signIn} />
      )}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  introduction: {gap: 6, paddingHorizontal: 4, marginBottom: 4},
});
