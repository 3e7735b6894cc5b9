import { useDialog } from '@/contexts/DialogContext';
import { useStorage } from '@/contexts/ServicesContext';
import { useToast } from '@/contexts/ToastContext';
import { counted } from '@/rules/text';
import {
  bringOver,
  createHall,
  deleteHall,
  previewBringOver,
  updateHall,
} from '@/store/hall.thunks';
import { useAppDispatch } from '@/store/store.hooks';
import type { HallChoice } from '@/types/hall';

/** What can be done to a hall, each with its question. A failure is shown, and resolves undefined. */
export function useHallActions() {
  const dispatch = useAppDispatch();
  const storage = useStorage();
  const dialog = useDialog();
  const toast = useToast();

  const askName = (title: string, action: string, initial: string) =>
    dialog.ask({ title, actions: [action], nameField: { label: 'Hall name', initial } });

  async function create(): Promise<HallChoice | undefined> {
    const answer = await askName('New hall', 'Create', '');
    return answer ? { id: await dispatch(createHall(answer.name)), label: answer.name } : undefined;
  }

  async function rename(hall: HallChoice) {
    const answer = await askName('Rename hall', 'Rename', hall.label);
    // A label such as "This chat" is true only from here, so it must not be kept as a name.
    if (answer && answer.name !== hall.label)
      await dispatch(updateHall(hall.id, { name: answer.name }));
  }

  async function bringHere(hall: HallChoice) {
    const { added, updated } = await dispatch(previewBringOver(hall.id));
    if (added + updated === 0) return toast.success('Its quotes are all here already');
    const isConfirmed = await dialog.ask({
      title: 'Bring its quotes here?',
      message: `This adds ${counted(added, 'quote')}${updated > 0 ? ` and updates ${updated}` : ''}. “${hall.label}” keeps its own.`,
      actions: ['Bring over'],
    });
    if (!isConfirmed) return;
    const done = await dispatch(bringOver(hall.id));
    toast.success(
      done.added > 0
        ? `Added ${counted(done.added, 'quote')}`
        : `Updated ${counted(done.updated, 'quote')}`,
    );
  }

  async function remove(hall: HallChoice) {
    // Counted from the pages: a summary may be behind.
    const { quotes } = await storage.halls.read(hall.id);
    const isConfirmed = await dialog.ask({
      title: `Delete “${hall.label}”?`,
      message: `It holds ${counted(quotes.length, 'quote')}. This can't be undone.`,
      actions: ['Delete'],
      isDestructive: true,
    });
    if (isConfirmed) await dispatch(deleteHall(hall.id));
    return isConfirmed !== null;
  }

  return {
    create: () => create().catch(toast.explaining("Couldn't create the hall")),
    rename: (hall: HallChoice) => rename(hall).catch(toast.explaining("Couldn't rename the hall")),
    bringHere: (hall: HallChoice) =>
      bringHere(hall).catch(toast.explaining("Couldn't bring them all over, try again")),
    remove: (hall: HallChoice) => remove(hall).catch(toast.explaining("Couldn't delete the hall")),
  };
}
