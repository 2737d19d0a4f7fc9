import {memo} from 'react';
import {t} from 'i18next';
import {CompanyRow} from '@components/molecules/CompanyRow';
import {AlertButton} from '@components/organisms/AlertButton';
import {FavoriteButton} from '@components/organisms/FavoriteButton';
import {NextReportRow} from '@components/organisms/NextReportRow';
import {ReportRow} from '@components/organisms/ReportRow/ReportRow';
import {useOpenCompany} from '@hooks/useOpenCompany';
import {getRecentResult, type Favorite} from '../mappers';

export const FavoriteRow = memo(function FavoriteRowContent({
  symbol,
  company,
  today,
  isEditing,
}: Favorite & {today: string; isEditing: boolean}) {
  const Accessory = isEditing ? FavoriteButton : AlertButton;
  const rowProps = {
    onPress: useOpenCompany(),
    accessory: <Accessory symbol={symbol} isPlain />,
  };
  const result = getRecentResult({symbol, company}, today);
  if (result) {
    return <ReportRow report={result} today={today} hasWeekday {...rowProps} />;
  }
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
