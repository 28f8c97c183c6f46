/** For a value whose absence is a programming error. `description` names it in the error message. */
export function requireValue<Value>(value: Value | undefined, description: string): Value {
  if (value === undefined) throw new Error(`${description} is undefined`);
  return value;
}
