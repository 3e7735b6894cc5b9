import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { hasReacted } from '@/rules/reactions';
import { REACTION_EMOJI, type Quote, type ReactionEmoji } from '@/types/quote';

import { useStyles } from './ReactionPills.styles';

interface ReactionPillsProps {
  quote: Quote;
  size: 'small' | 'large';
  onReact(emoji: ReactionEmoji): void;
  onTouch?(): void;
}

export function ReactionPills({ quote, size, onReact, onTouch }: ReactionPillsProps) {
  const styles = useStyles();
  return (
    <View style={styles[`${size}Row`]}>
      {REACTION_EMOJI.map((emoji) => {
        const isOn = hasReacted(quote, emoji);
        // Only this device's reactions are kept, one of each.
        const count = Number(isOn);
        return (
          <Touchable
            key={emoji}
            aria-label={`${emoji} ${count}`}
            isOn={isOn}
            onPressIn={onTouch}
            onPress={() => onReact(emoji)}
            style={styles.target}
          >
            <View style={[styles.pill, styles[size], isOn && styles.on]}>
              <Text variant={size === 'large' ? 'heading' : 'body'} maxScale={1}>
                {emoji}
              </Text>
              {isOn && (
                <Text variant="label" color="accentText" maxScale={1}>
                  {count}
                </Text>
              )}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
