import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { useDialog } from '@/contexts/DialogContext';

interface Guard {
  hasChanges: boolean;
  title: string;
  message: string;
  onDiscard(): void;
}

/** Asks before Cancel, Back or the back gesture drops changes. Call the result once they are saved. */
export function useLeaveGuard({ hasChanges, title, message, onDiscard }: Guard): () => void {
  const navigation = useNavigation();
  const dialog = useDialog();
  const mayLeave = useRef(false);

  usePreventRemove(hasChanges, async ({ data }) => {
    if (!mayLeave.current) {
      const question = { title, message, actions: ['Discard'], cancelLabel: 'Keep editing' };
      if (!(await dialog.ask({ ...question, isDestructive: true }))) return;
      onDiscard();
    }
    navigation.dispatch(data.action);
  });

  return () => {
    mayLeave.current = true;
  };
}
