import { parseCitations } from '../../../src/domain/citations/parseCitations';
import type { ContentRecord } from '../listRecords';
import type { Project } from '../loadProject';
import type { CheckResult } from './checkResult';

// The Rules with their appendices and chapter 12 are bundled whole, so a citation of them must resolve.
const WHOLLY_BUNDLED_ID = /^(?:clause|admission|fault|section|sign|marking):|^admin:12\./;

/** An older act may cite a provision that has since been repealed, and its summary then does too. */
function mayBeRepealed({ wordings }: Project, { id, kind }: ContentRecord, targetId: string): boolean {
  if (kind !== 'actSection') return false;
  const officialText = wordings.get(id)?.text;
  return !officialText || officialText.includes(targetId.split(':')[1] ?? '');
}

export function checkCitations(project: Project): CheckResult {
  const citations = project.records.flatMap((record) =>
    record.texts.flatMap(({ field, value }) =>
      parseCitations(value, record.id)
        .filter(({ candidateIds }) => WHOLLY_BUNDLED_ID.test(candidateIds[0] ?? ''))
        .map(({ start, end, candidateIds }) => ({
          record,
          field,
          candidateIds,
          text: value.slice(start, end),
        })),
    ),
  );
  const errors = citations
    .filter(
      ({ record, candidateIds }) =>
        !candidateIds.some((id) => project.ids.has(id) || mayBeRepealed(project, record, id)),
    )
    .map(({ record: { file, id }, field, candidateIds, text }) => ({
      file,
      id,
      field,
      message: `"${text}" cites unknown id "${candidateIds[0]}"`,
    }));
  return { summary: `${citations.length} citations of clauses, signs and chapter 12`, errors };
}
