import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { Fill } from './paste';

export type Routes = {
  Hall: undefined;
  Capture: { editedId?: string; shared?: Fill };
  AddMany: undefined;
  ReviewRow: { rowId: string };
  QuoteDetail: { quoteId: string };
  TemplatePicker: { quoteId: string };
  CardPreview: { quoteId: string; templateId: string };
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
