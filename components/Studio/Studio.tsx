import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { TopBar } from '@/components/ui/TopBar';
import { useEditor } from '@/hooks/studio/useEditor';
import { useScene } from '@/hooks/studio/useScene';
import { useStudioDraft } from '@/hooks/studio/useStudioDraft';
import { useStudioLayout } from '@/hooks/studio/useStudioLayout';
import { useStudioSaving } from '@/hooks/studio/useStudioSaving';
import { useStudioTools } from '@/hooks/studio/useStudioTools';
import type { Visit } from '@/hooks/studio/useStudioVisit';
import type { QuoteContent } from '@/types/quote';

import { Dock } from './Dock';
import { useStyles } from './Studio.styles';
import { StudioNotice } from './StudioNotice';
import { Workbench } from './Workbench';

interface StudioProps {
  visit: Visit;
  quote: QuoteContent;
  onLeave(): void;
  onSaved(templateId: string): void;
}

export function Studio({ visit, quote, onLeave, onSaved }: StudioProps) {
  const styles = useStyles();
  const [layout, onLayout] = useStudioLayout();
  const editor = useEditor(visit.resumed ?? visit.baseline);
  const tools = useStudioTools(editor);
  const restoredId = tools.brush.mode === 'restore' ? tools.erased?.id : undefined;
  const { items, flaws } = useScene(editor.layers, quote, visit.masks, restoredId);
  const dropDraft = useStudioDraft(visit, editor);
  const { save, failure } = useStudioSaving(visit, editor.layers, (templateId) => {
    dropDraft();
    onSaved(templateId);
  });

  return (
    <View onLayout={onLayout} style={styles.studio}>
      {!layout.isCramped && (
        <>
          <TopBar title="Studio" leave="Cancel" onLeave={onLeave}>
            <IconButton
              label="Undo"
              icon="arrow-undo-outline"
              disabled={!editor.canUndo}
              onPress={editor.undo}
            />
            <IconButton
              label="Redo"
              icon="arrow-redo-outline"
              disabled={!editor.canRedo}
              onPress={editor.redo}
            />
            <Button
              label="Save"
              icon={layout.isNarrow ? undefined : 'checkmark'}
              shape="pill"
              onPress={save}
              style={styles.save}
            />
          </TopBar>
          <StudioNotice failure={failure} />
        </>
      )}
      <View style={[styles.fill, layout.isWide && styles.sideBySide]}>
        <Workbench
          editor={editor}
          items={items}
          masks={visit.masks}
          showsSelection={!layout.isCramped}
          tools={tools}
        />
        <Dock editor={editor} tools={tools} flaws={flaws} layout={layout} />
      </View>
    </View>
  );
}
