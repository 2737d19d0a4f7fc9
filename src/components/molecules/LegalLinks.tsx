import {StyleSheet, View} from 'react-native';
import {t} from 'i18next';
import {Button} from '@components/atoms/Button';
import {useServices} from '@context/RuntimeContext';
import {useOpenUrl} from '@hooks/useOpenUrl';

export function LegalLinks() {
  const {termsUrl, privacyUrl} = useServices().config;
  const openUrl = useOpenUrl();
  return (
    <View style={styles.links}>
      <Button
        variant="link"
        label={t('common.terms')}
        onPress={() => openUrl(termsUrl)}
      />
      <Button
        variant="link"
        label={t('common.privacy')}
        onPress={() => openUrl(privacyUrl)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  links: {flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center'},
});
