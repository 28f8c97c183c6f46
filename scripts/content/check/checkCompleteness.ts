import { CODE_SOURCE_IDS, TRAFFIC_CHAPTER } from '../ids';
import type { AuthoredContent } from '../loadAuthoredContent';
import type { Project } from '../loadProject';
import type { CheckResult } from './checkResult';

function isRequired({ sources, articles }: AuthoredContent, sourceId: string, key: string): boolean {
  if (sources.some(({ id, isWhollyBundled }) => id === sourceId && isWhollyBundled)) return true;
  if (sourceId === CODE_SOURCE_IDS.admin && key.startsWith(`${TRAFFIC_CHAPTER}.`)) return true;
  return articles.some(
    ({ code, number, isExtract }) =>
      !isExtract && CODE_SOURCE_IDS[code] === sourceId && key.startsWith(`${number}:`),
  );
}

/** Reports the official provisions that lack a summary. An extra provision of ours already fails the build. */
export function checkCompleteness({ authored, records, officialTexts }: Project): CheckResult {
  const bundledKeys = new Set(records.map(({ official }) => `${official?.sourceId} ${official?.key}`));
  const requiredProvisions = [...(officialTexts ?? [])].flatMap(([sourceId, provisions]) =>
    [...provisions.keys()]
      .filter((key) => isRequired(authored, sourceId, key))
      .map((key) => ({ sourceId, key })),
  );
  const errors = requiredProvisions
    .filter(({ sourceId, key }) => !bundledKeys.has(`${sourceId} ${key}`))
    .map(({ sourceId, key }) => ({
      file: `${sourceId}.txt`,
      id: key,
      field: '',
      message: 'in force, but missing from content/',
    }));
  return { summary: `${requiredProvisions.length} official provisions that must be bundled`, errors };
}
