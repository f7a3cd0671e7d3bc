import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { z } from 'zod';
import type { Profile } from '../../api/generated';
import { Caption } from '../../components/base/AppText';
import { Button } from '../../components/base/Button';
import { IconButton } from '../../components/base/IconButton';
import { StepBar } from '../../components/base/Progress';
import { PageHeading } from '../../components/base/Section';
import { Field } from '../../components/forms/Field';
import { Fieldset } from '../../components/forms/Fieldset';
import { ResumeField } from '../../components/resume/ResumeField';
import { ActionBar } from '../../components/screen/ActionBar';
import { HeaderBar } from '../../components/screen/Header';
import { Screen } from '../../components/screen/Screen';
import { ScrollContent } from '../../components/screen/ScrollContent';
import { useUpdateProfile } from '../../data/profile';
import { useIsUploadingResume } from '../../data/resume';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import { useServerErrors } from '../../hooks/useServerErrors';
import { readAccountValue, writeAccountValue } from '../../lib/accountStorage';
import { spacing } from '../../theme';
import { SignOutButton } from '../account/SignOutButton';
import { type ProfileValues, profileValuesSchema, toProfileChanges, toProfileValues } from './profileForm';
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

  const { getValues, subscribe } = form;
  useEffect(() => {
    const saveDraft = (values: ProfileValues): void =>
      void writeAccountValue('onboardingDraft', { stepNumber, values });
    saveDraft(getValues());
    return subscribe({ formState: { values: true }, callback: ({ values }) => saveDraft(values) });
  }, [getValues, stepNumber, subscribe]);

  const openStep = (nextStepNumber: number): void => {
    // Detaches a save that is still running, whose success would change the step again.
    updateProfile.reset();
    form.reset(undefined, { keepValues: true });
    setStepNumber(nextStepNumber);
  };
  const openPreviousStep = stepNumber > 1 ? () => openStep(stepNumber - 1) : undefined;
  useAndroidBack(openPreviousStep);

  const saveStep = form.handleSubmit(() => {
    const onboardingStep = isLastStep ? stepNumber : stepNumber + 1;
    updateProfile.mutate(
      {
        getChanges: () => ({ ...toProfileChanges(schema, getValues()), onboardingStep }),
        completesOnboarding: isLastStep,
      },
      { onSuccess: () => openStep(onboardingStep) },
    );
  });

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
