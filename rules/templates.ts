import { splitGraphemes } from 'unicode-segmenter/grapheme';

import { LIMITS } from '@/constants/limits';
import type { Template } from '@/types/template';

import { counted } from './text';

export const TEMPLATES_FULL = `Quipsake keeps up to ${counted(LIMITS.templates, 'template')}. Delete one to make room.`;

function unusedName(stem: string, ending: string, templates: readonly Template[]): string {
  const taken = new Set(templates.map(({ name }) => name));
  for (let number = 1; ; number += 1) {
    const tail = number > 1 ? `${ending} ${number}` : ending;
    const head = [...splitGraphemes(stem)].slice(0, LIMITS.nameCharacters - tail.length);
    const name = head.join('').trimEnd() + tail;
    if (!taken.has(name)) return name;
  }
}

/** `My template`, then `My template 2` */
export const newTemplateName = (templates: readonly Template[]): string =>
  unusedName('My template', '', templates);

/** `Sunset copy`, then `Sunset copy 2` */
export const copyName = (name: string, templates: readonly Template[]): string =>
  unusedName(name.replace(/ copy( \d+)?$/, ''), ' copy', templates);
