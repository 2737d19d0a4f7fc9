import {StyleSheet, View} from 'react-native';
import {t} from 'i18next';
import {Button} from '@components/atoms/Button';
import {Card} from '@components/atoms/Card';
import {Icon} from '@components/atoms/Icon';
import {Text} from '@components/atoms/Text';
import {LegalLinks} from '@components/molecules/LegalLinks';
import {TextField} from '@components/molecules/TextField';
import type {SignInState} from '../useSignInScreen';

const BENEFITS = [
  {name: 'votes', icon: 'poll'},
  {name: 'favorites', icon: 'star-outline'},
  {name: 'alerts', icon: 'bell-outline'},
] as const;

export function EmailStep({signIn}: {signIn: SignInState}) {
  return (
    <>
      <TextField
        label={t('signIn.emailLabel')}
        placeholder={t('signIn.emailPlaceholder')}
        value={signIn.emailText}
        onChangeText={signIn.changeEmailText}
        onSubmitEditing={signIn.requestCode}
        errorText={signIn.requestErrorText}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        submitBehavior="submit"
        autoFocus
      />
      <Button
        label={t('signIn.sendCode')}
        onPress={signIn.requestCode}
        isLoading={signIn.isRequesting}
      />
      <Card variant="hero" style={styles.benefits}>
        {BENEFITS.map(({name, icon}) => (
          <View key={name} style={styles.benefit}>
            <Icon name={icon} color="accent" />
            <Text variant="label" color="onHero" style={styles.benefitText}>
              {t(`signIn.benefits.${name}`)}
            </Text>
          </View>
        ))}
      </Card>
      <LegalLinks />
    </>
  );
}

const styles = StyleSheet.create({
  benefits: {marginTop: 12, gap: 14},
  benefit: {flexDirection: 'row', alignItems: 'center', gap: 12},
  benefitText: {flex: 1},
});
