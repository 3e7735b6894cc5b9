import { Keyboard } from 'react-native';

import { overlaySlot } from './overlaySlot';

interface Question {
  title: string;
  message?: string;
  /** Asks for the name of a hall or a template. */
  nameField?: { label: string; initial: string };
  /** The main action first. */
  actions: readonly string[];
  isDestructive?: boolean;
  cancelLabel?: string;
}

interface Answer {
  action: string;
  name: string;
}

export interface DialogRequest extends Question {
  /** Null cancels. */
  answer(answer: Answer | null): void;
}

const [DialogProvider, useShownDialog, useSetDialog] = overlaySlot<DialogRequest>('DialogContext');
export { DialogProvider, useShownDialog };

export function useDialog() {
  const setDialog = useSetDialog();

  /** Resolves null when canceled, or when another question takes its place. */
  function ask(question: Question): Promise<Answer | null> {
    Keyboard.dismiss();
    return new Promise((resolve) => {
      const answer = (given: Answer | null) => {
        setDialog((shown) => (shown?.answer === answer ? null : shown));
        resolve(given);
      };
      setDialog((replaced) => {
        if (replaced) queueMicrotask(() => replaced.answer(null));
        return { ...question, answer };
      });
    });
  }

  return { ask };
}
