import { shape, solid } from '../../../constants/templates/parts';
import { BLANK_LAYERS } from '../../../constants/templates/starters';

const said = (speakerName, saidOn, text, emoji = '') => ({
  speakerName,
  saidOn,
  text,
  emoji: [...emoji],
});

export const SANDWICH =
  'I’m not saying we drive six hours for a sandwich. I’m saying the car is outside and I already packed.';

export const USUAL_QUOTES = [
  said('Priya', '2023-09-30', 'I don’t get lost. I take scenic detours against my will.'),
  said('Ana', '2023-10-14', 'My plants and I are on a break'),
  said('Sam', '2023-11-11', 'I’m five minutes away, emotionally'),
  said('Priya', '2023-12-09', 'That’s a problem for Tuesday me', '💯'),
  said('Ana', '2024-01-02', 'Soup is just a drink with a résumé', '😂'),
  said('Jordan Lee', '2024-02-18', SANDWICH, '😂👏'),
  said('Sam', '2024-03-05', 'We ride at dawn', '😂🔥💯'),
];

export const LONGEST_NAME = 'Maximiliana Featherstonehaugh-Cholmondeley of Upper Woodford';
export const LONGEST_TEXT = `${SANDWICH} `.repeat(5).slice(0, 500);

export const AWKWARD_QUOTES = [
  said('Lou', '2024-01-01', 'No' + 'o'.repeat(120)),
  said('דנה', '2024-01-02', 'קודם קפה, אחר כך נדבר על זה!'),
  said('نور', '2024-01-03', 'القهوة أولاً، ثم نتفاهم على كل شيء آخر في هذا الصباح الطويل!', '😂'),
  said('🦆', '2024-01-04', '🫠🫠🫠', '😂🔥'),
  said(LONGEST_NAME, '2024-01-05', LONGEST_TEXT, '😂🔥💯👏😮'),
];

const SUN = shape('sun', [640, 980, 620, 620], solid('#FFFFFF33'), { shapeType: 'ellipse' });

/** Templates with these names, as `[key, value]` pairs of storage. */
export function storedTemplates(names) {
  const [ground, ...slots] = BLANK_LAYERS;
  const layers = [ground, SUN, ...slots].map((layer, z) => ({ ...layer, z }));
  return names.map((name, index) => {
    const id = `sample-${index}`;
    const card = { builtIn: false, width: 1080, height: 1350, layers };
    return [
      `template/${id}`,
      JSON.stringify({ version: 1, id, name, ...card, createdAt: index, updatedAt: index }),
    ];
  });
}

export const MOST_TEMPLATES = Array.from({ length: 200 }, (_, index) => `Sunset ${index + 1}`);

export const PASTED_LIST = [
  'Brunch quotes',
  '',
  '1. “We ride at dawn” — Sam, 3/5/23',
  `2. "Soup is a drink" - ${LONGEST_NAME}`,
  '3. "we ride at dawn" - sam',
  '4. Who moved my fork',
  '5. "Never again" - Jordan, 31/31/23',
].join('\n');
