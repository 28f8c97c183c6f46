import { z } from 'zod';

import { optionalIds, positiveInteger, provisionNumber, searchTerms, shortTitle, text } from './fields';

const optionalInteger = positiveInteger.optional();
const isOptional = z.boolean().optional();

const penaltySchema = z.discriminatedUnion('kind', [
  z.strictObject({ kind: z.literal('warning') }),
  z.strictObject({ kind: z.literal('fine'), minRubles: positiveInteger, maxRubles: positiveInteger }),
  z.strictObject({
    kind: z.literal('fineMultiple'),
    multiplier: positiveInteger,
    minRubles: optionalInteger,
  }),
  z.strictObject({
    kind: z.literal('criminalFine'),
    minRubles: optionalInteger,
    maxRubles: positiveInteger,
    minIncomeMonths: optionalInteger,
    maxIncomeMonths: optionalInteger,
  }),
  z.strictObject({
    kind: z.enum([
      'deprivation',
      'disqualification',
      'activityBan',
      'correctionalLabor',
      'forcedLabor',
      'restrictionOfLiberty',
      'criminalArrest',
      'imprisonment',
    ]),
    minMonths: optionalInteger,
    maxMonths: positiveInteger,
    isOptional,
  }),
  z.strictObject({
    kind: z.enum(['arrest', 'suspension']),
    minDays: optionalInteger,
    maxDays: positiveInteger,
  }),
  z.strictObject({ kind: z.literal('compulsoryWork'), minHours: optionalInteger, maxHours: positiveInteger }),
  z.strictObject({ kind: z.literal('confiscation'), item: text, isOptional }),
  z.strictObject({ kind: z.literal('expulsion'), isOptional }),
]);

const alternativeSchema = z.strictObject({
  penalties: z.array(penaltySchema).min(1),
  condition: z.enum(['camera', 'cannotBeArrested']).optional(),
});

const sanctionSchema = z.strictObject({
  subject: z.enum(['unspecified', 'citizen', 'driver', 'owner', 'official', 'soleTrader', 'legalEntity']),
  subjectNote: text.optional(),
  alternatives: z.array(alternativeSchema).min(1),
});

const limitationSchema = z.strictObject({
  count: positiveInteger,
  unit: z.enum(['days', 'years']),
  body: z.enum(['police', 'court']).optional(),
});

const partSchema = z
  .strictObject({
    label: z.string(),
    title: shortTitle,
    summary: text,
    searchTerms,
    sanctions: z.array(sanctionSchema).default([]),
    exemption: text.optional(),
    jurisdiction: z.enum(['court', 'police', 'both', 'other']).optional(),
    jurisdictionNote: text.optional(),
    limitation: z.array(limitationSchema).default([]),
    discountExcluded: z.boolean().optional(),
    discountNote: text.optional(),
    removal: z.boolean().default(false),
    detention: z.boolean().default(false),
    measuresNote: text.optional(),
    enforces: optionalIds,
    repeat: optionalIds,
    elements: z.array(z.strictObject({ name: text, text })).default([]),
    speedExcess: z.strictObject({ overKmh: positiveInteger, upToKmh: optionalInteger }).optional(),
  })
  .refine(
    (part) =>
      part.sanctions.length === 0 ||
      (part.jurisdiction !== undefined && part.limitation.length > 0 && part.discountExcluded !== undefined),
    'a part with sanctions requires jurisdiction, limitation and discountExcluded',
  );

export const articleSchema = z.strictObject({
  code: z.enum(['admin', 'criminal']),
  chapter: positiveInteger,
  number: provisionNumber,
  title: shortTitle,
  searchTerms,
  isExtract: z.boolean().default(false),
  related: optionalIds,
  parts: z.array(partSchema).min(1),
  notes: z.array(z.strictObject({ label: z.string(), summary: text })).default([]),
});
