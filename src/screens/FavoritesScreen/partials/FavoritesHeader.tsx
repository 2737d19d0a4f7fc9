import {useState} from 'react';
import {useNavigation} from '@react-navigation/native';
import {t} from 'i18next';
import {Button} from '@components/atoms/Button';
import {IconButton} from '@components/atoms/IconButton';
import {TitleHeader} from '@components/molecules/TitleHeader';
import type {FavoritesScreenState} from '../useFavoritesScreen';
import {ManageSheet} from './ManageSheet';

export function FavoritesHeader({state}: {state: FavoritesScreenState}) {
  const navigation = useNavigation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const actions = state.isEditing ? (
    <Button
      label={t('favorites.done')}
      onPress={() => state.setIsEditing(false)}
    />
  ) : (
    <>
      <IconButton
        icon="dots-horizontal"
        label={t('favorites.options')}
        onPress={() => setIsSheetOpen(true)}
      />
      <IconButton
        icon="plus"
        label={t('favorites.add')}
        onPress={() => navigation.navigate('AddFavorite')}
      />
    </>
  );
  return (
    <>
      <TitleHeader
        title={t('favorites.title')}
        subtitle={t('favorites.count', {count: state.favorites.length})}
        actions={actions}
      />
      <ManageSheet
        state={state}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
