import type { SourceId, SourceType } from '../sources';

/** A cited publication whose publisher is not in the fixed source list. */
export interface Reference {
  publisher: string;
  /** In the language of the publication. */
  title: string;
  /** Null if the publication is undated. */
  year: number | null;
  type: SourceType;
  url: string;
}

/** The origin of a bundled text. */
export interface Attribution {
  sourceIds: SourceId[];
  references: Reference[];
  /** The `YYYY-MM-DD` date on which the text was compared with its sources. Not a clinical review. */
  reviewedAt: string;
}
