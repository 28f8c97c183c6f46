import { z } from 'zod';

export const text = z.string().trim().min(1);
export const shortTitle = text.max(80);
export const positiveInteger = z.int().positive();
export const slug = z.string().regex(/^[a-z0-9]+(-[a-z0-9]+)*$/);

/** A string, because YAML reads an unquoted 12.10 as the float 12.1. */
export const provisionNumber = z.string({ error: 'expected a quoted number such as "12.10"' }).min(1);

export const contentId = z
  .string()
  .regex(/^(admin|criminal|clause|admission|fault|section|sign|marking|act|topic|guide|illustration):\S/);

export const optionalIds = z.array(contentId).default([]);
export const requiredIds = z.array(contentId).min(1);
export const searchTerms = z.array(text).default([]);
