import path from 'node:path';

export const PROJECT_ROOT = path.resolve(__dirname, '../..');
/** Relative to the project root. */
export const OUTPUT_DIRECTORY = 'src/data/generated';
export const LOCK_FILE = 'content/official-texts.lock.json';

export function getOfficialTextsDirectory(): string {
  return path.resolve(PROJECT_ROOT, process.env.OFFICIAL_TEXTS_DIRECTORY || '../shared/official-texts');
}

/** Android resource names keep only letters, digits and "_": with dots, signs 8.1.1 and 8.11 would collide. */
export function getImageFileName(imageId: string): string {
  return `${imageId.replace(/[^a-z0-9]/g, '_')}.png`;
}

export function getImageAsset(imageId: string): string {
  return `${OUTPUT_DIRECTORY}/images/${getImageFileName(imageId)}`;
}
