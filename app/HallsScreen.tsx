import { HallRow } from '@/components/Halls/HallRow';
import { FailedState, LoadingState } from '@/components/ui/ListState';
import { Screen, ScreenBody } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { TopBar } from '@/components/ui/TopBar';
import { usePlace } from '@/contexts/PlaceContext';
import { useHallActions } from '@/hooks/hall/useHallActions';
import { useHalls, type ListedHall } from '@/hooks/hall/useHalls';
import { useGoBack } from '@/hooks/useGoBack';
import { explainUnread } from '@/rules/failure';
import { FIRST_HALL_ID } from '@/rules/halls';

export function HallsScreen() {
  const goBack = useGoBack();
  const { hallId, conversationId, switchHall } = usePlace();
  const [halls, reload] = useHalls();
  const { create } = useHallActions();

  async function createAndOpen() {
    const hall = await create();
    if (hall) switchHall(hall.id);
  }

  function moveOnFrom(deleted: ListedHall, listed: readonly ListedHall[]) {
    const nextId = conversationId ?? listed.find(({ isOpen }) => !isOpen)?.id ?? FIRST_HALL_ID;
    if (deleted.isOpen && nextId !== hallId) switchHall(nextId);
    else reload();
  }

  return (
    <Screen>
      <TopBar title="Halls" onLeave={goBack}>
        <TextButton label="New hall" icon="add" variant="strong" onPress={createAndOpen} />
      </TopBar>
      {halls.status === 'loading' && <LoadingState />}
      {halls.status === 'failed' && (
        <FailedState
          title="Couldn't list your halls"
          message={explainUnread(halls.error)}
          onRetry={reload}
        />
      )}
      {halls.status === 'ready' && (
        <ScreenBody>
          {halls.value.map((hall) => (
            <HallRow
              key={hall.id}
              hall={hall}
              onOpen={() => (hall.isOpen ? goBack() : switchHall(hall.id))}
              onChanged={reload}
              onDeleted={() => moveOnFrom(hall, halls.value)}
            />
          ))}

          <Text variant="caption" color="secondary">
            {conversationId === null
              ? 'Keep a hall for each group. Quipsake opens in the last one you used.'
              : 'Each chat has its own hall. When someone joins or leaves, the chat gets a new one, and you can bring the old quotes over.'}
          </Text>
        </ScreenBody>
      )}
    </Screen>
  );
}
