import { Fact, type FactProps } from '@/components/ui/Fact';
import { RowGroup } from '@/components/ui/Row';
import { Screen, ScreenBody } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { TopBar } from '@/components/ui/TopBar';
import { useGoBack } from '@/hooks/useGoBack';

const PROMISES: FactProps[] = [
  {
    icon: 'cloud-offline-outline',
    title: 'Nothing is sent anywhere',
    detail:
      'Quipsake has no account, server or analytics, and never uses the network. A card or a backup leaves only when you send or save it.',
  },
  {
    icon: 'chatbubbles-outline',
    title: "It can't read your chats",
    detail:
      'It keeps only what you type, paste or share into it. No one else in a chat sees your hall or your reactions.',
  },
  {
    icon: 'people-outline',
    title: 'Contacts only suggest names',
    detail: 'They are looked up as you type. Only the name you choose and its contact ID are kept.',
  },
  {
    icon: 'image-outline',
    title: 'It sees only the photos you pick',
    detail:
      'A photo in a template is copied without its location. Saving a card needs permission to add to Photos, never to look.',
  },
  {
    icon: 'archive-outline',
    title: 'There is no cloud copy',
    detail:
      'Deleting the app deletes your quotes. Back up to a file to keep them safe, or to move to a new phone.',
  },
];

export function PrivacyScreen() {
  return (
    <Screen>
      <TopBar title="Privacy" onLeave={useGoBack()} />
      <ScreenBody tabIndex={0}>
        <Text role="heading" variant="heading">
          Everything stays on this phone
        </Text>
        <RowGroup>
          {PROMISES.map((promise) => (
            <Fact key={promise.title} {...promise} />
          ))}
        </RowGroup>
      </ScreenBody>
    </Screen>
  );
}
