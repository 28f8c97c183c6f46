import type { ChecklistTemplate, Question } from '../../../src/types/practice';
import type { Project } from '../loadProject';
import { getImageAsset } from '../paths';
import { checklistSchema } from '../schema/practiceSchema';

const CHECKLIST_ORDER = checklistSchema.shape.id.options;

export function buildChecklists({ authored }: Project): ChecklistTemplate[] {
  return authored.checklists
    .map(({ id, title, subtitle, sections }) => ({
      id,
      title,
      subtitle,
      items: sections.flatMap((section) =>
        section.items.map((item) => ({ ...item, section: section.title })),
      ),
    }))
    .sort((left, right) => CHECKLIST_ORDER.indexOf(left.id) - CHECKLIST_ORDER.indexOf(right.id));
}

export function buildQuestions({ authored }: Project): Question[] {
  return authored.questionSets.flatMap(({ category, questions }) =>
    questions.map(({ amountRefs: _amountRefs, ...question }) => ({
      ...question,
      category,
      imageAsset: question.imageId && getImageAsset(question.imageId),
    })),
  );
}
