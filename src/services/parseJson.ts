/** Returns undefined for absent or malformed `json`, which a schema then treats as any other invalid value. */
export function parseJson(json: string | null): unknown {
  try {
    return json === null ? undefined : JSON.parse(json);
  } catch {
    return undefined;
  }
}
