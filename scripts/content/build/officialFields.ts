import type { Project } from '../loadProject';

/** Sets the importer's straight quotes as «ёлочки» and its spaced hyphens as dashes. List markers stay "- ". */
export function typesetText(text: string): string {
  return text
    .replace(/(?<=^|[\s(])"/g, '«')
    .replaceAll('"', '»')
    .replace(/(?<= )-(?=\s|$)/g, '–');
}

export function getOfficialText({ wordings }: Project, id: string): string | null {
  const wording = wordings.get(id);
  return wording ? typesetText(wording.text) : null;
}

export function getSourceUrl({ authored }: Project, sourceId: string): string {
  return authored.sources.find(({ id }) => id === sourceId)?.sourceUrl ?? '';
}
