import {t} from 'i18next';
import {BackHeader} from '@components/molecules/BackHeader';
import {EmptyState} from '@components/molecules/EmptyState';
import {ScrollScreen} from '@components/templates/ScrollScreen';
import type {StackScreenProps} from '@navigation/routes';

export function UnknownLinkScreen({
  navigation,
}: StackScreenProps<'UnknownLink'>) {
  return (
    <ScrollScreen header={<BackHeader />}>
      <EmptyState
        icon="link-variant-off"
        title={t('common.unknownLinkTitle')}
        body={t('common.unknownLinkBody')}
        actions={[
          {
            label: t('common.goToCalendar'),
            onPress: () => navigation.popTo('Tabs', {screen: 'Calendar'}),
          },
        ]}
      />
    </ScrollScreen>
  );
}
