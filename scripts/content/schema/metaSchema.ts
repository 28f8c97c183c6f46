import { z } from 'zod';

import { positiveInteger, requiredIds, slug, text } from './fields';

const isoDate = z.iso.date();
const monthDay = z.string().regex(/^\d{2}-\d{2}$/);

export const sourcesSchema = z.array(
  z.strictObject({
    id: slug,
    layout: z.enum([
      'code',
      'rules',
      'faults',
      'signs',
      'markings',
      'items',
      'order',
      'articles',
      'standard',
    ]),
    // The check requires a summary of every provision in the source.
    isWhollyBundled: z.boolean().default(false),
    name: text,
    officialName: text,
    edition: isoDate.nullable(),
    sourceUrl: z.url(),
    caveat: text.optional(),
  }),
);

export const metaSchema = z.strictObject({
  version: text,
  publishedAt: isoDate,
  rulesetParams: z.strictObject({
    discountPercent: positiveInteger,
    discountDays: positiveInteger,
    discountRulesSince: isoDate.optional(),
    appealDays: positiveInteger,
    paymentDays: positiveInteger,
    enforcementYears: positiveInteger,
    nonPaymentMultiplier: positiveInteger,
    nonPaymentMinRubles: positiveInteger,
    nonPaymentArrestDays: positiveInteger,
    nonPaymentWorkHours: positiveInteger,
    cameraDefaultFineRubles: positiveInteger,
  }),
  // The provisions that `rulesetParams` come from.
  rulesetRefs: requiredIds,
});

export const chaptersSchema = z.array(
  z.strictObject({ code: z.enum(['admin', 'criminal']), number: positiveInteger, title: text }),
);

export const calendarSchema = z.strictObject({
  fixedHolidays: z.array(monthDay),
  years: z.array(
    z.strictObject({ year: positiveInteger, daysOff: z.array(monthDay), workingDays: z.array(monthDay) }),
  ),
});

export const synonymsSchema = z.array(z.array(text).min(2));
