import { Image } from 'expo-image';
import { View } from 'react-native';

import icon from '@/assets/brand/icon.png';
import { Text } from '@/components/ui/Text';

import { useStyles } from './Masthead.styles';

export function Masthead() {
  const styles = useStyles();
  return (
    <View style={styles.masthead}>
      <Image source={icon} accessibilityLabel="" style={styles.icon} />
      <Text role="heading" variant="display" centered>
        Quipsake lives in Messages
      </Text>
      <Text color="secondary" centered>
        {"Keep your group chat's best lines and send them as cards, without leaving the chat."}
      </Text>
    </View>
  );
}
