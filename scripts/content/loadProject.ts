import type { ContentError } from './contentError';
import { importOfficialTexts, type OfficialTexts } from './importer/importOfficialTexts';
import type { OfficialProvision } from './importer/splitBlocks';
import { listRecords, type ContentRecord } from './listRecords';
import { loadAuthoredContent, type AuthoredContent } from './loadAuthoredContent';
import { validateRecords } from './validateRecords';

/** Both layers of the content: what the build and the check start from. */
export interface Project {
  authored: AuthoredContent;
  records: ContentRecord[];
  ids: ReadonlySet<string>;
  /** Null when the directory of official texts does not exist. */
  officialTexts: OfficialTexts | null;
  /** The official wording of our provisions, by id. */
  wordings: Map<string, OfficialProvision>;
  errors: ContentError[];
}

export function loadProject(projectRoot: string, officialTextsDirectory: string): Project {
  const { authored, errors } = loadAuthoredContent(projectRoot);
  const records = listRecords(authored);
  errors.push(...validateRecords(records, authored));

  const officialTexts = importOfficialTexts(officialTextsDirectory, authored.sources);
  for (const { id } of authored.sources) {
    if (officialTexts?.has(id) !== false) continue;
    errors.push({
      file: 'content/sources.yaml',
      id,
      field: 'id',
      message: `no ${id}.txt in ${officialTextsDirectory}`,
    });
  }

  const wordings = new Map<string, OfficialProvision>();
  for (const { id, file, official } of records) {
    const provisions = official && officialTexts?.get(official.sourceId);
    if (!provisions) continue;
    const wording = provisions.get(official.key);
    if (wording) wordings.set(id, wording);
    else
      errors.push({
        file,
        id,
        field: 'text',
        message: `${official.sourceId}.txt has no "${official.key}" in force`,
      });
  }
  return { authored, records, ids: new Set(records.map(({ id }) => id)), officialTexts, wordings, errors };
}
