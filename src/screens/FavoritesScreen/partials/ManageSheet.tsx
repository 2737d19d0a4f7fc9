import {ActivityIndicator} from 'react-native';
import {useNavigation} from '@react-navigation/native';
import {t} from 'i18next';
import {Divider} from '@components/atoms/Divider';
import {MenuRow} from '@components/molecules/MenuRow';
import {NoticeStrip} from '@components/molecules/NoticeStrip';
import {Sheet} from '@components/organisms/Sheet';
import {useCalendarExport} from '../useCalendarExport';
import type {FavoritesScreenState} from '../useFavoritesScreen';

interface ManageSheetProps {
  state: FavoritesScreenState;
  isOpen: boolean;
  onClose(): void;
}

export function ManageSheet({state, isOpen, onClose}: ManageSheetProps) {
  const navigation = useNavigation();
  const {mutation, hasDates, errorText} = useCalendarExport(state.favorites);

  function closeSheet() {
    mutation.reset();
    onClose();
  }

  // The sheet stays open meanwhile: iOS cannot present the share sheet over a closing modal.
  function exportDates() {
    if (!mutation.isPending) {
      mutation.mutate(undefined, {onSuccess: closeSheet});
    }
  }

  return (
    <Sheet title={t('favorites.options')} isOpen={isOpen} onClose={closeSheet}>
      <MenuRow
        icon="tray-arrow-down"
        title={t('favorites.import')}
        description={t('favorites.importDescription')}
        onPress={() => {
          closeSheet();
          navigation.navigate('Import');
        }}
      />
      <Divider />
      <MenuRow
        icon="star-remove-outline"
        title={t('favorites.edit')}
        description={t('favorites.editDescription')}
        onPress={() => {
          closeSheet();
          state.setIsEditing(true);
        }}
      />
      <Divider />
      {hasDates ? (
        <MenuRow
          icon="calendar-export"
          title={t('favorites.export')}
          description={t('favorites.exportDescription')}
          trailing={mutation.isPending ? <ActivityIndicator /> : undefined}
          onPress={exportDates}
        />
      ) : (
        <NoticeStrip
          tone="neutral"
          icon="calendar-export"
          message={t('favorites.exportEmpty')}
        />
      )}
      {errorText && (
        <NoticeStrip tone="negative" icon="alert-circle" message={errorText} />
      )}
    </Sheet>
  );
}
