import {memo} from 'react';
import {t} from 'i18next';
import {CompanyRow} from '@components/molecules/CompanyRow';
import {AlertButton} from '@components/organisms/AlertButton';
import {FavoriteButton} from '@components/organisms/FavoriteButton';
import {NextReportRow} from '@components/organisms/NextReportRow';
import {useOpenCompany} from '@hooks/useOpenCompany';
import type {Favorite} from '../mappers';

export const FavoriteRow = memo(function FavoriteRowContent({
  symbol,
  company,
  isEditing,
}: Favorite & {isEditing: boolean}) {
  const Accessory = isEditing ? FavoriteButton : AlertButton;
  const rowProps = {
    onPress: useOpenCompany(),
    accessory: <Accessory symbol={symbol} isPlain />,
  };
  return company ? (
    <NextReportRow company={company} {...rowProps} />
  ) : (
    <CompanyRow
      symbol={symbol}
      subtitle={t('favorites.detailsPending')}
      spokenDetails=""
      {...rowProps}
    />
  );
});
