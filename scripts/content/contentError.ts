export interface ContentError {
  /** Relative to the project root. */
  file: string;
  id: string;
  field: string;
  message: string;
}

export function formatContentError({ file, id, field, message }: ContentError): string {
  return [file, id, field, message].filter((value) => value !== '').join(': ');
}

/** Prints `errors` and sets a failing exit code if there are any. */
export function reportContentErrors(errors: ContentError[]): void {
  if (errors.length === 0) return;
  console.error(`${errors.map(formatContentError).join('\n')}\nErrors: ${errors.length}`);
  process.exitCode = 1;
}
