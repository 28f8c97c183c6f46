import type { SignGroup } from '../../types/provisions';

export const SIGN_GROUP_OPTIONS: { value: SignGroup; label: string }[] = [
  { value: 'warning', label: 'Предупреждающие' },
  { value: 'priority', label: 'Приоритета' },
  { value: 'prohibitory', label: 'Запрещающие' },
  { value: 'mandatory', label: 'Предписывающие' },
  { value: 'special', label: 'Особых предписаний' },
  { value: 'information', label: 'Информационные' },
  { value: 'service', label: 'Сервиса' },
  { value: 'plates', label: 'Таблички' },
  { value: 'markings', label: 'Разметка' },
];
