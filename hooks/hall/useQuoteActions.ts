import { setStringAsync } from 'expo-clipboard';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

import { useDialog } from '@/contexts/DialogContext';
import { useToast } from '@/contexts/ToastContext';
import { cite } from '@/rules/citation';
import { deleteQuote, moveQuote, toggleReaction } from '@/store/quote.thunks';
import { selectSettings } from '@/store/settings.slice';
import { useAppDispatch, useAppSelector } from '@/store/store.hooks';
import type { HallChoice } from '@/types/hall';
import type { Quote, ReactionEmoji } from '@/types/quote';

/** What can be done to a saved quote, each with its question and its message. */
export function useQuoteActions() {
  const dispatch = useAppDispatch();
  const dialog = useDialog();
  const toast = useToast();
  const citationStyle = useAppSelector((state) => selectSettings(state).citationStyle);

  function react(quote: Quote, emoji: ReactionEmoji) {
    // Not every device can buzz.
    impactAsync(ImpactFeedbackStyle.Light).catch(() => {});
    dispatch(toggleReaction(quote.id, emoji)).catch(
      toast.explaining("Couldn't save your reaction"),
    );
  }

  async function copyCitation(quote: Quote) {
    if (await setStringAsync(cite(quote, citationStyle)).catch(() => false))
      toast.success('Copied');
    else toast.failure("Couldn't copy the citation");
  }

  function move(quote: Quote, hall: HallChoice) {
    dispatch(moveQuote(quote.id, hall.id)).then(
      () => toast.success(`Moved to ${hall.label}`),
      toast.explaining("Couldn't move the quote"),
    );
  }

  async function remove(quote: Quote) {
    const isConfirmed = await dialog.ask({
      title: 'Delete this quote?',
      message: "Its reactions go with it. This can't be undone.",
      actions: ['Delete'],
      isDestructive: true,
    });
    if (isConfirmed)
      dispatch(deleteQuote(quote.id)).catch(toast.explaining("Couldn't delete the quote"));
  }

  return { react, copyCitation, move, remove };
}
