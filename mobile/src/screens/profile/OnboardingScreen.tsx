import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { z } from 'zod';
import type { Profile } from '../../api/generated';
import { Caption } from '../../components/base/AppText';
import { Button } from '../../components/base/Button';
import { IconButton } from '../../components/base/IconButton';
import { PageHeading } from '../../components/base/PageHeading';
import { StepBar } from '../../components/base/Progress';
import { Field } from '../../components/forms/Field';
import { Fieldset } from '../../components/forms/Fieldset';
import { ResumeField } from '../../components/profile/ResumeField';
import { ActionBar } from '../../components/screen/ActionBar';
import { HeaderBar } from '../../components/screen/Header';
import { Screen } from '../../components/screen/Screen';
import { ScrollContent } from '../../components/screen/ScrollContent';
import { useSubmit } from '../../data/client/useSubmit';
import { useUpdateProfile } from '../../data/profile';
import { useIsUploadingResume } from '../../data/resume';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import { useServerErrors } from '../../hooks/useServerErrors';
import { readAccountValue, writeAccountValue } from '../../lib/accountStorage';
import { spacing } from '../../theme';
import { SignOutButton } from '../account/SignOutButton';
import { type ProfileValues, profileValuesSchema, toProfileValues } from './profileForm';
import { PROFILE_SECTIONS } from './profileSections';

const STEPS = Object.values(PROFILE_SECTIONS);

const draftSchema = z.object({ stepNumber: z.int().min(1).max(STEPS.length), values: profileValuesSchema });
type OnboardingDraft = z.output<typeof draftSchema>;

/** Resumes from the draft on this phone, which also has unsaved input, or else from the step saved on the server. */
export function OnboardingScreen({ profile }: { profile: Profile }): React.JSX.Element {
  const [storedDraft, setStoredDraft] = useState<OnboardingDraft | null>();

  useEffect(() => {
    void readAccountValue('onboardingDraft', draftSchema).then(setStoredDraft);
  }, []);

  if (storedDraft === undefined) {
    return <Screen />;
  }
  return (
    <OnboardingSteps
      initialDraft={storedDraft ?? { stepNumber: profile.onboardingStep, values: toProfileValues(profile) }}
    />
  );
}

function OnboardingSteps({ initialDraft }: { initialDraft: OnboardingDraft }): React.JSX.Element {
  const [stepNumber, setStepNumber] = useState(initialDraft.stepNumber);
  const { heading, schema, Fields } = STEPS[stepNumber - 1] ?? PROFILE_SECTIONS.basics;
  const isLastStep = stepNumber === STEPS.length;
  const updateProfile = useUpdateProfile();
  const isUploadingResume = useIsUploadingResume();
  const form = useForm({
    defaultValues: initialDraft.values,
    resolver: zodResolver(schema),
    errors: useServerErrors(updateProfile.error),
  });

  const { getValues, reset, subscribe } = form;

  // Each step starts as not submitted, so that it shows no error while the seeker is still typing.
  useEffect(() => reset(undefined, { keepValues: true }), [reset, stepNumber]);

  useEffect(() => {
    const saveDraft = (values: ProfileValues): void =>
      void writeAccountValue('onboardingDraft', { stepNumber, values });
    saveDraft(getValues());
    return subscribe({ formState: { values: true }, callback: ({ values }) => saveDraft(values) });
  }, [getValues, stepNumber, subscribe]);

  const openPreviousStep = stepNumber > 1 ? () => setStepNumber(stepNumber - 1) : undefined;
  useAndroidBack(openPreviousStep);

  const saveStep = useSubmit(
    form.handleSubmit(async (changes) => {
      const onboardingStep = isLastStep ? stepNumber : stepNumber + 1;
      await updateProfile.mutateAsync({ ...changes, onboardingStep, completesOnboarding: isLastStep });
      // The seeker may have gone back during the request.
      setStepNumber((currentNumber) => (currentNumber === stepNumber ? onboardingStep : currentNumber));
    }),
    { hasInlineFieldErrors: true },
  );

  const header = (
    <HeaderBar>
      {openPreviousStep ? <IconButton icon="arrow-back" label="Back" onPress={openPreviousStep} /> : <SignOutButton />}
      <Caption
        aria-live="polite"
        isFlexible
        style={styles.stepNumber}
      >{`Step ${stepNumber} of ${STEPS.length}`}</Caption>
    </HeaderBar>
  );

  return (
    <Screen header={header}>
      <ScrollContent key={stepNumber} gap="lg">
        <StepBar stepCount={STEPS.length} completedCount={stepNumber} />
        <PageHeading {...heading} />
        <Fieldset isSaving={updateProfile.isPending}>
          <Fields form={form} />
          {isLastStep && (
            <Field label="Résumé" note="You can add it later">
              <ResumeField />
            </Field>
          )}
        </Fieldset>
      </ScrollContent>
      <ActionBar>
        <Button
          label={isLastStep ? 'See my jobs' : 'Continue'}
          offlineLabel="Connect to continue"
          isBusy={updateProfile.isPending || isUploadingResume}
          isFlexible
          onPress={saveStep}
        />
      </ActionBar>
    </Screen>
  );
}

const styles = StyleSheet.create({ stepNumber: { paddingRight: spacing.md, textAlign: 'right' } });
