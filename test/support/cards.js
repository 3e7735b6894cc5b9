import { text } from '@/constants/templates/parts';

export const saying = (words, speakerName = 'Sam') => ({
  text: words,
  speakerName,
  saidOn: '2024-03-05',
});

export const quoteSlot = (rest) =>
  text('quote', [0, 0, 480, 400], {
    binding: 'quoteText',
    fontId: 'rubik',
    fontSize: 80,
    color: '#000000',
    maxLines: 20,
    ...rest,
  });

export const LONGEST_NAME = 'Alexandra Wilhelmina Papadopoulos-Whitfield of Wolverhampton';

export const LONGEST_QUOTE =
  'So the plan was simple: get to the airport early, have one coffee, board the plane. What happened was that we got to the wrong airport early, had four coffees, made friends with a man who trains pigeons, and watched our flight leave on his phone. And I want it on the record that I said, out loud, in the taxi, that this did not look like the way. Nobody listened. Nobody ever listens. Anyway, we are invited to a pigeon race in June, and I have already told him that all eleven of us will be coming.';
