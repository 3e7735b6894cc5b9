export interface SampleMessage {
  /** Left out for the phone's owner. */
  from?: string;
  text?: string;
  imageUri?: string;
}

export interface SampleChat {
  id: string;
  name: string;
  members: string[];
  messages: SampleMessage[];
}

export const SAMPLE_CHATS: [SampleChat, ...SampleChat[]] = [
  {
    id: 'brunch',
    name: 'Brunch Club',
    members: ['Sam', 'Ana', 'Jordan'],
    messages: [
      {
        from: 'Jordan',
        text: 'I’m not saying we drive six hours for a sandwich. I’m saying the car is outside and I already packed.',
      },
      { from: 'Ana', text: 'what time are we leaving tomorrow' },
      { from: 'Sam', text: 'We ride at dawn' },
      { text: 'it’s brunch, Sam' },
    ],
  },
  {
    id: 'family',
    name: 'Family',
    members: ['Mom', 'Dad', 'Priya'],
    messages: [
      { from: 'Mom', text: 'Who is Wi-Fi and why does he need a password' },
      { from: 'Dad', text: 'I wasn’t asleep, I was listening with my eyes closed 😴' },
      { text: 'you were snoring' },
      { from: 'Priya', text: 'That’s a problem for Tuesday me' },
    ],
  },
  {
    id: 'roommates',
    name: 'Apartment 4B',
    members: ['Noor', 'Mateo', 'Yuki'],
    messages: [
      { from: 'Mateo', text: 'Soup is just a drink with a résumé' },
      { from: 'Yuki', text: '明日から本気出す' },
      { from: 'Noor', text: 'القهوة أولاً، ثم نتفاهم ☕' },
      { text: 'whose turn is it to buy dish soap' },
    ],
  },
];

/** Any other id is a chat with no messages yet. */
export function chatById(id = SAMPLE_CHATS[0].id): SampleChat {
  return (
    SAMPLE_CHATS.find((chat) => chat.id === id) ?? {
      id,
      name: `Chat ${id}`,
      members: ['Alex', 'Kim', 'Lou'],
      messages: [],
    }
  );
}
