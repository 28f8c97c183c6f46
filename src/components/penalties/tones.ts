/** The tint and the text colour of a cell in each tone. */
export const TINTED_TONES = {
  neutral: { className: 'bg-surface', textTone: 'primary' },
  fine: { className: 'bg-fineTint', textTone: 'fine' },
  danger: { className: 'bg-dangerTint', textTone: 'danger' },
  success: { className: 'bg-successTint', textTone: 'success' },
} as const;
