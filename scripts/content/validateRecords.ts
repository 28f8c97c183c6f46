import type { ContentError } from './contentError';
import { getArticleId } from './ids';
import type { ContentRecord, RecordKind } from './listRecords';
import type { AuthoredContent } from './loadAuthoredContent';

/** The kinds of record that a link field may point at. A field that is not listed accepts any kind. */
const TARGET_KINDS: Record<string, RecordKind[]> = {
  enforces: ['clause', 'sign'],
  repeat: ['part'],
  partIds: ['part'],
  amountRefs: ['part'],
  clauseRefs: ['clause', 'term', 'section'],
  interprets: ['article', 'part', 'note'],
  topicId: ['topic'],
  imageId: ['sign'],
  images: ['sign'],
};

function findDuplicateIds(records: ContentRecord[]): ContentError[] {
  const filesById = new Map<string, string>();
  return records.flatMap(({ id, file }) => {
    const firstFile = filesById.get(id);
    filesById.set(id, firstFile ?? file);
    return firstFile ? [{ file, id, field: 'id', message: `duplicate id, also in ${firstFile}` }] : [];
  });
}

function findBrokenLinks(records: ContentRecord[]): ContentError[] {
  const kindsById = new Map(records.map(({ id, kind }) => [id, kind]));
  return records.flatMap(({ id, file, links }) =>
    links.flatMap(({ field, value: targetId }) => {
      const key = field.slice(field.lastIndexOf('.') + 1);
      // An illustration is a drawing and no record; the image step reports a missing one.
      if (key === 'images' && targetId.startsWith('illustration:')) return [];
      const kind = kindsById.get(targetId);
      const expectedKinds = TARGET_KINDS[key];
      if (!kind) return [{ file, id, field, message: `unknown id "${targetId}"` }];
      if (!expectedKinds || expectedKinds.includes(kind)) return [];
      return [
        {
          file,
          id,
          field,
          message: `"${targetId}" has kind ${kind}, expected ${expectedKinds.join(' or ')}`,
        },
      ];
    }),
  );
}

function findUnknownSources({ sources, acts, topics }: AuthoredContent): ContentError[] {
  return [...acts, ...topics]
    .filter(({ sourceId }) => !sources.some(({ id }) => id === sourceId))
    .map(({ file, id, sourceId }) => ({
      file,
      id,
      field: 'sourceId',
      message: `"${sourceId}" is not in content/sources.yaml`,
    }));
}

function findUnknownChapters({ articles, chapters }: AuthoredContent): ContentError[] {
  return articles
    .filter(({ code, chapter }) => !chapters.some((other) => other.code === code && other.number === chapter))
    .map((article) => ({
      file: article.file,
      id: getArticleId(article),
      field: 'chapter',
      message: `${article.chapter} is not in content/chapters.yaml`,
    }));
}

export function validateRecords(records: ContentRecord[], authored: AuthoredContent): ContentError[] {
  return [
    ...findDuplicateIds(records),
    ...findBrokenLinks(records),
    ...findUnknownSources(authored),
    ...findUnknownChapters(authored),
  ];
}
