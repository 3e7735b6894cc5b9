import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { Fill } from './paste';

export type Routes = {
  Hall: undefined;
  Capture: { editedId?: string; shared?: Fill };
  AddMany: undefined;
  ReviewRow: { rowId: string };
  QuoteDetail: { quoteId: string };
  TemplatePicker: { quoteId: string; savedId?: string };
  CardPreview: { quoteId: string; templateId: string };
  /** With no template it starts blank; with no quote it shows a placeholder. */
  Studio: { templateId?: string; quoteId?: string };
  Templates: { quoteId?: string; savedId?: string };
  Halls: undefined;
  Settings: undefined;
  Backup: undefined;
  Restore: undefined;
  Privacy: undefined;
  Licenses: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

export type Destination = {
  [Name in keyof Routes]: { name: Name; params: Routes[Name] };
}[keyof Routes];

export const ADD_MANY: Destination = { name: 'AddMany', params: undefined };
