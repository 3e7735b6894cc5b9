import { Notice } from '@/components/ui/Notice';
import { Pinned } from '@/components/ui/Screen';
import { TextButton } from '@/components/ui/TextButton';
import type { useTemplates } from '@/hooks/cards/useTemplates';
import { counted } from '@/rules/text';

/** Says why some of the user's templates are not in a list, if any are not. */
export function TemplateNotices({ failure, damagedCount, retry }: ReturnType<typeof useTemplates>) {
  if (!failure && damagedCount === 0) return null;

  const damage = `${counted(damagedCount, 'damaged template')} couldn't be opened. Nothing was deleted.`;
  return (
    <Pinned>
      <Notice tone="failure" message={failure ?? damage}>
        {failure && <TextButton label="Retry" onPress={retry} />}
      </Notice>
    </Pinned>
  );
}
