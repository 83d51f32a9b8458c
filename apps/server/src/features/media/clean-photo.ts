import { MAX_PHOTO_MEGAPIXELS, MAX_PHOTO_SIDE, mediaErrors } from '@repair/contract/media';

import { Refusal } from '#platform/errors';

const JPEG_START = Buffer.from([0xff, 0xd8, 0xff]);
const QUALITY = 82;

function refuseAsDamaged(): never {
  throw new Refusal(mediaErrors.photo_damaged);
}

/** Encodes the picture anew: upright, in sRGB, within the size limit, and with no metadata. */
export async function cleanPhoto(content: Buffer) {
  // Checked here, so that no other format's decoder ever sees an upload.
  if (!content.subarray(0, JPEG_START.length).equals(JPEG_START)) {
    throw new Refusal(mediaErrors.not_a_jpeg);
  }
  // Loaded on first use, to keep it out of the server's start.
  const { default: sharp } = await import('sharp');
  const image = sharp(content, { failOn: 'truncated', limitInputPixels: false });
  const { width, height } = await image.metadata().catch(refuseAsDamaged);
  if (width * height > MAX_PHOTO_MEGAPIXELS * 2 ** 20) {
    throw new Refusal(mediaErrors.too_many_pixels, { values: { limit: MAX_PHOTO_MEGAPIXELS } });
  }
  const { data, info } = await image
    .rotate()
    .resize(MAX_PHOTO_SIDE, MAX_PHOTO_SIDE, { fit: 'inside', withoutEnlargement: true })
    .jpeg({ quality: QUALITY })
    .toBuffer({ resolveWithObject: true })
    .catch(refuseAsDamaged);
  return { content: data, width: info.width, height: info.height };
}
