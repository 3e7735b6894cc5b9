import { TemplateGrid } from '@/components/Card/TemplateGrid';
import { TemplateNotices } from '@/components/Card/TemplateNotices';
import { TemplateMenu } from '@/components/Templates/TemplateMenu';
import { LoadingState } from '@/components/ui/ListState';
import { Screen } from '@/components/ui/Screen';
import { TopBar } from '@/components/ui/TopBar';
import { BUILT_IN_TEMPLATES } from '@/constants/templates';
import { useSheet } from '@/contexts/SheetContext';
import { useQuoteOrPlaceholder } from '@/hooks/cards/useQuoteOrPlaceholder';
import { useTemplates } from '@/hooks/cards/useTemplates';
import { useGoBack } from '@/hooks/useGoBack';
import type { ScreenProps } from '@/types/routes';
import type { Template } from '@/types/template';

export function TemplatesScreen({ route, navigation }: ScreenProps<'Templates'>) {
  const { quoteId, savedId } = route.params;
  const goBack = useGoBack();
  const sheet = useSheet();
  const quote = useQuoteOrPlaceholder(quoteId);
  const own = useTemplates();

  const openMenu = (template: Template) =>
    sheet.open(
      template.name,
      <TemplateMenu
        template={template}
        onEdit={() => navigation.navigate('Studio', { quoteId, templateId: template.id })}
        onCopied={(copyId) => navigation.setParams({ savedId: copyId })}
      />,
    );

  return (
    <Screen>
      <TopBar title="Templates" onLeave={goBack} />
      <TemplateNotices {...own} />
      {own.status === 'loading' ? (
        <LoadingState />
      ) : (
        <TemplateGrid
          templates={[...own.templates, ...BUILT_IN_TEMPLATES]}
          quote={quote}
          shownId={savedId}
          isManaging
          onChoose={openMenu}
          onNew={() => navigation.navigate('Studio', { quoteId })}
        />
      )}
    </Screen>
  );
}
