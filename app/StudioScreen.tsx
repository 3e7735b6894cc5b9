import { Studio } from '@/components/Studio/Studio';
import { StudioObstacle } from '@/components/Studio/StudioObstacle';
import { Screen } from '@/components/ui/Screen';
import { TopBar } from '@/components/ui/TopBar';
import { useQuoteOrPlaceholder } from '@/hooks/cards/useQuoteOrPlaceholder';
import { useStudioVisit } from '@/hooks/studio/useStudioVisit';
import { useGoBack } from '@/hooks/useGoBack';
import type { ScreenProps } from '@/types/routes';

export function StudioScreen({ route, navigation }: ScreenProps<'Studio'>) {
  const { templateId, quoteId } = route.params;
  const goBack = useGoBack();
  const quote = useQuoteOrPlaceholder(quoteId);
  const entry = useStudioVisit(templateId);

  function showSaved(savedId: string) {
    const isFromManager = navigation.getState().routes.some(({ name }) => name === 'Templates');
    if (quoteId && !isFromManager) navigation.popTo('TemplatePicker', { quoteId, savedId });
    else navigation.popTo('Templates', { quoteId, savedId });
  }

  return (
    <Screen>
      {entry.visit ? (
        <Studio
          key={entry.visit.newId}
          visit={entry.visit}
          quote={quote}
          onLeave={goBack}
          onSaved={showSaved}
        />
      ) : (
        <>
          <TopBar title="Studio" leave="Cancel" onLeave={goBack} />
          <StudioObstacle
            entry={entry}
            onManage={() => navigation.popTo('Templates', { quoteId })}
          />
        </>
      )}
    </Screen>
  );
}
