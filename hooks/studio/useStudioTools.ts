import { useState } from 'react';

import { photosIn } from '@/rules/studio/layerEdits';
import type { Brush } from '@/types/studio';
import type { Layer } from '@/types/template';

import { useBackButton } from '../useBackButton';
import type { Editor } from './useEditor';
import { usePhotoImport } from './usePhotoImport';

type Tool = 'Text' | 'Shape' | 'Photo' | 'Erase' | 'Layers';

const FIRST_BRUSH: Brush = { mode: 'erase', size: 32 };

/** What the dock has open: a tool, one property of the selected layer, or neither. */
export function useStudioTools(editor: Editor) {
  const [{ tool, property }, setOpen] = useState<{ tool?: Tool; property?: string }>({});
  const [brush, setBrush] = useState(FIRST_BRUSH);
  const [importPhoto, isImporting] = usePhotoImport(editor);

  const photos = tool === 'Erase' ? photosIn(editor.layers) : [];

  // A property stays open from layer to layer, but does not spring back after a look at the bare card.
  if (property && !editor.selected) setOpen({});

  const close = () => setOpen({});
  useBackButton(close, tool !== undefined || property !== undefined);

  function toggleTool(chosen: Tool) {
    if (chosen === 'Photo') importPhoto();
    if (chosen === 'Photo' || chosen === tool) return close();
    setOpen({ tool: chosen });
  }

  return {
    tool,
    property,
    brush,
    /** The photo under the brush, while the Erase tool is open and there is one. */
    erased: photos.find((photo) => photo === editor.selected) ?? photos.at(-1),
    isImporting,
    toggleTool,
    toggleProperty: (chosen: string) => setOpen(chosen === property ? {} : { property: chosen }),
    add(layer: Layer) {
      editor.add(layer);
      setOpen(layer.kind === 'text' && layer.binding === 'static' ? { property: 'Words' } : {});
    },
    setBrush,
    importPhoto,
  };
}

export type Tools = ReturnType<typeof useStudioTools>;
