import { useState } from 'react';

import { exportCard } from '@/canvas/card.exporter';
import type { Card } from '@/canvas/card.renderer';
import { usePlace } from '@/contexts/PlaceContext';
import { useServices, useStorage } from '@/contexts/ServicesContext';
import { useToast } from '@/contexts/ToastContext';
import { explain, Refusal } from '@/rules/failure';

import { useSingleRun } from '../useSingleRun';

export const NOT_CREATED = "Couldn't create the card, try again";
const HOST_PATIENCE_MS = 8000;

export type DeliveryProblem = { kind: 'failed'; message: string } | { kind: 'denied' };

function unlessSilent<Answer>(answer: Promise<Answer>): Promise<Answer> {
  return new Promise((resolve, reject) => {
    const giveUp = () => reject(new Refusal("The chat didn't answer, try again"));
    const timer = setTimeout(giveUp, HOST_PATIENCE_MS);
    void answer.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

/** Send and Save to Photos, which each make the full-scale file first. */
export function useCardDelivery(card: Card, onStaged: () => void) {
  const services = useServices();
  const { cardFiles } = useStorage();
  const { conversationId } = usePlace();
  const toast = useToast();
  const [problem, setProblem] = useState<DeliveryProblem | null>(null);

  async function deliver(handOver: (uri: string) => Promise<void>, otherwise: string) {
    const fail = (message: string) => setProblem({ kind: 'failed', message });
    setProblem(null);
    await exportCard(card, services)
      .then((jpeg) => cardFiles.write(jpeg))
      .then(handOver, () => fail(NOT_CREATED))
      .catch((error: unknown) => fail(explain(error, otherwise)));
  }

  async function insert(uri: string) {
    const outcome = await unlessSilent(services.host.insertImage(uri, conversationId));
    if (outcome === 'staged') onStaged();
  }

  async function addToPhotos(uri: string) {
    if ((await services.photoLibrary.save(uri)) === 'saved') toast.success('Saved');
    else setProblem({ kind: 'denied' });
  }

  const [send, isSending] = useSingleRun(() =>
    deliver(insert, "Couldn't add the card to the chat, try again"),
  );
  const [save, isSaving] = useSingleRun(() =>
    deliver(addToPhotos, "Couldn't save the card, try again"),
  );
  return { send, isSending, save, isSaving, problem };
}
