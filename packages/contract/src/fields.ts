import { z } from 'zod';

export const PAGE_SIZE = 100;
export const MAX_UPLOAD_BYTES = 10 * 1024 * 1024;
export const MAX_AMOUNT_MINOR = 2_000_000;

// PostgreSQL can store neither NUL nor half of a surrogate pair.
const UNSTORABLE = /[\0\uD800-\uDFFF]/u;

export const text = (maxLength: number) =>
  z
    .string()
    .trim()
    .max(maxLength)
    .refine((value) => !UNSTORABLE.test(value), { params: { key: 'unreadable' } });

export const requiredText = (maxLength: number) => text(maxLength).min(1);

export const id = z.guid().toLowerCase();
export const idParams = z.object({ id });
export const instant = z.iso.datetime();
export const calendarDate = z.iso.date().refine((date) => date >= '1900');
export const addressText = text(300);
export const phoneText = requiredText(60);
export const reasonText = requiredText(500);
export const amountMinor = z.int().min(0).max(MAX_AMOUNT_MINOR);

export const pageQuery = z.object({ cursor: text(200).optional() });
export const listOf = <Item extends z.ZodType>(item: Item) =>
  z.object({ items: z.array(item), nextCursor: z.string().optional() });
