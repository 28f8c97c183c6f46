import { compareProvisionNumbers } from '../../src/domain/citations/compareProvisionNumbers';
import { parseCitations } from '../../src/domain/citations/parseCitations';

function splitId(id: string): { prefix: string; number: string } {
  const numberOffset = id.lastIndexOf(':') + 1;
  return { prefix: id.slice(0, numberOffset), number: id.slice(numberOffset) };
}

function expandRange(firstId: string, lastId: string, ids: ReadonlySet<string>): string[] {
  const { prefix, number: first } = splitId(firstId);
  const last = splitId(lastId).number;
  return [...ids]
    .filter((id) => id.startsWith(prefix) && splitId(id).prefix === prefix)
    .map((id) => splitId(id).number)
    .filter(
      (number) => compareProvisionNumbers(first, number) <= 0 && compareProvisionNumbers(number, last) <= 0,
    )
    .sort(compareProvisionNumbers)
    .map((number) => prefix + number);
}

/**
 * Lists the members of `ids` that `text` cites, in order of first mention. A range is expanded by `ids`, and an
 * article that is cited only for its parts is left out.
 */
export function listCitedIds(text: string, contextId: string, ids: ReadonlySet<string>): string[] {
  const citations = parseCitations(text, contextId);
  const citedIds = citations.flatMap(({ candidateIds, role }, index) => {
    const targetId = candidateIds.find((id) => ids.has(id));
    if (targetId === undefined || role === 'parent') return [];
    const previousIds = role === 'rangeEnd' ? (citations[index - 1]?.candidateIds ?? []) : [];
    const firstId = previousIds.find((id) => ids.has(id)) ?? previousIds[0];
    return firstId === undefined ? [targetId] : [...expandRange(firstId, targetId, ids), targetId];
  });
  return [...new Set(citedIds)].filter((id) => id !== contextId);
}
