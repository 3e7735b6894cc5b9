import { View } from 'react-native';

import { useStyles } from './Badge.styles';
import { Icon, type IconName } from './Icon';

export function Badge({ icon, isFilled }: { icon: IconName; isFilled?: boolean }) {
  const styles = useStyles();
  return (
    <View style={[styles.badge, isFilled && styles.filled]}>
      <Icon name={icon} color={isFilled ? 'onAccent' : 'accentText'} />
    </View>
  );
}
