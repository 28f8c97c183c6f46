import { compareProvisionNumbers } from '../../../src/domain/citations/compareProvisionNumbers';
import type { Article, Sign } from '../../../src/types/provisions';
import { getSignKind, SIGN_SOURCE_IDS } from '../ids';
import type { Project } from '../loadProject';
import { getImageAsset } from '../paths';
import { listLiability } from './buildArticles';
import { getOfficialText } from './officialFields';

export function buildSigns(project: Project, articles: Article[]): Sign[] {
  const getGroupRank = ({ group }: Sign) => (group === 'markings' ? 1 : 0);
  return project.authored.signGroups
    .flatMap((signGroup) =>
      signGroup.signs.map((sign): Sign => {
        const kind = getSignKind(signGroup);
        const id = `${kind}:${sign.number}`;
        return {
          id,
          group: signGroup.group,
          ...sign,
          imageAsset: getImageAsset(id),
          text: getOfficialText(project, id),
          liability: listLiability(articles, id),
          sourceId: SIGN_SOURCE_IDS[kind],
        };
      }),
    )
    .sort(
      (left, right) =>
        getGroupRank(left) - getGroupRank(right) || compareProvisionNumbers(left.number, right.number),
    );
}
