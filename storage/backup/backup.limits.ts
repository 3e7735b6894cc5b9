import { LIMITS } from '@/constants/limits';
import { megabytes } from '@/rules/backup';
import { filesOf } from '@/rules/photoPaths';
import { counted, utf8Length } from '@/rules/text';
import type { BackedUpHall } from '@/types/backup';
import type { Quote } from '@/types/quote';
import type { Template } from '@/types/template';

import { READABLE_BYTES } from '../guarded.cell';
import { EMPTY_PAGE, isWithinSize } from '../page.codec';

// Each function gives the limit that a record passes, in words, or null.

/** A page keeps room for reactions whose ids are no longer than a UUID. */
const REACTION_ID = /^[\w-]{0,36}$/;
const LONGEST_ID = 100;
const ID_LIMIT = 'An ID in it is too long';
const TEXT_LIMIT = `A text holds up to ${counted(LIMITS.storedUnits, 'letter')} and marks`;

const anyLonger = (limit: number, texts: readonly (string | null)[]) =>
  texts.some((text) => text !== null && text.length > limit);

export function limitPassedByQuote(quote: Quote): string | null {
  const participantIds = quote.reactions.map(({ participantId }) => participantId);
  if (anyLonger(LONGEST_ID, [quote.id, ...participantIds])) return ID_LIMIT;
  if (!quote.reactions.every(({ id }) => REACTION_ID.test(id))) return ID_LIMIT;
  const fitsPage = isWithinSize({ ...EMPTY_PAGE, quotes: [quote] });
  return !fitsPage || anyLonger(LIMITS.storedUnits, [quote.text, quote.speakerName])
    ? TEXT_LIMIT
    : null;
}

export function limitPassedByHall({ id, name, participantIds }: BackedUpHall): string | null {
  // A chat's id is made of all its members' ids.
  if (anyLonger(LIMITS.storedUnits, [id, participantIds.join()])) return ID_LIMIT;
  return anyLonger(LIMITS.storedUnits, [name]) ? TEXT_LIMIT : null;
}

export function limitPassedByTemplate(template: Template): string | null {
  const { id, name, layers } = template;
  if (layers.length > LIMITS.layersInTemplate) {
    return `A template holds up to ${counted(LIMITS.layersInTemplate, 'layer')}`;
  }
  if (layers.filter(({ kind }) => kind === 'image').length > LIMITS.photosInTemplate) {
    return `A template holds up to ${counted(LIMITS.photosInTemplate, 'photo')}`;
  }
  if (anyLonger(LONGEST_ID, [id, ...filesOf(layers)])) return ID_LIMIT;
  const texts = layers.map((layer) => (layer.kind === 'text' ? layer.staticText : null));
  if (anyLonger(LIMITS.storedUnits, [name, ...texts])) return TEXT_LIMIT;
  return utf8Length(JSON.stringify(template)) > READABLE_BYTES
    ? `A template takes up to ${megabytes(READABLE_BYTES)}`
    : null;
}

export const limitPassedByPart = (size: number, limit: number): string | null =>
  size > limit ? `A part of it is over ${megabytes(limit)}` : null;
