import { listPenalties } from '../../../src/domain/fines/sanctions';
import type { RulesetParams } from '../../../src/types/meta';
import { getArticleId, getPartId } from '../ids';
import type { Project } from '../loadProject';
import type { CheckResult } from './checkResult';

const AMOUNT = '\\d{1,3}(?:\\s\\d{3})+(?:,\\d+)?|\\d+(?:,\\d+)?';
// Every amount of «от 500 до 800 ₽» and «500–800 ₽», of which only the last has the sign.
const RUBLE_AMOUNT = new RegExp(
  `(?<![\\d.,]|\\d\\s)(?:${AMOUNT})(?=(?:(?: до |[–-]| или )(?:${AMOUNT}))?\\s?(?:₽|руб))`,
  'g',
);

function listRubleAmounts(text: string): number[] {
  return (text.match(RUBLE_AMOUNT) ?? []).map((amount) =>
    Number(amount.replace(/\s/g, '').replace(',', '.')),
  );
}

function listAllowedAmounts(bounds: number[], params: Omit<RulesetParams, 'calendar'>): number[] {
  return [...bounds, params.nonPaymentMinRubles, params.cameraDefaultFineRubles].flatMap((amount) => [
    amount,
    ...(bounds.includes(amount)
      ? [(amount * (100 - params.discountPercent)) / 100, amount * params.nonPaymentMultiplier]
      : []),
  ]);
}

/** The amounts in a fines question's correct option and explanation must follow from the parts that it refers to. */
export function checkQuestionAmounts({ authored }: Project): CheckResult {
  const parts = authored.articles.flatMap((article) =>
    article.parts.map(({ label, sanctions }) => ({
      ids: [getPartId(article, label), getArticleId(article)],
      bounds: listPenalties(sanctions).flatMap((penalty) =>
        penalty.kind === 'fine' || penalty.kind === 'criminalFine'
          ? [penalty.minRubles ?? penalty.maxRubles, penalty.maxRubles]
          : [],
      ),
    })),
  );
  const questions = authored.questionSets
    .filter(({ category }) => category === 'fines')
    .flatMap(({ file, questions }) => questions.map((question) => ({ ...question, file })));

  let amountCount = 0;
  const errors = questions.flatMap(({ id, file, ref, amountRefs, options, correctIndex, explanation }) => {
    const referencedIds = [ref, ...amountRefs];
    const bounds = parts
      .filter(({ ids }) => ids.some((partId) => referencedIds.includes(partId)))
      .flatMap((part) => part.bounds);
    const allowedAmounts = listAllowedAmounts(bounds, authored.meta.rulesetParams);
    return Object.entries({ options: options[correctIndex] ?? '', explanation }).flatMap(([field, text]) => {
      const amounts = listRubleAmounts(text);
      amountCount += amounts.length;
      return amounts
        .filter((amount) => !allowedAmounts.includes(amount))
        .map((amount) => ({
          file,
          id: `question:${id}`,
          field,
          message: `${amount} ₽ does not follow from ${referencedIds.join(', ')}`,
        }));
    });
  });
  return { summary: `${amountCount} amounts in ${questions.length} questions`, errors };
}
