import {useState} from 'react';
import {useNavigation} from '@react-navigation/native';
import {t} from 'i18next';
import {useStore} from 'zustand';
import type {User} from '@api/schema';
import {Card} from '@components/atoms/Card';
import {Text} from '@components/atoms/Text';
import {BackHeader} from '@components/molecules/BackHeader';
import {EmptyState} from '@components/molecules/EmptyState';
import {MenuRow} from '@components/molecules/MenuRow';
import {RowGroup} from '@components/molecules/RowGroup';
import {StatRow} from '@components/molecules/StatRow';
import {ScrollScreen} from '@components/templates/ScrollScreen';
import {useRuntime} from '@context/RuntimeContext';
import {useFavoriteSymbols} from '@hooks/useFavoriteSymbols';
import {useUser} from '@hooks/useUser';
import {DeleteAccountDialog} from './partials/DeleteAccountDialog';
import {SignOutDialog} from './partials/SignOutDialog';

const LINE_BREAK_OPPORTUNITY = '\u200B';

function AccountDetails({user}: {user: User}) {
  const [openDialog, setOpenDialog] = useState<'signOut' | 'delete'>();
  const favoriteCount = useFavoriteSymbols().size;
  const unsentCount = useStore(
    useRuntime().favorites,
    state => Object.keys(state.editsByOwner[user.id] ?? {}).length,
  );
  const stats = [
    {
      label: t('account.plan'),
      value: t(user.premium ? 'account.premium' : 'account.free'),
    },
    {label: t('account.favorites'), value: String(favoriteCount)},
    {
      label: t('account.sync'),
      value:
        unsentCount > 0
          ? t('account.unsent', {count: unsentCount})
          : t('account.synced'),
    },
  ];
  const closeDialog = () => setOpenDialog(undefined);
  return (
    <>
      <Card variant="hero">
        <Text variant="overline" color="accent">
          {t('account.signedInAs')}
        </Text>
        <Text variant="heading" color="onHero">
          {user.email.replace('@', `${LINE_BREAK_OPPORTUNITY}@`)}
        </Text>
        <StatRow stats={stats} isOnHero />
      </Card>
      <RowGroup>
        <MenuRow
          icon="logout"
          title={t('account.signOut')}
          description={t('account.signOutDescription')}
          onPress={() => setOpenDialog('signOut')}
        />
        <MenuRow
          icon="trash-can-outline"
          title={t('account.delete')}
          description={t('account.deleteDescription')}
          onPress={() => setOpenDialog('delete')}
        />
      </RowGroup>
      <SignOutDialog
        userId={user.id}
        unsentCount={unsentCount}
        isOpen={openDialog === 'signOut'}
        onClose={closeDialog}
      />
      <DeleteAccountDialog
        user={user}
        isOpen={openDialog === 'delete'}
        onClose={closeDialog}
      />
    </>
  );
}

export function AccountScreen() {
  const navigation = useNavigation();
  const user = useUser();
  return (
    <ScrollScreen header={<BackHeader title={t('account.title')} />}>
      {user ? (
        <AccountDetails user={user} />
      ) : (
        <EmptyState
          icon="account-outline"
          title={t('account.guestTitle')}
          body={t('account.guestBody')}
          actions={[
            {
              label: t('signIn.title'),
              onPress: () => navigation.navigate('SignIn'),
            },
          ]}
        />
      )}
    </ScrollScreen>
  );
}
