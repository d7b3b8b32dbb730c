// The sample's items, categories, locations and backdrops. Each goes by the name of its first picture.
import { readTable, uploadPicture } from './files.js'

const BACKDROPS = {
  'golden-hour': {
    name: 'Golden hour arch',
    type: 'arch',
    notes: 'Two people, 40 minutes. Flowers go top left and bottom right, as the guests see it.',
    items: { 'moon-arch': 1, garland: 4, 'hurricane-vases': 6, 'chiffon-drape': 4 },
  },
  'desert-boho': {
    name: 'Desert boho',
    type: 'themed',
    notes: 'Lay the rug first and centre the chair under the arbor. Keep the pampas dry.',
    items: { 'hexagon-arbor': 1, 'peacock-chair': 1, pampas: 4, rug: 2, pouf: 4 },
  },
  'emerald-gala': {
    name: 'Emerald gala stage',
    type: 'stage',
    notes: 'Needs a 14 ft ceiling, one rigging point and a 15 A outlet.',
    items: { 'velvet-curtain': 6, chandelier: 1, loveseat: 1, 'trumpet-vase': 2, uplight: 8 },
  },
  'garden-party': {
    name: 'Garden champagne bar',
    type: 'themed',
    notes: 'Stake the wall on grass. The caterer brings the glasses and ice.',
    items: { 'hedge-wall': 1, 'bar-cart': 1, 'olive-tree': 2, 'festoon-lights': 2 },
  },
  'photo-corner': {
    name: 'Blush photo corner',
    type: 'other',
    notes: 'Leave 10 ft clear in front for the photographer.',
    items: { 'flower-wall': 1, loveseat: 1, 'brass-lantern': 4, 'chiffon-drape': 6 },
  },
}

function oncePerName(make) {
  const made = new Map()
  return (name) => {
    if (!made.has(name)) made.set(name, make(name))
    return made.get(name)
  }
}

export const linesOf = (ids, quantities) =>
  Object.entries(quantities).map(([item, qty]) => ({ itemId: ids[item], qty }))

/** Gives the ids of the items and backdrops. */
export async function makeCatalog(owner) {
  const idOfNew = async (path, fields) => (await owner.post(path, fields)).id
  const photo = oncePerName((name) => uploadPicture(owner, name))
  const category = oncePerName((name) => idOfNew('/categories', { name }))
  const location = oncePerName(async (path) => {
    const above = path.split('-')
    const name = above.pop()
    const parentId = above.length > 0 ? await location(above.join('-')) : null
    return idOfNew('/locations', { name, parentId, kind: ['aisle', 'shelf', 'bin'][above.length] })
  })

  const ids = {}
  await Promise.all(
    readTable('items').map(async (row) => {
      const pictures = row.pictures.split(' ')
      ids[pictures[0]] = await idOfNew('/items', {
        name: row.name,
        description: row.description,
        tags: row.tags.split(';'),
        qtyOwned: Number(row.owned),
        rentalPrice: row.price,
        replacementCost: row.replacement,
        turnaroundHours: Number(row.turnaround),
        categoryId: await category(row.category),
        locationId: await location(row.location),
        photoUrls: await Promise.all(pictures.map(photo)),
      })
    }),
  )
  for (const [picture, { items, ...backdrop }] of Object.entries(BACKDROPS)) {
    ids[picture] = await idOfNew('/backdrops', {
      ...backdrop,
      coverUrl: await photo(picture),
      lines: linesOf(ids, items),
    })
  }
  await owner.post('/synonyms', { terms: ['peacock chair', 'shower chair', 'big wicker'] })
  return ids
}
