import {useEffect, useState} from 'react';
import {StyleSheet} from 'react-native';
import {t} from 'i18next';
import {getErrorText, hasErrorStatus} from '@api/ApiError';
import {Button} from '@components/atoms/Button';
import {Text} from '@components/atoms/Text';
import {NoticeStrip} from '@components/molecules/NoticeStrip';
import {useServices} from '@context/RuntimeContext';
import type {SignInState} from '../useSignInScreen';
import {CodeField} from './CodeField';

const TICK_INTERVAL_MS = 250;

interface CodeStepProps {
  signIn: SignInState;
  resendTime: number;
  isRepeated: boolean;
}

function ResendControl({signIn, resendTime}: CodeStepProps) {
  const {clock} = useServices();
  const countSeconds = () =>
    Math.max(Math.ceil((resendTime - clock.getTime()) / 1000), 0);
  const [secondCount, setSecondCount] = useState(countSeconds);
  useEffect(() => {
    const interval = setInterval(
      () => setSecondCount(countSeconds()),
      TICK_INTERVAL_MS,
    );
    return () => clearInterval(interval);
  });

  if (secondCount === 0 && !signIn.isVerifying) {
    return (
      <Button
        variant="secondary"
        label={t('signIn.resend')}
        onPress={signIn.requestCode}
        isLoading={signIn.isRequesting}
      />
    );
  }
  const seconds = String(secondCount).padStart(2, '0');
  return (
    <Text color="textMuted" align="center" isNumeric style={styles.status}>
      {signIn.isVerifying
        ? t('signIn.verifying')
        : t('signIn.resendIn', {seconds})}
    </Text>
  );
}

export function CodeStep(props: CodeStepProps) {
  const {signIn, isRepeated} = props;
  const error = signIn.verificationError;
  const isCodeRefused = hasErrorStatus(error, 400);
  const errorText = signIn.requestErrorText ?? (error && getErrorText(error));
  const retry = {label: t('common.retry'), onPress: signIn.retryCode};
  return (
    <>
      <CodeField
        value={signIn.code}
        onChange={signIn.changeCode}
        isInvalid={isCodeRefused}
      />
      {errorText && (
        <NoticeStrip
          tone="negative"
          icon="alert-circle"
          message={errorText}
          action={error && !isCodeRefused ? retry : undefined}
        />
      )}
      {!errorText && isRepeated && (
        <NoticeStrip
          tone="positive"
          icon="email-check-outline"
          message={t('signIn.resent')}
        />
      )}
      <ResendControl key={props.resendTime} {...props} />
      <Button
        variant="link"
        label={t('signIn.changeEmail')}
        onPress={signIn.returnToEmail}
      />
    </>
  );
}

const styles = StyleSheet.create({status: {paddingVertical: 13}});
