// Re-encodes an upload from its pixels, upright and without metadata, and makes its thumbnail.
import sharp from 'sharp'
import { LIMITS } from '../../rules/limits.js'
import { invalid } from '../../rules/refusal.js'

const THUMBNAIL_EDGE = 480

sharp.cache(false)
// Only photo formats are ever parsed. SVG, for one, can point at other files.
sharp.block({ operation: ['VipsForeignLoad'] })
sharp.unblock({
  operation: ['Jpeg', 'Png', 'Webp', 'Nsgif', 'Heif', 'Tiff'].map(
    (format) => `VipsForeignLoad${format}Buffer`,
  ),
})

const toJpeg = (bytes, edge) =>
  sharp(bytes, { limitInputPixels: LIMITS.photoPixels, autoOrient: true, failOn: 'error' })
    .resize(edge, edge, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: '#ffffff' })
    .jpeg({ quality: 82 })
    .toBuffer()

export async function toPhotoAndThumbnail(bytes) {
  try {
    const photo = await toJpeg(bytes, LIMITS.photoEdge)
    return { photo, thumbnail: await toJpeg(photo, THUMBNAIL_EDGE) }
  } catch (error) {
    throw invalid(
      'file',
      /pixel limit/.test(error.message)
        ? `That picture is over ${LIMITS.photoPixels / 1e6} megapixels.`
        : 'That file is not a picture that Festoon can read. Use a JPEG, PNG or WebP.',
    )
  }
}
