/** A fact is a labelled value that is ready to show. Its value is null if it is unknown. */
export interface Fact {
  label: string;
  value: string | null;
}
