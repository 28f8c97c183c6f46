import { createHash } from 'node:crypto';

import type { ContentError } from '../contentError';
import { listCitedIds } from '../listCitedIds';
import type { ContentRecord, RecordKind } from '../listRecords';
import type { Project } from '../loadProject';
import type { CheckResult } from './checkResult';

/** The hash of each bundled provision's official text when it was last reviewed, by id. */
export type Lock = Record<string, string>;

const HASH_LENGTH = 12;
const DEPENDENT_KINDS: RecordKind[] = ['topic', 'guide', 'checklistItem', 'question', 'meta'];

/** An article has no entry of its own: its parts and notes cover its text. */
function listLockedRecords({ records }: Project): ContentRecord[] {
  return records.filter(({ kind, official }) => official && kind !== 'article');
}

export function createLock(project: Project): Lock {
  return Object.fromEntries(
    listLockedRecords(project).flatMap(({ id }) => {
      const text = project.wordings.get(id)?.text;
      return text ? [[id, createHash('sha256').update(text).digest('hex').slice(0, HASH_LENGTH)]] : [];
    }),
  );
}

/** Lists the fields that cite a changed provision, or the article, clause or act that contains it. */
function listDependents({ records, ids }: Project, changedRecords: ContentRecord[]): ContentError[] {
  return records
    .filter(({ kind }) => DEPENDENT_KINDS.includes(kind))
    .flatMap(({ id, file, links, texts }) => {
      const citations = [
        ...links,
        ...texts.flatMap(({ field, value }) =>
          listCitedIds(value, id, ids).map((citedId) => ({ field, value: citedId })),
        ),
      ];
      return changedRecords.flatMap((changed) => {
        const fields = citations
          .filter(({ value }) => value === changed.id || value === changed.parentId)
          .map(({ field }) => field);
        if (fields.length === 0) return [];
        return [
          {
            file,
            id,
            field: [...new Set(fields)].join(', '),
            message: `review: rests on ${changed.id}, which changed`,
          },
        ];
      });
    });
}

/** Lists what must be reviewed because an official text differs from the one in `lock`. */
export function checkLock(project: Project, lock: Lock): CheckResult {
  const currentLock = createLock(project);
  const differingRecords = listLockedRecords(project).filter(({ id }) => lock[id] !== currentLock[id]);
  const changedRecords = differingRecords.filter(({ id }) => id in lock);
  const errors = differingRecords.map(({ id, file }) => ({
    file,
    id,
    field: 'summary',
    message:
      id in lock
        ? 'review: the official text changed'
        : 'not in the lock file: review it, then run with --update-lock',
  }));
  return {
    summary: `${Object.keys(currentLock).length} hashes, ${changedRecords.length} changed`,
    errors: [...errors, ...listDependents(project, changedRecords)],
  };
}
