import type { Article } from '../../types/provisions';
import { TRAFFIC_CHAPTER } from './fineTable';

const TACHOGRAPH_ARTICLE_ID = 'admin:11.23';

/**
 * Which circumstances change the calculation for `article`: a camera only in chapter 12 (article 20.25, note 3), a
 * foreign vehicle also in article 11.23 (article 31.1, item 4). With no article, chapter 12 is assumed.
 */
export function getApplicableCircumstances(article: Article | undefined) {
  const isTrafficOffence = !article || article.chapter === TRAFFIC_CHAPTER;
  return {
    camera: isTrafficOffence,
    foreignVehicle: isTrafficOffence || article.id === TACHOGRAPH_ARTICLE_ID,
  };
}
