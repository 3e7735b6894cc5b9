import { View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { RowGroup } from '@/components/ui/Row';
import { Screen, ScreenBody } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { TopBar } from '@/components/ui/TopBar';
import { useGoBack } from '@/hooks/useGoBack';
import { useStyles } from '@/styles/reading.styles';

const PROMISES: { icon: IconName; title: string; text: string }[] = [
  {
    icon: 'cloud-offline-outline',
    title: 'Nothing is sent anywhere',
    text: 'Quipsake has no account, server or analytics, and never uses the network. A card or a backup leaves only when you send or save it.',
  },
  {
    icon: 'chatbubbles-outline',
    title: "It can't read your chats",
    text: 'It keeps only what you type, paste or share into it. No one else in a chat sees your hall or your reactions.',
  },
  {
    icon: 'people-outline',
    title: 'Contacts only suggest names',
    text: 'They are looked up as you type. Only the name you choose and its contact ID are kept.',
  },
  {
    icon: 'image-outline',
    title: 'It sees only the photos you pick',
    text: 'A photo in a template is copied without its location. Saving a card needs permission to add to Photos, never to look.',
  },
  {
    icon: 'archive-outline',
    title: 'There is no cloud copy',
    text: 'Deleting the app deletes your quotes. Back up to a file to keep them safe, or to move to a new phone.',
  },
];

export function PrivacyScreen() {
  const styles = useStyles();
  return (
    <Screen>
      <TopBar title="Privacy" onLeave={useGoBack()} />
      <ScreenBody tabIndex={0}>
        <Text variant="heading">Everything stays on this device.</Text>
        <RowGroup>
          {PROMISES.map(({ icon, title, text }) => (
            <View key={title} style={styles.entry}>
              <Icon name={icon} size="lg" color="accentText" />
              <View style={styles.words}>
                <Text variant="strong">{title}</Text>
                <Text color="secondary">{text}</Text>
              </View>
            </View>
          ))}
        </RowGroup>
      </ScreenBody>
    </Screen>
  );
}
