import { useState } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { hasReacted } from '@/rules/reactions';
import { REACTION_EMOJI, type Quote, type ReactionEmoji } from '@/types/quote';

import { Pop } from './Pop';
import { useStyles } from './ReactionPills.styles';

interface ReactionPillsProps {
  quote: Quote;
  size: 'small' | 'large';
  onReact(emoji: ReactionEmoji): void;
  onTouch?(): void;
}

export function ReactionPills({ quote, size, onReact, onTouch }: ReactionPillsProps) {
  const styles = useStyles();
  // Only the emoji just added is animated, so that a list's rows cost nothing more to mount or reuse.
  const [added, setAdded] = useState<{ quoteId: string; emoji: ReactionEmoji } | null>(null);
  if (added && added.quoteId !== quote.id) setAdded(null);

  return (
    <View style={styles[`${size}Row`]}>
      {REACTION_EMOJI.map((emoji) => {
        const isOn = hasReacted(quote, emoji);
        // Only this device's reactions are kept, one of each.
        const count = Number(isOn);
        const face = (
          <Text variant={size === 'large' ? 'heading' : 'body'} maxScale={1}>
            {emoji}
          </Text>
        );
        return (
          <Touchable
            key={emoji}
            aria-label={`${emoji} ${count}`}
            isOn={isOn}
            onPressIn={onTouch}
            onPress={() => {
              setAdded(isOn ? null : { quoteId: quote.id, emoji });
              onReact(emoji);
            }}
            style={styles.target}
          >
            <View style={[styles.pill, styles[size], isOn && styles.on]}>
              {emoji === added?.emoji ? <Pop>{face}</Pop> : face}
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
