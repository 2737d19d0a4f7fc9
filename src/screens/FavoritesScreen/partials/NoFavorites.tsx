import {StyleSheet, View} from 'react-native';
import {useNavigation} from '@react-navigation/native';
import {t} from 'i18next';
import {EmptyState} from '@components/molecules/EmptyState';
import {TitleHeader} from '@components/molecules/TitleHeader';
import {ScrollScreen} from '@components/templates/ScrollScreen';

export function NoFavorites() {
  const navigation = useNavigation();
  return (
    <ScrollScreen
      header={
        <TitleHeader
          title={t('favorites.title')}
          subtitle={t('favorites.none')}
        />
      }>
      <View style={styles.centered}>
        <EmptyState
          icon="star-outline"
          title={t('favorites.emptyTitle')}
          body={t('favorites.emptyBody')}
          actions={[
            {
              label: t('favorites.find'),
              onPress: () => navigation.navigate('AddFavorite'),
            },
            {
              label: t('favorites.import'),
              onPress: () => navigation.navigate('Import'),
            },
          ]}
        />
      </View>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  centered: {flexGrow: 1, justifyContent: 'center'},
});
