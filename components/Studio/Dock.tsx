import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { Inert } from '@/components/ui/Inert';
import { Text } from '@/components/ui/Text';
import { TIGHT_SCALE } from '@/design';
import type { Editor } from '@/hooks/studio/useEditor';
import type { Flaws } from '@/hooks/studio/useScene';
import type { StudioLayout } from '@/hooks/studio/useStudioLayout';
import type { Tools } from '@/hooks/studio/useStudioTools';

import { useStyles } from './Dock.styles';
import { LayerBar, LayerTitle } from './LayerBar';
import { AddPanel } from './panels/AddPanel';
import { ErasePanel } from './panels/ErasePanel';
import { LayersPanel } from './panels/LayersPanel';
import { propertiesOf } from './properties/propertiesOf';
import { PropertyChips } from './PropertyChips';
import { ToolTiles } from './ToolTiles';

function Panel({ isSunken, children }: { isSunken?: boolean; children: ReactNode }) {
  const styles = useStyles();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
      style={[styles.scroller, isSunken && styles.sunken]}
      contentContainerStyle={styles.panel}
    >
      {children}
    </ScrollView>
  );
}

interface DockProps {
  editor: Editor;
  tools: Tools;
  flaws: Flaws;
  layout: StudioLayout;
}

/** The controls, under the canvas or beside it. Where room is short, only what is in use stays. */
export function Dock({ editor, tools, flaws, layout }: DockProps) {
  const styles = useStyles();
  const { tool } = tools;
  const selection = editor.selected && { layer: editor.selected, editor };
  const properties = selection ? propertiesOf(selection, tools.importPhoto, layout.isCramped) : [];
  const open = properties.find(({ name }) => name === tools.property);
  const isBare = layout.isCramped || (layout.isShort && (open !== undefined || tool === 'Layers'));

  return (
    <View
      style={[
        styles.dock,
        layout.isWide ? styles.beside : [styles.below, tool === 'Layers' && styles.listing],
        layout.isCramped && styles.cramped,
      ]}
    >
      <View style={styles.column}>
        <View style={layout.isCramped ? styles.scroller : styles.shelf}>
          {(tool === 'Text' || tool === 'Shape') && (
            <Panel>
              <AddPanel tool={tool} layers={editor.layers} onAdd={tools.add} />
            </Panel>
          )}
          {tool === 'Erase' && (
            <Panel>
              <ErasePanel editor={editor} tools={tools} />
            </Panel>
          )}
          {tool === 'Layers' && (
            <LayersPanel editor={editor} onDone={() => tools.toggleTool(tool)} />
          )}
          {!tool && !selection && (
            <Text color="secondary" maxScale={TIGHT_SCALE} centered style={styles.hint}>
              Tap a part of the card to change it, or add something new.
            </Text>
          )}
          {!tool && selection && (
            <>
              {(!isBare || (layout.isWide && !layout.isCramped)) && (
                <LayerBar {...selection}>
                  <LayerTitle {...selection} flaw={flaws[selection.layer.id]} />
                </LayerBar>
              )}
              {open && (
                <Panel key={open.name} isSunken>
                  {open.panel}
                </Panel>
              )}
              {/* Folded and not removed, so that the row keeps its scroll position. */}
              <Inert
                key={selection.layer.id}
                when={layout.isCramped}
                style={[styles.chips, layout.isCramped && styles.folded]}
              >
                <PropertyChips
                  properties={properties}
                  open={open}
                  onToggle={tools.toggleProperty}
                />
              </Inert>
            </>
          )}
        </View>
        {!isBare && (
          <View style={styles.tools}>
            <ToolTiles tools={tools} />
          </View>
        )}
      </View>
    </View>
  );
}
