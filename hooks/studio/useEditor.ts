import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { useToast } from '@/contexts/ToastContext';
import {
  commit,
  redo,
  settle,
  shownIn,
  startHistory,
  tryOut,
  undo,
  type Edit,
} from '@/rules/studio/history';
import {
  addLayer,
  duplicateLayer,
  patchLayer,
  removeLayer,
  reorderLayer,
  roomProblem,
  type Layers,
  type Reordering,
} from '@/rules/studio/layerEdits';
import type { Layer } from '@/types/template';

/** The layers being edited, with their history and the selection. */
export function useEditor(initial: Layers) {
  const toast = useToast();
  const [history, setHistory] = useState(() => startHistory(initial));
  // It outlives its layer, so that undoing a deletion selects the layer again.
  const [selectedId, setSelectedId] = useState(
    () =>
      initial.find((layer) => layer.kind === 'text' && layer.binding === 'quoteText')?.id ?? null,
  );
  const layers = shownIn(history);

  const apply = (edit: Edit<Layers>) => setHistory((known) => commit(known, edit));

  function insert(kind: Layer['kind'], edit: (layers: Layers, id: string) => Layers) {
    const problem = roomProblem(layers, kind);
    if (problem) return toast.failure(problem);
    const id = randomUUID();
    apply((known) => (roomProblem(known, kind) ? known : edit(known, id)));
    setSelectedId(id);
  }

  return {
    layers,
    selected: layers.find(({ id }) => id === selectedId),
    isSettled: history.trial === null,
    canUndo: history.past.length > 0 || history.trial !== null,
    canRedo: history.future.length > 0 && history.trial === null,
    select: setSelectedId,
    apply,
    change: ({ id }: Layer, patch: Partial<Layer>) =>
      apply((known) => patchLayer(known, id, patch)),
    /** Shows a change while its control is still moving. `settle` makes one step of it. */
    preview({ id }: Layer, patch: Partial<Layer>) {
      const control = [id, ...Object.keys(patch)].join();
      setHistory((known) => tryOut(known, control, (before) => patchLayer(before, id, patch)));
    },
    settle: () => setHistory(settle),
    undo: () => setHistory(undo),
    redo: () => setHistory(redo),
    add: (layer: Layer) => insert(layer.kind, (known, id) => addLayer(known, { ...layer, id })),
    duplicate: (layer: Layer) =>
      insert(layer.kind, (known, id) => duplicateLayer(known, layer.id, id)),
    remove: ({ id }: Layer) => apply((known) => removeLayer(known, id)),
    reorder: ({ id }: Layer, move: Reordering) => apply((known) => reorderLayer(known, id, move)),
  };
}

export type Editor = ReturnType<typeof useEditor>;

/** What a control of one layer is given. */
export interface LayerProps<Kind extends Layer = Layer> {
  layer: Kind;
  editor: Editor;
}
