import { noop } from 'es-toolkit';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { isRefusal } from '../../api/apiError';
import { AppText } from '../../components/base/AppText';
import { Button } from '../../components/base/Button';
import { Column, Row } from '../../components/base/Layout';
import { Logo } from '../../components/base/Logo';
import { MenuRow } from '../../components/base/Menu';
import { TextField } from '../../components/forms/TextField';
import { ActionBar } from '../../components/screen/ActionBar';
import { Screen } from '../../components/screen/Screen';
import { ScrollContent } from '../../components/screen/ScrollContent';
import { useSendCode } from '../../data/account';
import { useSubmit } from '../../data/client/useSubmit';
import type { ScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme';
import { RetryNotice } from './RetryNotice';

const MAX_HERO_FONT_SCALE = 1.2;

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>): React.JSX.Element {
  const [email, setEmail] = useState('');
  const sendCode = useSendCode();

  // A failure is shown from `sendCode.error`.
  const submitEmail = useSubmit(() =>
    sendCode
      .mutateAsync({ email }, { onSuccess: () => navigation.navigate('Code', { email: email.trim() }) })
      .catch(noop),
  );

  const changeEmail = (text: string): void => {
    setEmail(text);
    if (isRefusal(sendCode.error)) {
      sendCode.reset();
    }
  };

  return (
    <Screen>
      <ScrollContent>
        <Column gap="xl" style={styles.introduction}>
          <Row gap="md">
            <Logo size={48} />
            <AppText variant="display" aria-hidden>
              Mauka
            </AppText>
          </Row>
          <Column gap="md">
            <AppText variant="hero" role="heading" maxFontSizeMultiplier={MAX_HERO_FONT_SCALE}>
              {'Tech jobs that fit,\nand why they do.'}
            </AppText>
            <AppText variant="title" weight="regular" color="textSecondary">
              Apply in one tap and follow every application, from your first job to your next big one.
            </AppText>
          </Column>
          <Column>
            <MenuRow icon="sparkles" title="A match score you can read" subtitle="See the skills you have and lack" />
            <MenuRow icon="pulse" tone="success" title="Never left guessing" subtitle="Know when you are shortlisted" />
            <MenuRow
              icon="flash"
              tone="warning"
              title="Be among the first"
              subtitle="Alerts for your roles and cities"
            />
          </Column>
        </Column>
      </ScrollContent>
      <ActionBar>
        <Column gap="md" isFlexible style={styles.form}>
          <TextField
            label="E-mail address"
            placeholder="you@example.com"
            hint="We'll e-mail you a 6-digit code."
            error={isRefusal(sendCode.error) ? sendCode.error.message : undefined}
            value={email}
            onChangeText={changeEmail}
            onSubmitEditing={submitEmail}
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
            returnKeyType="send"
          />
          <RetryNotice error={sendCode.error} onRetry={submitEmail} />
          <Button label="Send code" isBusy={sendCode.isPending} onPress={submitEmail} />
        </Column>
      </ActionBar>
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { flexGrow: 1, paddingTop: spacing.xl, paddingHorizontal: spacing.sm },
  form: { paddingHorizontal: spacing.sm },
});
