import { isRightToLeft } from '@/rules/cards/scripts';

const RIGHT = { textAlign: 'right' } as const;

/** A phone aligns text by the app's language, whatever the text's own. */
export const alignedToScript = (text: string) => (isRightToLeft(text) ? RIGHT : undefined);
