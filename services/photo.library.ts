export interface PhotoLibrary {
  /** Asks for add-only permission first. */
  save(uri: string): Promise<'saved' | 'denied'>;
}
