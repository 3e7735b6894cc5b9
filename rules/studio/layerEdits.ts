import { CARD } from '@/constants/card';
import { LIMITS } from '@/constants/limits';
import { RANGES } from '@/constants/studio';
import type { Layer } from '@/types/template';

import { counted } from '../text';
import { keepOnCard } from './frames';
import { clamp } from './geometry';
import type { Moved } from './hold';

export type Layers = readonly Layer[];

/** Card pixels between a layer and its duplicate. */
const STAGGER = 40;

const restack = (layers: Layers): Layers =>
  layers.map((layer, z) => (layer.z === z ? layer : { ...layer, z }));

const insertAt = (layers: Layers, index: number, layer: Layer) =>
  restack([...layers.slice(0, index), layer, ...layers.slice(index)]);

/** The ground is the lowest layer, if that is a rectangle as large as the card. */
export function groundOf([lowest]: Layers) {
  const isRectangle = lowest?.kind === 'shape' && lowest.shapeType === 'rect';
  return isRectangle && lowest.w >= CARD.width && lowest.h >= CARD.height ? lowest : undefined;
}

export const photosIn = (layers: Layers) => layers.filter((layer) => layer.kind === 'image');

/** Why there is no room for another layer of this kind, or null when there is. */
export function roomProblem(layers: Layers, kind: Layer['kind']): string | null {
  const isFull = layers.length >= LIMITS.layersInTemplate;
  if (!isFull && (kind !== 'image' || photosIn(layers).length < LIMITS.photosInTemplate))
    return null;
  const most = isFull
    ? counted(LIMITS.layersInTemplate, 'layer')
    : counted(LIMITS.photosInTemplate, 'photo');
  return `A template holds up to ${most}`;
}

/** A photo goes just above the ground and any photos lying on it; anything else goes on top. */
export function addLayer(layers: Layers, layer: Layer): Layers {
  const ground = groundOf(layers);
  const aboveBackdrop = layers.findIndex((other) => other !== ground && other.kind !== 'image');
  const isTucked = layer.kind === 'image' && aboveBackdrop >= 0;
  return insertAt(layers, isTucked ? aboveBackdrop : layers.length, layer);
}

export const removeLayer = (layers: Layers, id: string): Layers =>
  restack(layers.filter((layer) => layer.id !== id));

export const patchLayer = <Kind extends Layer>(
  layers: Layers,
  id: string,
  patch: Partial<Kind>,
): Layers => layers.map((layer) => (layer.id === id ? keepOnCard({ ...layer, ...patch }) : layer));

/** Pinched text grows with its box. A handle changes only the box, and the text is fitted again. */
export function placeLayer(layers: Layers, { id, frame, growth }: Moved): Layers {
  const layer = layers.find((other) => other.id === id);
  if (layer?.kind !== 'text' || growth === 1) return patchLayer(layers, id, frame);
  const fontSize = clamp(Math.round(layer.fontSize * growth), RANGES.fontSize);
  return patchLayer(layers, id, { ...frame, fontSize });
}

export function duplicateLayer(layers: Layers, id: string, copyId: string): Layers {
  const index = layers.findIndex((layer) => layer.id === id);
  const layer = layers[index];
  if (!layer) return layers;
  const copy = { ...layer, id: copyId, x: layer.x + STAGGER, y: layer.y + STAGGER, locked: false };
  return insertAt(layers, index + 1, keepOnCard(copy));
}

export type Reordering = 'back' | 'backward' | 'forward' | 'front';

/** Where a reordering takes a layer, or null if nowhere. Nothing goes behind a locked ground. */
export function reorderedIndex(layers: Layers, id: string, move: Reordering): number | null {
  const from = layers.findIndex((layer) => layer.id === id);
  const range = { min: groundOf(layers)?.locked ? 1 : 0, max: layers.length - 1 };
  const wanted = { back: range.min, backward: from - 1, forward: from + 1, front: range.max }[move];
  const to = clamp(wanted, range);
  return from < range.min || to === from ? null : to;
}

export function reorderLayer(layers: Layers, id: string, move: Reordering): Layers {
  const layer = layers.find((other) => other.id === id);
  const to = reorderedIndex(layers, id, move);
  return layer && to !== null ? insertAt(removeLayer(layers, id), to, layer) : layers;
}
