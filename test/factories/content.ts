import { bundledContent } from '../../src/data/bundledContent';
import { createCatalog } from '../../src/data/createCatalog';
import type { Content } from '../../src/types/content';
import type { ContentMeta, RulesetParams } from '../../src/types/meta';
import type { ChecklistItem, ChecklistTemplate, Question, QuestionCategory } from '../../src/types/practice';
import { requireValue } from '../../src/utils/requireValue';

export const catalog = createCatalog(bundledContent);
export const BUNDLED_PARAMS = bundledContent.meta.rulesetParams;

/** The defaults of the product specification: a 20-day discount and no production calendar. */
export const SPEC_PARAMS: RulesetParams = {
  discountPercent: 25,
  discountDays: 20,
  appealDays: 10,
  paymentDays: 60,
  enforcementYears: 2,
  nonPaymentMultiplier: 2,
  nonPaymentMinRubles: 1000,
  nonPaymentArrestDays: 15,
  nonPaymentWorkHours: 50,
  cameraDefaultFineRubles: 5000,
  calendar: null,
};

export const getArticle = (id: string) => requireValue(catalog.getArticle(id), id);
export const getPart = (id: string) => requireValue(catalog.getPart(id), id).part;
export const getClause = (id: string) => requireValue(catalog.getClause(id), id);
export const getSign = (id: string) => requireValue(catalog.getSign(id), id);
export const getAct = (id: string) => requireValue(catalog.getAct(id), id);
export const getGuide = (id: string) => requireValue(catalog.getGuide(id), id);
export const getChecklist = (id: string) => requireValue(catalog.getChecklist(id), id);

/** The bundled content as another edition would have it. */
export function createContent(overrides: Partial<Content>): Content {
  return { ...bundledContent, ...overrides };
}

export function createContentWithMeta(overrides: Partial<ContentMeta>): Content {
  return createContent({ meta: { ...bundledContent.meta, ...overrides } });
}

export function createChecklistItem(number: number, partIds: string[] = []): ChecklistItem {
  return {
    id: `item-${number}`,
    section: 'Документы',
    text: `Проверка ${number}`,
    violation: `Нарушена проверка ${number}`,
    ref: 'clause:2.1.1',
    partIds,
  };
}

export function createChecklist(items: ChecklistItem[]): ChecklistTemplate {
  return { id: 'driver', title: 'Учебный чек-лист', subtitle: 'Для тестов', items };
}

export function createQuestion(number: number, category: QuestionCategory = 'rules'): Question {
  return {
    id: `question-${number}`,
    category,
    text: `Учебный вопрос ${number}?`,
    options: ['Первый вариант', 'Второй вариант', 'Третий вариант'],
    correctIndex: number % 3,
    explanation: `Объяснение к вопросу ${number}.`,
    ref: 'clause:2.7',
  };
}
