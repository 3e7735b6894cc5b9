/** A control that shows each value on the canvas as it passes, and settles on the last. */
export interface LiveValue<Value> {
  value: Value;
  onChange(value: Value): void;
  onSettle(): void;
}

/** Sets a value in one go, as a tap does. */
export const settling =
  <Value>({ onChange, onSettle }: LiveValue<Value>) =>
  (value: Value) => {
    onChange(value);
    onSettle();
  };
