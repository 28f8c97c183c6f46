import { compareProvisionNumbers } from '../../../src/domain/citations/compareProvisionNumbers';
import type { LegalAct } from '../../../src/types/provisions';
import type { AuthoredAct } from '../loadAuthoredContent';
import type { Project } from '../loadProject';
import { getOfficialText, getSourceUrl } from './officialFields';

/** Orders the acts as content/sources.yaml lists their sources, and each act's sections by number. */
export function sortActs({ authored }: Project): AuthoredAct[] {
  const getSourceIndex = ({ sourceId }: AuthoredAct) =>
    authored.sources.findIndex(({ id }) => id === sourceId);
  return authored.acts
    .map((act) => ({
      ...act,
      sections: [...act.sections].sort((left, right) => compareProvisionNumbers(left.number, right.number)),
    }))
    .sort((left, right) => getSourceIndex(left) - getSourceIndex(right));
}

export function buildActs(project: Project): LegalAct[] {
  return sortActs(project).map(({ file: _file, ...act }) => ({
    ...act,
    id: `act:${act.id}`,
    sections: act.sections.map(({ interprets: _interprets, ...section }) => {
      const id = `act:${act.id}:${section.number}`;
      return { id, ...section, text: getOfficialText(project, id) };
    }),
    sourceUrl: getSourceUrl(project, act.sourceId),
  }));
}
