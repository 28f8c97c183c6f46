import { useCatalog } from '../contexts/CatalogContext';
import { getContentEntry } from '../data/getContentEntry';
import { TRAFFIC_CHAPTER } from '../domain/fines/fineTable';
import { narrowPart } from '../domain/fines/narrowPart';
import { getLowestFine, isFineCameraOnly } from '../domain/fines/sanctions';
import type { GuideResultNode } from '../types/guidance';
import type { PenaltyCardModel } from '../types/views';
import { formatSanctions } from '../utils/formatPenalty';
import { requireValue } from '../utils/requireValue';
import { useAppNavigation } from './useAppNavigation';
import { useCopyText } from './useCopyText';

/** Returns the function that builds the model of a part's penalty card. */
export function usePenaltyCards() {
  const catalog = useCatalog();
  const navigation = useAppNavigation();
  const copyText = useCopyText();
  const { rulesetParams } = catalog.content.meta;

  return (partId: string, condition?: GuideResultNode['condition']): PenaltyCardModel => {
    const { article, part: wholePart } = requireValue(catalog.getPart(partId), `part "${partId}"`);
    const { citation } = requireValue(getContentEntry(catalog, partId), `entry "${partId}"`);
    const part = narrowPart(wholePart, condition, rulesetParams);
    const { sanctions } = part;
    const amountRubles = getLowestFine(sanctions);
    const calculatorParams = { partId, isCameraRecorded: isFineCameraOnly(sanctions) };

    return {
      part,
      citation,
      isTrafficOffence: article.chapter === TRAFFIC_CHAPTER,
      discountPercent: rulesetParams.discountPercent,
      copyPart: () => copyText([citation, part.summary, formatSanctions(sanctions)].join('\n')),
      openCalculator:
        amountRubles === undefined ? undefined : () => navigation.navigate('Calculator', calculatorParams),
    };
  };
}
