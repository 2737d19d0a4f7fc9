import {useMutation} from '@tanstack/react-query';
import {t} from 'i18next';
import {getErrorText} from '@api/ApiError';
import type {User} from '@api/schema';
import {Button} from '@components/atoms/Button';
import {NoticeStrip} from '@components/molecules/NoticeStrip';
import {ConfirmationDialog} from '@components/organisms/ConfirmationDialog';
import {useRuntime} from '@context/RuntimeContext';
import {useOpenUrl} from '@hooks/useOpenUrl';
import {useShowToast} from '@hooks/useShowToast';
import {deleteAccount} from '@src/account/signOut';

interface DeleteAccountDialogProps {
  user: User;
  isOpen: boolean;
  onClose(): void;
}

export function DeleteAccountDialog({
  user,
  isOpen,
  onClose,
}: DeleteAccountDialogProps) {
  const runtime = useRuntime();
  const openUrl = useOpenUrl();
  const showToast = useShowToast();
  const mutation = useMutation({
    mutationFn: () => deleteAccount(runtime, user.id),
    onSuccess: () => showToast({message: t('account.deleted')}),
  });

  function closeDialog() {
    // An open dialog is the only place where a failure is shown.
    if (!mutation.isPending) {
      mutation.reset();
      onClose();
    }
  }

  return (
    <ConfirmationDialog
      isOpen={isOpen}
      onClose={closeDialog}
      icon="trash-can-outline"
      title={t('account.deleteTitle')}
      body={t('account.deleteBody')}
      errorText={mutation.error ? getErrorText(mutation.error) : undefined}
      confirmButton={{
        variant: 'destructive',
        label: t('account.deleteConfirm'),
        isLoading: mutation.isPending,
        onPress: () => mutation.mutate(),
      }}>
      {user.premium && (
        <>
          <NoticeStrip
            tone="warning"
            icon="credit-card-outline"
            message={t('account.billingContinues')}
          />
          <Button
            variant="link"
            label={t('account.manage')}
            onPress={() => openUrl(runtime.services.billing.manageUrl)}
          />
        </>
      )}
    </ConfirmationDialog>
  );
}
