/** A labelled value, ready to show. Null is unknown. */
export interface Fact {
  label: string;
  value: string | null;
}
