import type { PropsWithChildren } from 'react';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { AppText, Caption } from '../base/AppText';
import { Column, Row } from '../base/Layout';

export interface FieldProps {
  label: string;
  /** Shown at the end of the label's line, such as "Optional" or a count. */
  note?: string;
  hint?: string;
  error?: string;
}

/** Puts a label above a control, and its error or hint below. */
export function Field({ label, note, hint, error, children }: PropsWithChildren<FieldProps>): React.JSX.Element {
  return (
    <Column gap="sm">
      <Row>
        <AppText variant="label" isFlexible>
          {label}
        </AppText>
        {note && <Caption>{note}</Caption>}
      </Row>
      {children}
      {error ? <FieldError message={error} /> : hint && <Caption>{hint}</Caption>}
    </Column>
  );
}

export function FieldError({ message }: { message: string }): React.JSX.Element {
  useAnnouncement(message);
  return (
    <Caption role="alert" color="error">
      {message}
    </Caption>
  );
}
