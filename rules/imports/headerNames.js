// Header names from hand-kept sheets and from Rentman, Sortly, Booqable, Goodshuffle, Shelf and
// Homebox. Matching ignores case, accents, spacing and punctuation.
//
// names         whole headers, best first
// keywords      single words that identify an unknown header; the first entry that matches wins
// vagueNames    whole headers that are used only when no other column matches the field
// stopWords     words that cancel a keyword match for this entry

export const HEADER_NAMES = [
  { field: 'itemId', names: 'festoon id' },
  {
    field: 'sourceId',
    names: `id, product id, item id, asset id, sid, sortly id sid, sortly id, hb import ref,
      hb asset id, sku, item code, product code, stock code, item number, item no, artikelnummer`,
    keywords: 'sku',
    vagueNames: 'code, ref, reference',
  },
  {
    field: 'replacementCost',
    names: `replacement cost, replacement value, replacement price, list price, valuation,
      purchase price, hb purchase price, cost price, unit cost`,
    keywords: 'replacement, replace, purchase, paid, neuwert, einkaufspreis',
    vagueNames: 'cost',
    stopWords: 'total, from, time, order, year, quantity, qty',
  },
  { field: 'fallbackPrice', names: 'flat fee price' },
  {
    field: 'rentalPrice',
    names: `rental price, hire price, rental sales price, one day price, base price in cents,
      base price, day rate, daily rate, rental rate, rental cost, hire cost, price, unit price`,
    keywords: 'price, prices, rate, fee, charge, preis, mietpreis, prix, tarif, precio, prijs',
    vagueNames: 'rental, rent, hire, per day',
    stopWords: 'total, type, period, structure, tax, delivery, late',
  },
  { field: 'turnaroundHours', names: 'turnaround hours' },
  { field: 'aisle', names: 'aisle, primary folder', keywords: 'aisle' },
  { field: 'shelf', names: 'shelf, subfolder level 1', vagueNames: 'rack' },
  { field: 'bin', names: 'bin, subfolder level 2, subfolder level 3, subfolder level 4' },
  {
    field: 'location',
    names: 'location, storage location, location in warehouse, attr location, hb location, where',
    keywords: `location, where, storage, stored, kept, warehouse, shelf, bin, lagerort, standort,
      emplacement, ubicacion, locatie`,
    vagueNames: 'place, room, box',
    stopWords: 'quantity, qty',
  },
  {
    field: 'category',
    names: 'category, primary category, folder folder, folder',
    keywords: 'category, categories, kategorie, categorie, categoria',
    vagueNames: 'type, item type, product type, group, kind, collection',
  },
  {
    field: 'tags',
    names: 'tags, tag list, keywords, labels, hb tags, hb labels, sub category',
    keywords: 'tags, keywords',
    vagueNames: 'tag',
  },
  {
    field: 'description',
    names: `description, item description, hb description, notes, note, hb notes, comments,
      remarks, details, external remark`,
    keywords: `description, desc, notes, note, comment, comments, remark, details, beschreibung,
      descripcion, omschrijving`,
  },
  {
    field: 'qtyOwned',
    names: `quantity owned, qty owned, total quantity, total qty, quantity, qty, qty posted,
      current quantity, hb quantity, stock count, owned, in stock, stock, on hand, how many,
      number of items, no of items`,
    keywords: `quantity, qty, owned, stock, count, pcs, pieces, menge, anzahl, bestand, quantite,
      cantidad, aantal`,
    vagueNames: 'available, units, amount',
    stopWords: 'booked, reserved, out, damaged, missing, value, type, item, list',
  },
  { field: 'archived', names: 'archived, hb archived, in archive' },
  {
    field: 'rowType',
    names: 'entry type, hb url',
    vagueNames: 'type, item type, product type, status',
  },
  {
    field: 'name',
    names: `name, item name, product name, name in database, entry name, hb name, title, item,
      product, asset, equipment, artikel, article, bezeichnung, nom, nombre, naam`,
    keywords: 'name, title, item, items, product, products, decor, prop, props',
    stopWords: 'number, no, code, type, size, weight, color, colour, value, cost',
  },
]

/** Words that cancel a keyword match for every field. */
export const GLOBAL_STOP_WORDS = `id, date, min, minimum, max, maximum, critical, reorder, supplier,
  vendor, client, customer, custodian, photo, image, url, link, serial, barcode, sold`
