import { View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import type { Editor } from '@/hooks/studio/useEditor';
import { reorderedIndex } from '@/rules/studio/layerEdits';

import { LayerList } from './LayerList';
import { useStyles } from '../controls/controls.styles';
import { DoneButton } from '../DoneButton';
import { LayerBar } from '../LayerBar';

const STEPS = [
  { move: 'forward', label: 'Bring forward', icon: 'arrow-up' },
  { move: 'backward', label: 'Send backward', icon: 'arrow-down' },
] as const;

export function LayersPanel({ editor, onDone }: { editor: Editor; onDone(): void }) {
  const styles = useStyles();
  const { selected, layers } = editor;
  return (
    <>
      <LayerList editor={editor} />
      <View style={styles.row}>
        <View style={styles.fill}>
          {selected && (
            <LayerBar layer={selected} editor={editor}>
              {STEPS.map(({ move, ...button }) => (
                <IconButton
                  key={move}
                  {...button}
                  size="md"
                  disabled={reorderedIndex(layers, selected.id, move) === null}
                  onPress={() => editor.reorder(selected, move)}
                />
              ))}
            </LayerBar>
          )}
        </View>
        <DoneButton onPress={onDone} />
      </View>
    </>
  );
}
