import { useState } from 'react';

import { FailedState, LoadingState } from '@/components/ui/ListState';
import { ToastOutlet } from '@/components/ui/Overlays';
import { useHostState } from '@/contexts/HostContext';
import { PlaceContext, type Arrival } from '@/contexts/PlaceContext';
import { useStorage } from '@/contexts/ServicesContext';
import { ToastProvider } from '@/contexts/ToastContext';
import { useLoaded } from '@/hooks/useLoaded';
import { explainUnread } from '@/rules/failure';

import { HallScope } from './HallScope';
import { Shell } from './Shell';

function ChosenHall({
  conversationId,
  initialId,
}: {
  conversationId: string | null;
  initialId: string;
}) {
  const [choice, setChoice] = useState<{ hallId: string; arrival: Arrival }>({
    hallId: initialId,
    arrival: {},
  });
  const switchHall = (hallId: string, arrival: Arrival = {}) => setChoice({ hallId, arrival });
  return (
    <PlaceContext value={{ ...choice, conversationId, switchHall }}>
      <HallScope key={choice.hallId}>
        <Shell />
      </HallScope>
    </PlaceContext>
  );
}

function LastHallUsed() {
  const { lastHall } = useStorage();
  const [recalled, retry] = useLoaded(() => lastHall.recall());

  if (recalled.status === 'loading') return <LoadingState />;
  if (recalled.status === 'failed') {
    return (
      <FailedState
        title="Couldn't open your hall"
        message={explainUnread(recalled.error)}
        onRetry={retry}
      />
    );
  }
  return <ChosenHall conversationId={null} initialId={recalled.value} />;
}

/** The key starts everything afresh in each chat, so that nothing can cross from one to the next. */
export function Conversation() {
  const conversationId = useHostState('conversationId');
  return (
    <ToastProvider key={conversationId}>
      {conversationId === null ? (
        <LastHallUsed />
      ) : (
        <ChosenHall conversationId={conversationId} initialId={conversationId} />
      )}
      <ToastOutlet />
    </ToastProvider>
  );
}
