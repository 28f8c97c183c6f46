import type { GuideNode, GuideSpeedNode } from '../../../src/types/guidance';
import type { SpeedExcess } from '../../../src/types/provisions';
import { getPartId } from '../ids';
import type { AuthoredGuide } from '../loadAuthoredContent';
import type { Project } from '../loadProject';
import type { CheckResult } from './checkResult';

const MAX_QUESTION_COUNT = 5;

interface NodeError {
  nodeId: string;
  message: string;
}

function listNextIds(node: GuideNode): string[] {
  if (node.type === 'result') return [];
  return (node.type === 'choice' ? node.options : node.bands).map(({ next }) => next);
}

/** Lists every path from `nodeId`. A path ends at a result, at an unknown node or at the first repeated node. */
function listPaths(nodes: AuthoredGuide['nodes'], nodeId: string, visitedIds: string[] = []): string[][] {
  const node = nodes[nodeId];
  const path = [...visitedIds, nodeId];
  if (!node || node.type === 'result' || visitedIds.includes(nodeId)) return [path];
  return [...new Set(listNextIds(node))].flatMap((nextId) => listPaths(nodes, nextId, path));
}

function findPathErrors({ nodes }: AuthoredGuide, paths: string[][]): NodeError[] {
  const reachableIds = new Set(paths.flat());
  const pathErrors = paths.flatMap((path) => {
    const nodeId = path.at(-1) ?? '';
    const route = path.join(' > ');
    if (!nodes[nodeId]) return [{ nodeId, message: `unknown node, reached by ${route}` }];
    if (path.indexOf(nodeId) < path.length - 1) return [{ nodeId, message: `cycle: ${route}` }];
    return path.length - 1 > MAX_QUESTION_COUNT
      ? [{ nodeId, message: `more than ${MAX_QUESTION_COUNT} questions: ${route}` }]
      : [];
  });
  const unreachableIds = Object.keys(nodes).filter((nodeId) => !reachableIds.has(nodeId));
  return [...pathErrors, ...unreachableIds.map((nodeId) => ({ nodeId, message: 'unreachable' }))];
}

/** A band must lie inside the `speedExcess` of every part it leads to, and lead to a part if one covers it. */
function findBandErrors(
  { nodes }: AuthoredGuide,
  { bands }: GuideSpeedNode,
  excessByPartId: Map<string, SpeedExcess>,
): string[] {
  return bands.flatMap(({ upToKmh = Infinity, next }, index) => {
    const overKmh = index === 0 ? -Infinity : (bands[index - 1]?.upToKmh ?? Infinity);
    const band = `band ${index} (over ${overKmh}, up to ${upToKmh} km/h)`;
    if (overKmh >= upToKmh) return [`${band} is out of order`];
    if (index === bands.length - 1 && upToKmh !== Infinity)
      return [`${band} is the last and must have no upToKmh`];

    const partIds = listPaths(nodes, next)
      .map((path) => nodes[path.at(-1) ?? ''])
      .flatMap((node) => (node?.type === 'result' ? node.partIds : []));
    const excesses = [...excessByPartId].map(([id, excess]) => ({ id, upToKmh: Infinity, ...excess }));
    const reached = excesses.filter(({ id }) => partIds.includes(id));
    const overlapping = excesses.filter((excess) => excess.overKmh < upToKmh && overKmh < excess.upToKmh);
    if (reached.length === 0 && overlapping.length > 0)
      return [`${band} leads to no part, but overlaps ${overlapping[0]?.id}`];
    return reached
      .filter((excess) => overKmh < excess.overKmh || upToKmh > excess.upToKmh)
      .map(({ id }) => `${band} disagrees with speedExcess of ${id}`);
  });
}

export function checkGuides({ authored }: Project): CheckResult {
  const excessByPartId = new Map(
    authored.articles.flatMap((article) =>
      article.parts.flatMap(({ label, speedExcess }) =>
        speedExcess ? [[getPartId(article, label), speedExcess] as const] : [],
      ),
    ),
  );
  let pathCount = 0;
  const errors = authored.guides.flatMap((guide) => {
    const paths = listPaths(guide.nodes, guide.start);
    pathCount += paths.length;
    const bandErrors = Object.entries(guide.nodes).flatMap(([nodeId, node]) =>
      node.type === 'speed'
        ? findBandErrors(guide, node, excessByPartId).map((message) => ({ nodeId, message }))
        : [],
    );
    return [...findPathErrors(guide, paths), ...bandErrors].map(({ nodeId, message }) => ({
      file: guide.file,
      id: `guide:${guide.id}`,
      field: `nodes.${nodeId}`,
      message,
    }));
  });
  return { summary: `${pathCount} paths in ${authored.guides.length} guides`, errors };
}
