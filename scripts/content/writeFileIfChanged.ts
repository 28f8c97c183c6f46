import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import path from 'node:path';

/** Replaces `filePath` atomically, and only when `data` differs, because Metro and Jest may be reading it. */
export function writeFileIfChanged(filePath: string, data: string | Buffer): void {
  if (existsSync(filePath) && readFileSync(filePath).equals(Buffer.from(data))) return;
  mkdirSync(path.dirname(filePath), { recursive: true });
  const temporaryPath = `${filePath}.${process.pid}.tmp`;
  writeFileSync(temporaryPath, data);
  renameSync(temporaryPath, filePath);
}
