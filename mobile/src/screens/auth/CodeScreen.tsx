import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { isRefusal } from '../../api/apiError';
import { Caption } from '../../components/base/AppText';
import { Button } from '../../components/base/Button';
import { Row } from '../../components/base/Layout';
import { Notice } from '../../components/base/Notice';
import { PageHeading } from '../../components/base/PageHeading';
import { TextButton } from '../../components/base/TextButton';
import { TextField } from '../../components/forms/TextField';
import { ActionBar } from '../../components/screen/ActionBar';
import { BackHeader } from '../../components/screen/Header';
import { Screen } from '../../components/screen/Screen';
import { ScrollContent } from '../../components/screen/ScrollContent';
import { useSendCode, useVerifyCode } from '../../data/account';
import { useSubmit } from '../../data/client/useSubmit';
import type { ScreenProps } from '../../navigation/routes';
import { fontFamilies } from '../../theme';
import { RetryNotice } from './RetryNotice';

const CODE_LENGTH = 6;
const RESEND_DELAY_SECONDS = 30;

export function CodeScreen({ route }: ScreenProps<'Code'>): React.JSX.Element {
  const { email } = route.params;
  const [code, setCode] = useState('');
  const verifyCode = useVerifyCode();
  const sendCode = useSendCode();
  const [resendCount, setResendCount] = useState(0);

  // A failure is shown from `verifyCode.error`.
  const submitCode = useSubmit(async (enteredCode: string) => {
    sendCode.reset();
    // A refused code is cleared: it would leave no room for the next one, and resubmitting it counts toward the lock.
    await verifyCode
      .mutateAsync({ email, code: enteredCode })
      .catch((error: unknown) => isRefusal(error) && setCode(''));
  });

  // The field has no `maxLength`, which would cut a pasted "123 456" before its space is removed.
  const changeCode = (text: string): void => {
    if (verifyCode.isPending) {
      return;
    }

    const digits = text.replace(/\D/g, '').slice(0, CODE_LENGTH);
    setCode(digits);
    if (digits.length === CODE_LENGTH && digits !== code) {
      submitCode(digits);
    }
  };

  const resendCode = (): void => {
    setCode('');
    verifyCode.reset();
    sendCode.mutate({ email }, { onSuccess: () => setResendCount(resendCount + 1) });
  };

  return (
    <Screen header={<BackHeader />}>
      <ScrollContent gap="xl">
        <PageHeading title="Check your e-mail" subtitle={`We sent a ${CODE_LENGTH}-digit code to ${email}.`} />
        <TextField
          label="Sign-in code"
          hint="It works for 10 minutes."
          error={[verifyCode.error, sendCode.error].find(isRefusal)?.message}
          value={code}
          onChangeText={changeCode}
          onSubmitEditing={() => submitCode(code)}
          placeholder="••••••"
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          style={styles.code}
        />
        <RetryNotice error={verifyCode.error} onRetry={() => submitCode(code)} />
        <RetryNotice error={sendCode.error} onRetry={resendCode} />
        {sendCode.isSuccess && <Notice tone="success" icon="mail-outline" text="We sent you a new code." />}
        <ResendRow key={resendCount} isSending={sendCode.isPending} onResend={resendCode} />
      </ScrollContent>
      <ActionBar>
        <Button label="Sign in" isBusy={verifyCode.isPending} isFlexible onPress={() => submitCode(code)} />
      </ActionBar>
    </Screen>
  );
}

function ResendRow({ isSending, onResend }: { isSending: boolean; onResend: () => void }): React.JSX.Element {
  const [remainingSeconds, setRemainingSeconds] = useState(RESEND_DELAY_SECONDS);

  // Measured against the clock, because timers stop while the user is in the mail app.
  useEffect(() => {
    const startTime = Date.now();
    const timer = setInterval(() => {
      setRemainingSeconds(Math.max(0, RESEND_DELAY_SECONDS - Math.round((Date.now() - startTime) / 1_000)));
    }, 1_000);
    return () => clearInterval(timer);
  }, []);

  return (
    <Row wraps>
      <Caption>Not in your inbox or spam?</Caption>
      <TextButton
        label={remainingSeconds > 0 ? `Resend in ${remainingSeconds}s` : 'Resend code'}
        disabled={remainingSeconds > 0 || isSending}
        onPress={onResend}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  code: { minHeight: 64, fontFamily: fontFamilies.semiBold, fontSize: 28, letterSpacing: 12, textAlign: 'center' },
});
