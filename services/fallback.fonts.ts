export interface FallbackFont {
  family: string;
  /** Left out for a font that the system has. */
  uri?: string;
}

/** The fonts a text needs beyond the bundled ones, best first. */
export type FallbackFonts = (text: string) => FallbackFont[];
