import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import sharp from 'sharp';
import { expect, test } from 'vitest';

import { cleanPhoto } from './clean-photo';

const folder = path.join(process.env.REAL_DATA_DIR, 'jpeg');
const cleaned = async (name) => (await cleanPhoto(readFileSync(path.join(folder, name)))).content;
const sketch = (content) => sharp(content).resize(24, 16).greyscale().raw().toBuffer();

test.each(readdirSync(folder).filter((name) => name.endsWith('.jpg')))(
  '%s comes out upright, within 1,600 px and with no tags',
  async (name) => {
    const content = await cleaned(name);
    const { width, height, exif, xmp, space } = await sharp(content).metadata();
    expect({ exif, xmp, space }).toEqual({ space: 'srgb' });
    expect(Math.max(width, height)).toBeLessThanOrEqual(1600);
    expect(width).toBeGreaterThan(height);

    // Every file shows the same landscape, so a mirrored or turned one differs from the first.
    const [actual, upright] = [
      await sketch(content),
      await sketch(await cleaned('Landscape_1.jpg')),
    ];
    const difference = actual.reduce((sum, grey, at) => sum + Math.abs(grey - upright[at]), 0);
    expect(difference / actual.length).toBeLessThan(15);
  },
);
