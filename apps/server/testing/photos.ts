import sharp from 'sharp';

/** A plain JPEG, as an upload. `edit` may add to the picture before it is encoded. */
export async function jpeg({
  width = 64,
  height = 48,
  colour = '#4a7fa5',
  edit = (image) => image,
} = {}) {
  const image = sharp({ create: { width, height, channels: 3, background: colour } });
  return { name: 'photo.jpg', content: await edit(image).jpeg().toBuffer() };
}
