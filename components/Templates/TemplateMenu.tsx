import { Menu } from '@/components/ui/Menu';
import { useTemplateActions } from '@/hooks/cards/useTemplateActions';
import type { Template } from '@/types/template';

interface TemplateMenuProps {
  template: Template;
  onEdit(): void;
  onCopied(copyId: string): void;
}

export function TemplateMenu({ template, onEdit, onCopied }: TemplateMenuProps) {
  const { rename, duplicate, remove } = useTemplateActions(onCopied);
  const isOwn = !template.builtIn;
  return (
    <Menu
      items={[
        { label: isOwn ? 'Edit' : 'Edit a copy', icon: 'brush-outline', onPress: onEdit },
        isOwn && { label: 'Rename', icon: 'create-outline', onPress: () => rename(template) },
        { label: 'Duplicate', icon: 'duplicate-outline', onPress: () => duplicate(template) },
        isOwn && {
          label: 'Delete',
          icon: 'trash-outline',
          isDestructive: true,
          onPress: () => remove(template),
        },
      ]}
    />
  );
}
