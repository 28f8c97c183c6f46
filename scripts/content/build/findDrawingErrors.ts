import type { ContentError } from '../contentError';
import type { Project } from '../loadProject';

/** Reports a sign or a topic's illustration that has no drawing, and a drawing of a sign that does not exist. */
export function findDrawingErrors({ records, ids }: Project, drawingIds: string[]): ContentError[] {
  const missingDrawings = records.flatMap(({ id, kind, file, links }) => {
    const images =
      kind === 'sign'
        ? [{ field: 'drawing', value: id }]
        : links.filter(({ value }) => value.startsWith('illustration:'));
    return images
      .filter(({ value }) => !drawingIds.includes(value))
      .map(({ field, value }) => ({ file, id, field, message: `content/drawings has no "${value}"` }));
  });
  const extraDrawings = drawingIds
    .filter((id) => !id.startsWith('illustration:') && !ids.has(id))
    .map((id) => ({
      file: 'content/drawings/index.ts',
      id,
      field: 'SIGN_DRAWINGS',
      message: 'no such sign in content/signs',
    }));
  return [...missingDrawings, ...extraDrawings];
}
