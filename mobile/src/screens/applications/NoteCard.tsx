import { useState } from 'react';
import { StyleSheet } from 'react-native';
import type { Application } from '../../api/generated';
import { AppText } from '../../components/base/AppText';
import { Card } from '../../components/base/Card';
import { CompactFact } from '../../components/base/Fact';
import { Row } from '../../components/base/Layout';
import { TextButton } from '../../components/base/TextButton';
import { MessageSheet } from '../../components/forms/MessageSheet';
import { useSaveNote } from '../../data/applications';
import { spacing } from '../../theme';

export function NoteCard({ application: { id, note } }: { application: Application }): React.JSX.Element {
  const saveNote = useSaveNote(id);
  const [isEditing, setIsEditing] = useState(false);
  const closeEditor = (): void => setIsEditing(false);
  const actionLabel = note ? 'Edit' : 'Add';

  return (
    <Card style={styles.card}>
      <Row>
        <AppText variant="title" role="heading" isFlexible>
          My note
        </AppText>
        <TextButton
          label={actionLabel}
          aria-label={`${actionLabel} note`}
          offlineMessage="Connect to edit your note"
          onPress={() => setIsEditing(true)}
        />
      </Row>
      {note && (
        <AppText variant="label" weight="regular" selectable>
          {note}
        </AppText>
      )}
      <CompactFact icon="lock-closed-outline" text="Only you can see this" />
      {isEditing && (
        <MessageSheet
          title="My note"
          description="The company never sees it."
          label="Note"
          placeholder="Who you spoke to, what to prepare, what to ask"
          initialText={note ?? ''}
          submitLabel="Save note"
          mutation={saveNote}
          onSubmit={(text) => saveNote.mutateAsync({ note: text }, { onSuccess: closeEditor })}
          onClose={closeEditor}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { marginTop: spacing.xs } });
