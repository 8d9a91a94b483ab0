/** One choice of a selector, a radio list or a segmented control. */
export interface Option<Value extends string> {
  value: Value;
  label: string;
}
