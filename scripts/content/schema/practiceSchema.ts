import { z } from 'zod';

import { contentId, optionalIds, shortTitle, slug, text } from './fields';

const checklistItemSchema = z
  .strictObject({
    id: slug,
    text,
    violation: text.optional(),
    hint: text.optional(),
    ref: contentId,
    partIds: optionalIds,
  })
  .refine(
    (item) => item.partIds.length === 0 || item.violation !== undefined,
    'an item with partIds requires violation',
  );

export const checklistSchema = z.strictObject({
  id: z.enum(['driver', 'bus']),
  title: shortTitle,
  subtitle: shortTitle,
  sections: z.array(z.strictObject({ title: shortTitle, items: z.array(checklistItemSchema).min(1) })).min(1),
});

const questionSchema = z
  .strictObject({
    id: slug,
    text,
    imageId: contentId.optional(),
    options: z.array(text).min(2).max(5),
    correctIndex: z.int().nonnegative(),
    explanation: text,
    ref: contentId,
    // Parts other than `ref` whose amounts the correct option or the explanation names.
    amountRefs: optionalIds,
  })
  .refine((question) => question.correctIndex < question.options.length, 'correctIndex exceeds options');

export const questionSetSchema = z.strictObject({
  category: z.enum(['fines', 'signs', 'rules']),
  questions: z.array(questionSchema).min(1),
});
