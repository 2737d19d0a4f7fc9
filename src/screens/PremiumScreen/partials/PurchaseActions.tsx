import {t} from 'i18next';
import {Button} from '@components/atoms/Button';
import {Text} from '@components/atoms/Text';
import type {Tone} from '@components/atoms/tones';
import {NoticeStrip} from '@components/molecules/NoticeStrip';
import {toOfferText} from '../mappers';
import type {PurchaseNotice, usePremiumScreen} from '../usePremiumScreen';

const NOTICE_TONES: Record<PurchaseNotice, Tone> = {
  pending: 'warning',
  unconfirmed: 'warning',
  cancelled: 'neutral',
  nothingToRestore: 'neutral',
  failed: 'negative',
  refused: 'negative',
};

export function PurchaseActions({
  offerQuery,
  notice,
  runningAction,
  startAction,
}: ReturnType<typeof usePremiumScreen>) {
  const offerText = offerQuery.data && toOfferText(offerQuery.data);
  const isAlreadyPurchased = notice === 'pending' || notice === 'unconfirmed';
  return (
    <>
      {notice && (
        <NoticeStrip
          icon="information"
          tone={NOTICE_TONES[notice]}
          message={t(`premium.notice.${notice}`)}
        />
      )}
      {!offerText && !offerQuery.isPending && (
        <NoticeStrip
          icon="store-off-outline"
          tone="warning"
          message={t('premium.unavailable')}
          action={{
            label: t('common.retry'),
            onPress: () => offerQuery.refetch(),
          }}
        />
      )}
      {offerText && (
        <Button
          label={t('premium.subscribe', offerText)}
          onPress={() => startAction('purchase')}
          isLoading={runningAction === 'purchase'}
          isDisabled={runningAction !== null || isAlreadyPurchased}
        />
      )}
      <Button
        variant="secondary"
        label={t('premium.restore')}
        onPress={() => startAction('restore')}
        isLoading={runningAction === 'restore'}
        isDisabled={runningAction !== null}
      />
      {offerText && (
        <Text variant="small" color="textMuted" align="center">
          {t('premium.disclosure', offerText)}
        </Text>
      )}
    </>
  );
}
