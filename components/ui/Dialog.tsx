import { useEffect, useState } from 'react';
import { ScrollView, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import type { DialogRequest } from '@/contexts/DialogContext';
import { motion } from '@/design';
import { tidyName } from '@/rules/text';
import { nameProblem } from '@/rules/validation';

import { Button } from './Button';
import { useStyles } from './Dialog.styles';
import { DialogSurface } from './DialogSurface';
import { Input } from './Input';
import { Section } from './Section';
import { Text } from './Text';

// Not an `entering` animation: in a browser that starts hidden, and nothing hidden can take the focus.
function useFadeIn() {
  const opacity = useSharedValue(0);
  useEffect(() => opacity.set(withTiming(1, { duration: motion.quick })), [opacity]);
  return useAnimatedStyle(() => ({ opacity: opacity.get() }));
}

export function Dialog({
  title,
  message,
  nameField,
  actions,
  isDestructive,
  cancelLabel = 'Cancel',
  answer,
}: DialogRequest) {
  const styles = useStyles();
  const fade = useFadeIn();
  const [name, setName] = useState(nameField?.initial ?? '');
  const problem = nameField ? nameProblem(name) : null;
  const mainTone = isDestructive ? 'danger' : 'filled';

  const cancel = () => answer(null);
  function choose(action: string | undefined) {
    if (action && !problem) answer({ action, name: tidyName(name) });
  }

  return (
    <Animated.View style={[styles.scrim, fade]}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.centered}>
        <DialogSurface
          title={title}
          onDismiss={cancel}
          takesFocus={!nameField}
          style={[styles.dialog, nameField && styles.overKeyboard]}
        >
          <View style={styles.words}>
            <Text role="heading" variant="title">
              {title}
            </Text>
            {message !== undefined && <Text color="secondary">{message}</Text>}
          </View>
          {nameField && (
            <Section label={nameField.label}>
              <Input
                label={nameField.label}
                value={name}
                onChangeText={setName}
                onSubmitEditing={() => choose(actions[0])}
                autoFocus
                selectTextOnFocus
                enterKeyHint="done"
              />
              {problem !== null && (
                <Text role="status" variant="caption" color="secondary">
                  {problem}
                </Text>
              )}
            </Section>
          )}
          <View style={styles.actions}>
            {actions.map((action, index) => (
              <Button
                key={action}
                label={action}
                tone={index === 0 ? mainTone : 'outlined'}
                disabled={problem !== null}
                onPress={() => choose(action)}
                style={styles.action}
              />
            ))}
            <Button label={cancelLabel} tone="outlined" onPress={cancel} style={styles.action} />
          </View>
        </DialogSurface>
      </ScrollView>
    </Animated.View>
  );
}
