import type { PropsWithChildren } from 'react';
import { Button } from '../base/Button';
import { ActionBar } from '../screen/ActionBar';
import { BackHeader } from '../screen/Header';
import { Screen } from '../screen/Screen';
import { ScrollContent } from '../screen/ScrollContent';
import { Fieldset } from './Fieldset';

interface EditorLayoutProps extends PropsWithChildren {
  title: string;
  isSaving: boolean;
  onSave: () => void;
}

/** A screen whose only action is Save. `children` are its fields. */
export function EditorLayout({ title, isSaving, onSave, children }: EditorLayoutProps): React.JSX.Element {
  return (
    <Screen header={<BackHeader title={title} />}>
      <ScrollContent>
        <Fieldset isSaving={isSaving}>{children}</Fieldset>
      </ScrollContent>
      <ActionBar>
        <Button label="Save" offlineLabel="Connect to save" isBusy={isSaving} isFlexible onPress={onSave} />
      </ActionBar>
    </Screen>
  );
}
