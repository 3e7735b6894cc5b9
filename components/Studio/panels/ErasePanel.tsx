import { Notice } from '@/components/ui/Notice';
import { Segmented } from '@/components/ui/Segmented';
import { TextButton } from '@/components/ui/TextButton';
import { RANGES } from '@/constants/studio';
import type { Editor } from '@/hooks/studio/useEditor';
import type { Tools } from '@/hooks/studio/useStudioTools';
import { photosIn } from '@/rules/studio/layerEdits';
import { layerName } from '@/rules/studio/layerNames';

import { optionsOf } from './layerValue';
import { NumberRow } from '../controls/NumberRow';

const MODES = optionsOf({ erase: 'Erase', restore: 'Restore', pan: 'Pan' });

export function ErasePanel({ editor, tools }: { editor: Editor; tools: Tools }) {
  const { erased, brush, setBrush, importPhoto } = tools;
  const photos = photosIn(editor.layers);

  if (!erased) {
    return (
      <Notice message="Erase clears parts of a photo.">
        <TextButton label="Add a photo" onPress={importPhoto} />
      </Notice>
    );
  }
  return (
    <>
      {photos.length > 1 && (
        <Segmented
          label="Photo to erase"
          options={photos.map((photo) => ({
            value: photo.id,
            label: layerName(photo, editor.layers),
          }))}
          value={erased.id}
          onChange={editor.select}
        />
      )}
      <NumberRow
        label="Brush size"
        range={RANGES.brush}
        value={brush.size}
        onChange={(size) => setBrush({ ...brush, size })}
        onSettle={() => {}}
      />
      <Segmented
        label="Brush"
        options={MODES}
        value={brush.mode}
        onChange={(mode) => setBrush({ ...brush, mode })}
      />
    </>
  );
}
