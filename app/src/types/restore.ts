import type { ComparedFields, Kind, Records, Work } from './work';

/** A rule without options compares the field as one value, also where it is a list. */
export interface FieldRule<Item> {
  /** These fields mean nothing without this one, so they are compared and taken with it. */
  togetherWith?: (keyof Item)[];
  /**
   * Tells whether a value counts as never entered, so that the other side's is taken without asking.
   * The default is `isEmpty`.
   */
  isUnset?: (value: unknown) => boolean;
  /** Returns a value that holds both, or null if the field cannot hold both. */
  keepBoth?: (onPhone: Item, inFile: Item) => Item[keyof Item] | null;
}

/** A draft later becomes an LMRA, and a pending photo becomes a saved one. */
export type Unfinished = Pick<Work, 'lmraDrafts' | 'heldPictures'>;

/** These rules tell a restore how to compare the records of one kind. */
export interface KindRules<K extends Kind> {
  /** Two phones' records are the same record if their keys are equal. */
  keyOf: (record: Records[K]) => string;
  /** Returns null for a record that belongs to no job. */
  jobIdOf: (record: Records[K]) => string | null;
  fields: Record<ComparedFields[K], FieldRule<Records[K]>>;
}

export type Choice = 'phone' | 'file' | 'both';
/** The user's choices are keyed by the id of their difference. */
export type Choices = Record<string, Choice>;

/** One field of one record is filled on the phone and in the file, and the values differ. */
export interface Difference<K extends Kind = Kind> {
  id: string;
  kind: K;
  field: ComparedFields[K];
  onPhone: Records[K];
  inFile: Records[K];
  canKeepBoth: boolean;
}

/** A plan says what a restore does to this phone, given the choices so far. */
export interface RestorePlan {
  added: Work;
  /** The phone has these records, and they gain or change a value. */
  updated: Work;
  /** The file fills this many fields that are empty on the phone. */
  filledCount: number;
  differences: Difference[];
  /** The backup's drafts and pending photos are skipped if the phone has them as LMRAs and photos. */
  skipped: Unfinished;
  /** The phone's drafts and pending photos are replaced if the backup has them as LMRAs and photos. */
  replaced: Unfinished;
}
