import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { DISCARD_CONFIRMATION, useConfirmedAction } from './useConfirmedAction';

interface EditorState {
  isDirty: boolean;
  isSaved: boolean;
  /** Leaves the screen after a save. The default goes back. */
  onSaved?: () => void;
}

/** Closes an editor screen once it has saved, and asks before any other exit discards changes. */
export function useEditorExit({ isDirty, isSaved, onSaved }: EditorState): void {
  const navigation = useNavigation();
  const confirmAction = useConfirmedAction();

  usePreventRemove(isDirty && !isSaved, ({ data }) => {
    confirmAction(DISCARD_CONFIRMATION, () => navigation.dispatch(data.action));
  });

  // An effect runs after the render that lifts the guard above.
  const leaveScreen = useEffectEvent(onSaved ?? navigation.goBack);
  useEffect(() => {
    if (isSaved) {
      leaveScreen();
    }
  }, [isSaved]);
}
