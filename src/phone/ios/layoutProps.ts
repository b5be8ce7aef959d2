import type { SharedValues } from '@/models/widget';

/** The props that the Swift patch reads from the app group for widgets and hidden layouts. */
export interface SharedProps extends SharedValues {
  /** Ends with a slash. Absent in placeholders, which get empty props. */
  imageDirectoryUri?: string;
}

/** A hidden layout returns data for the Swift patch instead of a view tree. */
export interface HiddenLayoutEnvironment {
  date: Date;
  input: string;
}
