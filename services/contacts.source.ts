import type { Contact } from '@/types/contact';

export interface ContactsSource {
  /** Asks if it has not been asked before. Limited access counts as granted. */
  requestAccess(): Promise<boolean>;
  /** Read live. May hold contacts that do not match; rules/ picks and orders them. */
  search(query: string): Promise<Contact[]>;
}
