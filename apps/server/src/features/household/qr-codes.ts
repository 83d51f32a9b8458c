import { sql } from 'kysely';

import { randomToken } from '#platform/signatures';
import type { Work } from '#platform/work';

import { updateHousehold } from './households';

const TOKEN_BYTES = 16;
export const TOKEN_FORM = /^[\w-]{22}$/;

export const newQrToken = () => randomToken(TOKEN_BYTES);

/**
 * Kills the owner's code, if they have one, by putting a new token in its place. The old one is
 * forgotten, so nothing can tell it from one that never existed.
 */
export const revokeQrCode = (work: Work, ownerId: string) =>
  updateHousehold(work, ownerId, {
    qr_token: newQrToken(),
    qr_edition: sql`qr_edition + 1`,
    qr_revoked_at: work.now,
    sticker_outdated: true,
  });

export const confirmSticker = (work: Work, ownerId: string) =>
  updateHousehold(work, ownerId, { sticker_outdated: false });
