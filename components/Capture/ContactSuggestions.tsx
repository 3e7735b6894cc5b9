import { Avatar } from '@/components/ui/Avatar';
import { MarkedText } from '@/components/ui/MarkedText';
import { RowGroup } from '@/components/ui/Row';
import { Touchable } from '@/components/ui/Touchable';
import { searchTerms } from '@/rules/search';
import type { Contact } from '@/types/contact';

import { useStyles } from './ContactSuggestions.styles';

interface ContactSuggestionsProps {
  contacts: readonly Contact[];
  query: string;
  onChoose(contact: Contact): void;
}

export function ContactSuggestions({ contacts, query, onChoose }: ContactSuggestionsProps) {
  const styles = useStyles();
  const terms = [searchTerms(query).join(' ')];
  return (
    <RowGroup role="group" aria-label="Suggestions">
      {contacts.map((contact) => (
        <Touchable
          key={contact.id}
          aria-label={contact.name}
          onPress={() => onChoose(contact)}
          style={styles.suggestion}
        >
          <Avatar name={contact.name} size="sm" />
          <MarkedText terms={terms} mark="bold" numberOfLines={1} style={styles.name}>
            {contact.name}
          </MarkedText>
        </Touchable>
      ))}
    </RowGroup>
  );
}
