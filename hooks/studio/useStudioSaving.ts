import { useState } from 'react';

import { useDialog } from '@/contexts/DialogContext';
import { explain } from '@/rules/failure';
import type { Layers } from '@/rules/studio/layerEdits';
import { copyName, newTemplateName } from '@/rules/templates';
import { useAppDispatch } from '@/store/store.hooks';
import { saveTemplate } from '@/store/templates.thunks';

import { useTemplates } from '../cards/useTemplates';
import { useSingleRun } from '../useSingleRun';
import type { Visit } from './useStudioVisit';

const AS_COPY = 'Save as copy';

/** Asks for a name and saves. A built-in is only ever saved as a copy. */
export function useStudioSaving(
  { source, newId, masks }: Visit,
  layers: Layers,
  onSaved: (id: string) => void,
) {
  const dispatch = useAppDispatch();
  const dialog = useDialog();
  const { templates } = useTemplates();
  const [failed, setFailed] = useState<{ name: string; message: string }>();
  const original = source?.builtIn ? undefined : source;

  async function write(id: string, name: string) {
    await masks.write(layers);
    await dispatch(saveTemplate({ id, name, layers: [...layers] }));
  }

  const [save] = useSingleRun(async () => {
    const suggested = source ? copyName(source.name, templates) : newTemplateName(templates);
    const answer = await dialog.ask({
      title: 'Save template',
      nameField: { label: 'Template name', initial: failed?.name ?? original?.name ?? suggested },
      actions: original ? ['Save', AS_COPY] : ['Save'],
    });
    if (!answer) return;

    const isCopy = answer.action === AS_COPY;
    const id = original && !isCopy ? original.id : newId;
    await write(id, isCopy && answer.name === original?.name ? suggested : answer.name).then(
      () => onSaved(id),
      (error: unknown) => {
        const message = explain(
          error,
          "Couldn't save the template. It's still here, so try again.",
        );
        setFailed({ name: answer.name, message });
      },
    );
  });

  return { save, failure: failed?.message };
}
