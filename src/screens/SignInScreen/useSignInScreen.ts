import {useState} from 'react';
import {useNavigation} from '@react-navigation/native';
import {useMutation} from '@tanstack/react-query';
import {t} from 'i18next';
import {ApiError, getErrorText, hasErrorStatus} from '@api/ApiError';
import {getBody} from '@api/client';
import {useRuntime} from '@context/RuntimeContext';

export const CODE_LENGTH = 6;

const RESEND_DELAY_MS = 30_000;

export type SignInState = ReturnType<typeof useSignInScreen>;

/** The server validates the address, so the rule is declared only there. */
function getRequestErrorText(error: Error | null): string | undefined {
  if (error === null) {
    return undefined;
  }
  return error instanceof ApiError && error.code === 'invalid_request'
    ? t('signIn.invalidEmail')
    : getErrorText(error);
}

export function useSignInScreen() {
  const navigation = useNavigation();
  const {api, services, session} = useRuntime();
  const [emailText, setEmailText] = useState('');
  const [code, setCode] = useState('');
  const [delivery, setDelivery] = useState<{
    email: string;
    resendTime: number;
    isRepeated: boolean;
  } | null>(null);

  const verification = useMutation({
    mutationFn: async (body: {email: string; code: string}) =>
      session.start(await getBody(api.POST('/auth/verify', {body}))),
    onError(error) {
      // Any other failure leaves the code for a retry.
      if (hasErrorStatus(error, 400)) {
        setCode('');
      }
    },
  });

  const codeRequest = useMutation({
    mutationFn: (email: string) => api.POST('/auth/code', {body: {email}}),
    onSuccess(_, email) {
      setCode('');
      verification.reset();
      setDelivery(previous => ({
        email,
        resendTime: services.clock.getTime() + RESEND_DELAY_MS,
        isRepeated: previous !== null,
      }));
    },
  });

  function verifyCode(digits: string) {
    if (delivery !== null) {
      verification.mutate(
        {email: delivery.email, code: digits},
        {onSuccess: () => navigation.goBack()},
      );
    }
  }

  /** `text` can be pasted, with spaces or words around the digits. */
  function changeCode(text: string) {
    if (verification.isPending) {
      return;
    }
    const digits = text.replace(/\D/g, '').slice(0, CODE_LENGTH);
    setCode(digits);
    verification.reset();
    if (digits.length === CODE_LENGTH) {
      verifyCode(digits);
    }
  }

  return {
    emailText,
    changeEmailText(text: string) {
      setEmailText(text);
      if (codeRequest.isError) {
        codeRequest.reset();
      }
    },
    requestCode() {
      if (!codeRequest.isPending) {
        codeRequest.mutate(delivery?.email ?? emailText.trim());
      }
    },
    isRequesting: codeRequest.isPending,
    requestErrorText: getRequestErrorText(codeRequest.error),
    delivery,
    returnToEmail() {
      codeRequest.reset();
      setDelivery(null);
    },
    code,
    changeCode,
    retryCode: () => verifyCode(code),
    isVerifying: verification.isPending,
    verificationError: verification.error,
  };
}
