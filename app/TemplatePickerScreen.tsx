import { TemplateGrid } from '@/components/Card/TemplateGrid';
import { TemplateNotices } from '@/components/Card/TemplateNotices';
import { Screen } from '@/components/ui/Screen';
import { TextButton } from '@/components/ui/TextButton';
import { TopBar } from '@/components/ui/TopBar';
import { BUILT_IN_TEMPLATES } from '@/constants/templates';
import { useTemplates } from '@/hooks/cards/useTemplates';
import { useGoBack } from '@/hooks/useGoBack';
import { selectQuote } from '@/store/hall.selectors';
import { useAppSelector } from '@/store/store.hooks';
import type { ScreenProps } from '@/types/routes';

export function TemplatePickerScreen({ route, navigation }: ScreenProps<'TemplatePicker'>) {
  const { quoteId, savedId } = route.params;
  const goBack = useGoBack();
  const quote = useAppSelector((state) => selectQuote(state, quoteId));
  const own = useTemplates();

  return (
    <Screen>
      <TopBar title="Choose a template" onLeave={goBack}>
        <TextButton
          label="Manage"
          variant="strong"
          onPress={() => navigation.navigate('Templates', { quoteId })}
        />
      </TopBar>
      <TemplateNotices {...own} />
      {quote && (
        <TemplateGrid
          templates={[...BUILT_IN_TEMPLATES, ...own.templates]}
          quote={quote}
          shownId={savedId}
          onChoose={({ id }) => navigation.navigate('CardPreview', { quoteId, templateId: id })}
          onNew={
            own.status === 'loading' ? undefined : () => navigation.navigate('Studio', { quoteId })
          }
        />
      )}
    </Screen>
  );
}
