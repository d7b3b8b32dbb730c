import assert from 'node:assert/strict'
import { readdirSync } from 'node:fs'
import { test } from 'node:test'
import { crc32 } from 'node:zlib'
import fc from 'fast-check'
import sharp from 'sharp'
import { LIMITS } from '../../rules/limits.js'
import { openBusiness } from '../support/business.js'
import { formWith, plainPicture } from '../support/uploads.js'

const download = async (server, url) =>
  sharp(Buffer.from(await (await fetch(server.url + url)).arrayBuffer()))

// A few bytes whose header claims a vast picture.
async function pngClaiming(edge) {
  const png = await plainPicture(8, 8).png().toBuffer()
  png.writeUInt32BE(edge, 16)
  png.writeUInt32BE(edge, 20)
  png.writeUInt32BE(crc32(png.subarray(12, 29)), 29)
  return png
}

test('a sideways phone photo is stored upright, at 1600 pixels, without its location', async (t) => {
  const { server, owner } = await openBusiness(t)
  const sky = await plainPicture(400, 3024, 'blue').jpeg().toBuffer()
  const shot = await plainPicture(4032, 3024)
    .composite([{ input: sky, gravity: 'west' }])
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } })
    .jpeg()
    .toBuffer()
  const { url, thumbnailUrl } = await owner.post('/photos', formWith(shot))

  const photo = await download(server, url)
  const { width, height, exif, orientation } = await photo.metadata()
  assert.deepEqual([width, height, exif, orientation], [1200, 1600, undefined, undefined])
  const [red, , blue] = await photo
    .extract({ left: 600, top: 9, width: 1, height: 1 })
    .raw()
    .toBuffer()
  assert.ok(blue > red, 'the sky is at the top')
  assert.equal((await (await download(server, thumbnailUrl)).metadata()).height, 480)
})

test('a file that is huge, broken or no picture is refused, and nothing is kept', async (t) => {
  const { server, owner } = await openBusiness(t)
  const jpeg = await plainPicture(600, 600).jpeg().toBuffer()
  const files = [
    ['', /400.*not a picture/],
    ['%PDF-1.7', /400.*not a picture/],
    ['<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>', /400.*not a picture/],
    [jpeg.subarray(0, jpeg.length / 2), /400.*not a picture/],
    [await pngClaiming(20_000), /400.*megapixels/],
    [Buffer.alloc(LIMITS.uploadBytes + 1), /413.*too_large/],
  ]
  for (const [file, refusal] of files) {
    await assert.rejects(owner.post('/photos', formWith(file)), refusal)
  }
  assert.deepEqual(readdirSync(server.services.files.folder), [])
})

test('a picture with any bytes damaged is either read or refused by field', async (t) => {
  const { owner } = await openBusiness(t)
  const pictures = await Promise.all(
    ['jpeg', 'png', 'webp', 'gif', 'tiff'].map((format) =>
      plainPicture(40, 30).toFormat(format).toBuffer(),
    ),
  )
  const damage = fc.array(fc.tuple(fc.nat(), fc.nat(255)), { minLength: 1 })
  const property = fc.asyncProperty(fc.constantFrom(...pictures), damage, async (picture, hits) => {
    const bytes = Buffer.from(picture)
    for (const [place, value] of hits) bytes[place % bytes.length] = value
    const { body } = await owner.send('post', '/photos', formWith(bytes))
    assert.ok(body.url ?? body.error.fields.file)
  })
  await fc.assert(property, { seed: 1, numRuns: 60 })
})
