import { useState, type ComponentProps } from 'react';

import { Input } from '@/components/ui/Input';

import { useStyles } from './Field.styles';
import type { LiveValue } from './liveValue';

type InputProps = Omit<ComponentProps<typeof Input>, keyof LiveValue<unknown>>;

interface FieldProps<Value> extends LiveValue<Value>, InputProps {
  /** Null for a text that is not a value, or not yet. */
  read(typed: string): Value | null;
}

export function Field<Value extends string | number>({
  value,
  read,
  onChange,
  onSettle,
  frameStyle,
  style,
  ...input
}: FieldProps<Value>) {
  const styles = useStyles();
  const [typing, setTyping] = useState<{ text: string; value: Value }>();
  // What was typed gives way as soon as another control, or Undo, changes the value.
  const text = typing?.value === value ? typing.text : String(value);

  function type(typed: string) {
    const meant = read(typed);
    setTyping({ text: typed, value: meant ?? value });
    if (meant !== null) onChange(meant);
  }

  return (
    <Input
      selectTextOnFocus
      autoCorrect={false}
      enterKeyHint="done"
      {...input}
      value={text}
      isInvalid={text.length > 1 && read(text) === null}
      onChangeText={type}
      onBlur={() => {
        setTyping(undefined);
        onSettle();
      }}
      frameStyle={[styles.frame, frameStyle]}
      style={[styles.input, style]}
    />
  );
}
