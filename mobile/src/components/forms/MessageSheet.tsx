import type { UseMutationResult } from '@tanstack/react-query';
import { type PropsWithChildren, useState } from 'react';
import { isRefusal } from '../../api/apiError';
import { useSubmit } from '../../data/client/useSubmit';
import { AppText } from '../base/AppText';
import { Button, type ButtonVariant } from '../base/Button';
import { Sheet } from '../screen/Sheet';
import { Fieldset } from './Fieldset';
import { TextField } from './TextField';

interface MessageSheetProps extends PropsWithChildren {
  title: string;
  description: string;
  label: string;
  placeholder: string;
  initialText?: string;
  /** The error for a blank text. Without it, the text is optional. */
  requiredMessage?: string;
  submitLabel: string;
  submitVariant?: ButtonVariant;
  mutation: Pick<UseMutationResult, 'isPending' | 'error'>;
  onSubmit: (text: string) => Promise<unknown>;
  onClose: () => void;
}

/** Confirms an action that carries a few lines of text. `children` are further fields. */
export function MessageSheet(props: MessageSheetProps): React.JSX.Element {
  const { initialText = '', requiredMessage, mutation } = props;
  const [text, setText] = useState(initialText);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const blankError = text.trim() === '' ? requiredMessage : undefined;
  const serverError = isRefusal(mutation.error) && mutation.error.fieldErrors ? mutation.error.message : undefined;

  const submitText = useSubmit(
    async () => {
      setIsSubmitted(true);
      if (!blankError) {
        await props.onSubmit(text);
      }
    },
    { hasInlineFieldErrors: true },
  );

  return (
    <Sheet
      title={props.title}
      hasUnsavedText={text !== initialText}
      onClose={props.onClose}
      footer={
        <Button
          label={props.submitLabel}
          variant={props.submitVariant}
          offlineLabel="Connect to continue"
          isBusy={mutation.isPending}
          isFlexible
          onPress={submitText}
        />
      }
    >
      <AppText color="textSecondary">{props.description}</AppText>
      <Fieldset isSaving={mutation.isPending}>
        {props.children}
        <TextField
          multiline
          label={props.label}
          note={requiredMessage ? undefined : 'Optional'}
          placeholder={props.placeholder}
          value={text}
          onChangeText={setText}
          error={isSubmitted ? (blankError ?? serverError) : undefined}
        />
      </Fieldset>
    </Sheet>
  );
}
