import { randomUUID } from 'expo-crypto';

import { useDialog } from '@/contexts/DialogContext';
import { useToast } from '@/contexts/ToastContext';
import { copyName } from '@/rules/templates';
import { useAppDispatch } from '@/store/store.hooks';
import { deleteTemplate, saveTemplate } from '@/store/templates.thunks';
import type { Template } from '@/types/template';

import { useTemplates } from './useTemplates';

/** What the Manager can do to a template, each with its question and its message. */
export function useTemplateActions(onCopied: (copyId: string) => void) {
  const dispatch = useAppDispatch();
  const dialog = useDialog();
  const toast = useToast();
  const { templates } = useTemplates();

  async function rename(template: Template) {
    const answer = await dialog.ask({
      title: 'Rename template',
      nameField: { label: 'Template name', initial: template.name },
      actions: ['Rename'],
    });
    if (!answer) return;
    await dispatch(saveTemplate({ ...template, name: answer.name })).catch(
      toast.explaining("Couldn't rename the template"),
    );
  }

  function duplicate({ name, layers }: Template) {
    const id = randomUUID();
    dispatch(saveTemplate({ id, name: copyName(name, templates), layers })).then(
      () => onCopied(id),
      toast.explaining("Couldn't duplicate the template"),
    );
  }

  async function remove({ id, name }: Template) {
    const isConfirmed = await dialog.ask({
      title: `Delete “${name}”?`,
      message: "Your quotes stay as they are. This can't be undone.",
      actions: ['Delete'],
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await dispatch(deleteTemplate(id)).catch(toast.explaining("Couldn't delete the template"));
  }

  return { rename, duplicate, remove };
}
