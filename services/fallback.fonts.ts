export interface FallbackFont {
  family: string;
  uri: string;
}

/** The fonts a text needs beyond the bundled ones, best first. Phones need none: they have their own. */
export type FallbackFonts = (text: string) => FallbackFont[];
