import { CardPreview } from '@/components/Card/CardPreview';
import { Screen } from '@/components/ui/Screen';
import { TopBar } from '@/components/ui/TopBar';
import { BUILT_IN_TEMPLATES } from '@/constants/templates';
import { useHost } from '@/contexts/HostContext';
import { useTemplates } from '@/hooks/cards/useTemplates';
import { useGoBack } from '@/hooks/useGoBack';
import { selectQuote } from '@/store/hall.selectors';
import { useAppSelector } from '@/store/store.hooks';
import type { ScreenProps } from '@/types/routes';

export function CardPreviewScreen({ route, navigation }: ScreenProps<'CardPreview'>) {
  const { quoteId, templateId } = route.params;
  const host = useHost();
  const goBack = useGoBack();
  const quote = useAppSelector((state) => selectQuote(state, quoteId));
  const { templates } = useTemplates();
  const template = [...BUILT_IN_TEMPLATES, ...templates].find(({ id }) => id === templateId);

  function finish() {
    // A slow host must not close the drawer on someone who has moved on.
    if (!navigation.isFocused()) return;
    host.collapse();
    navigation.popTo('Hall');
  }

  return (
    <Screen>
      <TopBar title={template?.name ?? 'Card'} onLeave={goBack} />
      {quote && template && (
        <CardPreview
          card={{ layers: template.layers, quote }}
          onStaged={finish}
          onEditTemplate={() => navigation.navigate('Studio', { quoteId, templateId })}
        />
      )}
    </Screen>
  );
}
