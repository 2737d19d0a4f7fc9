import {useNavigation} from '@react-navigation/native';
import {t} from 'i18next';
import {useGlossaryTerms} from '@api/queries/glossary';
import {useHolidays} from '@api/queries/holidays';
import {MenuRow} from '@components/molecules/MenuRow';
import {RowGroup} from '@components/molecules/RowGroup';
import {TitleHeader} from '@components/molecules/TitleHeader';
import {PredictionRecordCard} from '@components/organisms/PredictionRecordCard';
import {ScrollScreen} from '@components/templates/ScrollScreen';
import {useAlertedCompanies} from '@hooks/useAlertedCompanies';
import {usePreference} from '@hooks/usePreference';
import {useToday} from '@hooks/useToday';
import {useUser} from '@hooks/useUser';
import {formatDate} from '@utils/dates';
import {findNextClosure} from '@utils/holidays';
import {AboutSection} from './partials/AboutSection';

export function MoreScreen() {
  const user = useUser();
  return (
    <ScrollScreen
      header={
        <TitleHeader
          title={t('common.tabs.More')}
          subtitle={
            user ? t('more.signedIn', {email: user.email}) : t('more.guest')
          }
        />
      }>
      <PredictionRecordCard />
      <ReferenceSection />
      <SettingsSection />
      <AboutSection />
    </ScrollScreen>
  );
}

function ReferenceSection() {
  const navigation = useNavigation();
  const nextClosure = findNextClosure(useHolidays(), useToday());
  const industries = new Set(useGlossaryTerms().map(term => term.industry));
  return (
    <RowGroup title={t('more.reference')}>
      <MenuRow
        icon="calendar-remove"
        title={t('holidays.title')}
        detail={
          nextClosure &&
          t('more.nextClosure', {
            date: formatDate(nextClosure.date, 'monthDay'),
          })
        }
        onPress={() => navigation.navigate('Holidays')}
      />
      <MenuRow
        icon="book-open-variant"
        title={t('glossary.title')}
        detail={t('glossary.industryCount', {count: industries.size})}
        onPress={() => navigation.navigate('Glossary')}
      />
    </RowGroup>
  );
}

function SettingsSection() {
  const navigation = useNavigation();
  const user = useUser();
  const alertCount = useAlertedCompanies().length;
  const [appearance] = usePreference('appearance');
  return (
    <RowGroup title={t('more.settings')}>
      <MenuRow
        icon="bell-outline"
        title={t('more.notifications')}
        detail={
          alertCount > 0 ? t('more.alertCount', {count: alertCount}) : undefined
        }
        onPress={() => navigation.navigate('Notifications')}
      />
      <MenuRow
        icon="crown-outline"
        title={t('more.premium')}
        detail={t(user?.premium ? 'more.premiumActive' : 'premium.removeAds')}
        onPress={() => navigation.navigate('Premium')}
      />
      <MenuRow
        icon="theme-light-dark"
        title={t('appearance.title')}
        detail={t(`appearance.scheme.${appearance}`)}
        onPress={() => navigation.navigate('Appearance')}
      />
      <MenuRow
        icon="account-outline"
        title={t('more.account')}
        detail={user ? undefined : t('more.signIn')}
        onPress={() => navigation.navigate(user ? 'Account' : 'SignIn')}
      />
    </RowGroup>
  );
}
