import {useMutation} from '@tanstack/react-query';
import {t} from 'i18next';
import {NoticeStrip} from '@components/molecules/NoticeStrip';
import {ConfirmationDialog} from '@components/organisms/ConfirmationDialog';
import {useRuntime} from '@context/RuntimeContext';
import {useShowToast} from '@hooks/useShowToast';
import {signOut} from '@src/account/signOut';

interface SignOutDialogProps {
  userId: string;
  unsentCount: number;
  isOpen: boolean;
  onClose(): void;
}

export function SignOutDialog({
  userId,
  unsentCount,
  ...dialogProps
}: SignOutDialogProps) {
  const runtime = useRuntime();
  const showToast = useShowToast();
  const mutation = useMutation({
    mutationFn: () => signOut(runtime, userId),
    onSuccess: () => showToast({message: t('account.signedOut')}),
    onError: error => runtime.services.crashReporter.reportError(error),
  });
  return (
    <ConfirmationDialog
      {...dialogProps}
      icon="logout"
      title={t('account.signOutTitle')}
      body={t('account.signOutBody')}
      confirmButton={{
        label: t('account.signOut'),
        isLoading: mutation.isPending,
        onPress: () => mutation.mutate(),
      }}>
      {unsentCount > 0 && (
        <NoticeStrip
          tone="warning"
          icon="cloud-off-outline"
          message={t('account.signOutUnsent', {count: unsentCount})}
        />
      )}
    </ConfirmationDialog>
  );
}
