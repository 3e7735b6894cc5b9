import { useEffect, useRef, useState } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { suggestContacts } from '@/rules/contacts';
import { tidyName } from '@/rules/text';
import type { Contact } from '@/types/contact';

export function useContactSuggestions(typed: string) {
  const { contacts } = useServices();
  const [access, setAccess] = useState<'granted' | 'unavailable'>();
  const hasAsked = useRef(false);
  const [found, setFound] = useState<Contact[]>([]);
  const query = tidyName(typed);

  useEffect(() => {
    if (access !== 'granted' || !query) return;
    let isLatest = true;
    contacts.search(query).then(
      (matches) => isLatest && setFound(matches),
      () => isLatest && setAccess('unavailable'),
    );
    return () => {
      isLatest = false;
    };
  }, [access, contacts, query]);

  async function askOnce() {
    if (hasAsked.current) return;
    hasAsked.current = true;
    const isGranted = await contacts.requestAccess().catch(() => false);
    setAccess(isGranted ? 'granted' : 'unavailable');
  }

  return {
    // Filtering the last answer keeps the list right while the next is on its way.
    suggestions: access === 'granted' ? suggestContacts(found, query) : [],
    isUnavailable: access === 'unavailable',
    askOnce,
    /** For a trip to Settings, where the answer may change. */
    forgetAsking() {
      hasAsked.current = false;
    },
  };
}
