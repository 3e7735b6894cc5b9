import { useState } from 'react';
import { View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { Input } from '@/components/ui/Input';
import { PermissionNotice } from '@/components/ui/PermissionNotice';
import { Section } from '@/components/ui/Section';
import { useContactSuggestions } from '@/hooks/capture/useContactSuggestions';
import { isBlank } from '@/rules/text';
import { selectSpeakers } from '@/store/hall.selectors';
import { useAppSelector } from '@/store/store.hooks';
import type { QuoteFields } from '@/types/quote';

import { ContactSuggestions } from './ContactSuggestions';
import { FieldNote } from './FieldNote';
import { useStyles } from './SpeakerField.styles';

const RECENT_SPEAKERS = 6;

interface SpeakerFieldProps {
  name: string;
  problem: string | null;
  onChange(speaker: Pick<QuoteFields, 'speakerName' | 'speakerContactId'>): void;
  onFocus(): void;
  onBlur(): void;
}

export function SpeakerField({ name, problem, onChange, onFocus, onBlur }: SpeakerFieldProps) {
  const styles = useStyles();
  const recent = useAppSelector(selectSpeakers).slice(0, RECENT_SPEAKERS);
  // Only typing asks for suggestions: a name that was chosen or filled in is settled.
  const [typed, setTyped] = useState('');
  const { suggestions, isUnavailable, askOnce, forgetAsking } = useContactSuggestions(
    typed === name ? typed : '',
  );
  const isEmpty = isBlank(name);

  function choose(speakerName: string, speakerContactId: string | null) {
    setTyped('');
    onChange({ speakerName, speakerContactId });
  }

  return (
    <Section label="Speaker">
      <Input
        label="Speaker"
        placeholder="Who said it?"
        icon="person-outline"
        value={name}
        onChangeText={(speakerName) => {
          void askOnce();
          setTyped(speakerName);
          onChange({ speakerName, speakerContactId: null });
        }}
        onFocus={() => {
          void askOnce();
          onFocus();
        }}
        onBlur={onBlur}
        isInvalid={problem !== null && !isEmpty}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
      />
      {problem !== null && <FieldNote problem={problem} isWrong={!isEmpty} />}
      {isEmpty && recent.length > 0 && (
        <View role="group" aria-label="Recently quoted" style={styles.recent}>
          {recent.map((speaker) => (
            <Chip
              key={speaker.key}
              label={speaker.name}
              onPress={() => choose(speaker.name, speaker.contactId)}
            />
          ))}
        </View>
      )}
      {suggestions.length > 0 && (
        <ContactSuggestions
          contacts={suggestions}
          query={typed}
          onChoose={(contact) => choose(contact.name, contact.id)}
        />
      )}
      {isUnavailable && (
        <PermissionNotice
          request="For name suggestions, allow Contacts"
          onOpenSettings={forgetAsking}
        />
      )}
    </Section>
  );
}
