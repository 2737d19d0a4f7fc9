import {t} from 'i18next';
import {Icon} from '@components/atoms/Icon';
import {Text} from '@components/atoms/Text';
import {MenuRow} from '@components/molecules/MenuRow';
import {RowGroup} from '@components/molecules/RowGroup';
import {useServices} from '@context/RuntimeContext';
import {useOpenUrl} from '@hooks/useOpenUrl';
import {useAdPrivacyOptions} from '../useAdPrivacyOptions';

export function AboutSection() {
  const {version, supportEmail, termsUrl, privacyUrl} = useServices().config;
  const openUrl = useOpenUrl();
  const {hasPrivacyOptions, showPrivacyOptions} = useAdPrivacyOptions();
  const subject = encodeURIComponent(t('more.supportSubject', {version}));
  const externalIcon = <Icon name="open-in-new" size={18} color="textMuted" />;
  return (
    <>
      <RowGroup title={t('more.about')}>
        <MenuRow
          icon="email-outline"
          title={t('more.support')}
          trailing={externalIcon}
          onPress={() => openUrl(`mailto:${supportEmail}?subject=${subject}`)}
        />
        <MenuRow
          icon="file-document-outline"
          title={t('common.terms')}
          trailing={externalIcon}
          onPress={() => openUrl(termsUrl)}
        />
        <MenuRow
          icon="shield-lock-outline"
          title={t('common.privacy')}
          trailing={externalIcon}
          onPress={() => openUrl(privacyUrl)}
        />
        {hasPrivacyOptions && (
          <MenuRow
            icon="tune-variant"
            title={t('more.adPrivacy')}
            onPress={showPrivacyOptions}
          />
        )}
      </RowGroup>
      <Text variant="caption" color="textMuted" align="center">
        {t('more.footer', {version})}
      </Text>
    </>
  );
}
