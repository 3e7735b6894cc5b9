export interface Contact {
  id: string;
  name: string;
}
