import { View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';

import { useStyles } from './DoneButton.styles';

/** Ends a row, and closes the panel above it. */
export function DoneButton({ onPress }: { onPress(): void }) {
  return (
    <View style={useStyles().done}>
      <IconButton label="Done" icon="checkmark" color="accentText" onPress={onPress} />
    </View>
  );
}
