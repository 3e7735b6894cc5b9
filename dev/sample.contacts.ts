import type { Contact } from '@/types/contact';

export const SAMPLE_CONTACTS: Contact[] = [
  'Alexandra Papadopoulos-Whitfield',
  'Ana Souza',
  'Dad',
  'Émile Laurent',
  'Joanna Price',
  'Joel Mwangi',
  'Jonas Berg',
  'Jordan Lee',
  'Jordan Park',
  'José Álvarez',
  'Mary-Jo Kline',
  'Mateo Rossi',
  'Mom',
  'Noor Haddad',
  'Priya Nair',
  'Sam Okafor',
  'Yuki Tanaka',
].map((name, index) => ({ id: `contact-${index}`, name }));
