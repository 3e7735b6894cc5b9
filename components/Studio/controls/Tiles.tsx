import { ActivityIndicator, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useTheme } from '@/design';

import { useStyles } from './Tiles.styles';

interface Tile {
  label: string;
  icon: IconName;
  onPress(): void;
  isOn?: boolean;
  isBusy?: boolean;
  disabled?: boolean;
}

/** A row of equal buttons, each an icon over a word. */
export function Tiles({ tiles }: { tiles: readonly Tile[] }) {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {tiles.map(({ label, icon, onPress, isOn, isBusy, disabled }) => (
        <Touchable
          key={label}
          aria-label={label}
          aria-busy={isBusy}
          isOn={isOn}
          disabled={disabled}
          onPress={() => onPress()}
          style={[styles.tile, isOn && styles.on, disabled && styles.disabled]}
        >
          {isBusy ? (
            <ActivityIndicator aria-hidden color={colors.accent} />
          ) : (
            <Icon name={icon} color={isOn ? 'accentText' : 'text'} />
          )}
          <Text variant="micro" color={isOn ? 'accentText' : 'secondary'} numberOfLines={1}>
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}
