export type Option<Value> = { value: Value; label: string; description?: string };

/** The props that every single-choice control shares. */
export type SelectionProps<Value> = {
  options: Option<Value>[];
  selectedValue: Value | null;
  onSelect: (value: Value) => void;
};
