import { useState } from 'react';
import { Keyboard } from 'react-native';

import { fillFrom, restored, withFill, withoutFill } from '@/rules/paste/filling';
import { sizeProblem } from '@/rules/paste/readPaste';
import { isBlank } from '@/rules/text';
import type { Draft } from '@/types/draft';
import type { Fill } from '@/types/paste';

import { usePasteReader } from './usePasteReader';

interface CaptureForm {
  draft: Draft;
  /** What a share has already put in the draft. */
  shared: Fill | undefined;
  /** The hall that Capture is saving to. */
  targetId: string;
  change(change: Partial<Draft>): void;
  openAddMany(): void;
}

/** Fills Capture's form from what is pasted, and remembers enough to take it back. */
export function useCapturePaste({ draft, shared, targetId, change, openAddMany }: CaptureForm) {
  const read = usePasteReader(openAddMany, targetId);
  const [fill, setFill] = useState(shared ?? null);
  const unfilled = withoutFill(draft, fill);

  function apply(next: Fill) {
    change(withFill(unfilled, next));
    setFill(next);
    // The keyboard would hide the speaker and date that were just filled in.
    if (next.note) Keyboard.dismiss();
  }

  // A phone reports a paste into the field as one change, like any other.
  function changeText(text: string) {
    if (!isBlank(draft.text) && !sizeProblem(text)) return change({ text });
    void read(text, (message) =>
      message ? apply(fillFrom(text, message, unfilled)) : change({ text }),
    );
  }

  const isUnedited = fill?.text === draft.text;
  return {
    paste: (text: string) => read(text, (message) => apply(fillFrom(text, message, unfilled))),
    changeText,
    /** Gone once the text is edited, when restoring it would lose the edit. */
    note:
      isUnedited && fill.note ? { message: fill.note, restore: () => apply(restored(fill)) } : null,
  };
}
