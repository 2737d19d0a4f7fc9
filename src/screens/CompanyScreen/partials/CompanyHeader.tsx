import {t} from 'i18next';
import type {CompanyDetail} from '@api/schema';
import {IconButton} from '@components/atoms/IconButton';
import {BackHeader} from '@components/molecules/BackHeader';
import {AlertButton} from '@components/organisms/AlertButton';
import {FavoriteButton} from '@components/organisms/FavoriteButton';
import {useServices} from '@context/RuntimeContext';
import {buildShareText} from '../mappers';

export function CompanyHeader({company}: {company: CompanyDetail}) {
  const {sharing} = useServices();
  const {symbol, name} = company;
  return (
    <BackHeader
      title={symbol}
      subtitle={name}
      actions={
        <>
          <IconButton
            icon="export-variant"
            label={t('company.share', {symbol})}
            onPress={() => sharing.shareText(buildShareText(company))}
          />
          <AlertButton symbol={symbol} />
          <FavoriteButton symbol={symbol} />
        </>
      }
    />
  );
}
