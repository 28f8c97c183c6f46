import { z } from 'zod';

import { positiveInteger, provisionNumber, searchTerms, shortTitle, text } from './fields';

const clauseSchema = z.strictObject({
  number: provisionNumber,
  heading: text.optional(),
  title: shortTitle,
  summary: text,
  searchTerms,
  terms: z.array(z.strictObject({ name: text, summary: text, searchTerms })).default([]),
});

export const ruleSectionSchema = z.strictObject({
  kind: z.enum(['clause', 'admission', 'fault']),
  num: positiveInteger,
  title: text,
  clauses: z.array(clauseSchema).min(1),
});
