import type { QuizCategory } from '../../types/userData';

export const CATEGORY_NAMES: Record<QuizCategory, string> = {
  mixed: 'Всё вместе',
  fines: 'Штрафы',
  signs: 'Знаки',
  rules: 'Правила',
  mistakes: 'Работа над ошибками',
};
