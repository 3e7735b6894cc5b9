import { useEffect, useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Input, type InputHandle } from '@/components/ui/Input';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { LIMITS } from '@/constants/limits';
import { useHostState } from '@/contexts/HostContext';
import { TIGHT_SCALE } from '@/design';
import { quoteLength } from '@/rules/validation';

import { FieldNote } from './FieldNote';
import { useStyles } from './QuoteField.styles';

interface QuoteFieldProps {
  text: string;
  problem: string | null;
  onChange(text: string): void;
  /** Beside the label. */
  action?: ReactNode;
}

export function QuoteField({ text, problem, onChange, action }: QuoteFieldProps) {
  const styles = useStyles();
  const input = useRef<InputHandle>(null);
  const [beganEmpty] = useState(text === '');
  const isExpanded = useHostState('presentation') === 'expanded';
  const length = quoteLength(text);
  const isWrong = problem !== null && length > 0;

  // The compact drawer has no keyboard, so the focus waits for the host to expand.
  useEffect(() => {
    if (isExpanded && beganEmpty) input.current?.focus();
  }, [isExpanded, beganEmpty]);

  return (
    <Section label="Quote" action={action}>
      <Input
        ref={input}
        label="Quote"
        placeholder="What did they say?"
        variant="lead"
        multiline
        value={text}
        onChangeText={onChange}
        isInvalid={isWrong}
        style={styles.input}
      />
      <View style={styles.footer}>
        <View style={styles.note}>
          {problem !== null && <FieldNote problem={problem} isWrong={isWrong} />}
        </View>
        <Text variant="caption" color={isWrong ? 'danger' : 'secondary'} maxScale={TIGHT_SCALE}>
          {length} / {LIMITS.quoteCharacters}
        </Text>
      </View>
    </Section>
  );
}
