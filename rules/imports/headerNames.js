// Header names from custom spreadsheets and from Rentman, Sortly, Booqable, Goodshuffle, Shelf and
// Homebox. Matching ignores case, accents, spacing and punctuation.
//
// names         whole headers, best first
// keywords      single words that identify an unknown header; the first entry that matches wins
// genericNames  whole headers that are used only when no other column matches the field
// stopWords     words that cancel a keyword match for this entry
// onlyWith      whole headers, one of which the sheet must also have for this entry to apply

export const HEADER_NAMES = [
  { field: 'itemId', names: 'festoon id' },
  {
    field: 'sourceId',
    names: `id, product id, item id, asset id, sid, sortly id sid, sortly id, hb import ref,
      hb asset id, sku, item code, product code, stock code, item number, item no, stock number,
      stock no, inventory number, product number, artikelnummer`,
    keywords: 'sku',
    genericNames: 'code, ref, reference',
  },
  {
    field: 'replacementCost',
    names: `replacement cost, replacement value, replacement price, list price, valuation,
      purchase price, hb purchase price, cost price, unit cost`,
    keywords: 'replacement, replace, purchase, paid, neuwert, einkaufspreis',
    genericNames: 'retail price, retail value, rrp, msrp, unit value, value each, cost each, cost',
    stopWords: 'total, from, time, order, year, quantity, qty',
  },
  // Elsewhere "Value" is the price multiplied by the quantity.
  { field: 'replacementCost', genericNames: 'value', onlyWith: 'total value, custody' },
  { field: 'fallbackPrice', names: 'flat fee price' },
  {
    field: 'rentalPrice',
    names: `rental price, hire price, rental sales price, one day price, base price in cents,
      base price, day rate, daily rate, rental rate, rental cost, hire cost, hire fee,
      rental fee, hire charge, rental, rent, hire, client price, customer price, price, unit price`,
    keywords: 'price, prices, rate, fee, charge, preis, mietpreis, prix, tarif, precio, prijs',
    genericNames: 'per day, rent per day, rental per day, hire per day, rents for',
    stopWords: `total, type, period, structure, tax, delivery, late, sale, sell, selling, resale,
      retail, wholesale, buy, bought, cleaning, laundry, damage, deposit, setup, install`,
  },
  { field: 'turnaroundHours', names: 'turnaround hours' },
  { field: 'aisle', names: 'aisle, aisle number, aisle no, primary folder', keywords: 'aisle' },
  {
    field: 'shelf',
    names: 'shelf, shelf number, shelf no, subfolder level 1',
    genericNames: 'rack',
  },
  {
    field: 'bin',
    names: 'bin, bin number, bin no, subfolder level 2, subfolder level 3, subfolder level 4',
    genericNames: 'box, box number, box no, tote, tote number, tub, tub number',
  },
  {
    field: 'location',
    names: 'location, storage location, location in warehouse, attr location, hb location, where',
    keywords: `location, where, storage, stored, kept, warehouse, shelf, bin, lagerort, standort,
      emplacement, ubicacion, locatie`,
    genericNames: 'place, room',
    stopWords: 'quantity, qty, count, bought, purchased',
  },
  {
    field: 'category',
    names: 'category, primary category, folder folder, folder',
    keywords: 'category, categories, kategorie, categorie, categoria',
    genericNames: 'type, item type, product type, group, kind, collection',
  },
  {
    field: 'tags',
    names: `tags, tag list, keywords, labels, hb tags, hb labels, sub category, style, theme,
      style theme`,
    keywords: 'tags, keywords',
    genericNames: 'tag',
  },
  {
    field: 'description',
    names: `description, item description, hb description, notes, note, hb notes, comments,
      remarks, details, external remark`,
    keywords: `description, desc, notes, note, comment, comments, remark, details, beschreibung,
      descripcion, omschrijving`,
  },
  {
    field: 'detail',
    names: `color, colour, colors, colours, size, dimensions, measurements, height, width, length,
      diameter, shape, material, fabric, finish, condition`,
  },
  // Elsewhere "Total" is an amount of money.
  { field: 'qtyOwned', genericNames: 'total', onlyWith: 'out, on hire, rented, booked, reserved' },
  {
    field: 'qtyOwned',
    names: `quantity owned, qty owned, total quantity, total qty, quantity, qty, qty posted,
      current quantity, hb quantity, stock count, owned, in stock, stock, on hand, how many,
      number of items, no of items`,
    keywords: `quantity, qty, owned, stock, count, pcs, pieces, menge, anzahl, bestand, quantite,
      cantidad, aantal`,
    genericNames: 'units, sets, available, amount',
    stopWords: `booked, reserved, rented, out, damaged, broken, missing, needed, order, ordered, per, box,
      value, type, item, list`,
  },
  { field: 'archived', names: 'archived, hb archived, in archive' },
  {
    field: 'rowType',
    names: 'entry type, hb url',
    genericNames: 'type, item type, product type, status',
  },
  {
    field: 'name',
    names: `name, item name, product name, name in database, entry name, hb name, title, item,
      product, asset, equipment, artikel, article, bezeichnung, nom, nombre, articulo, naam`,
    keywords: 'name, title, item, items, product, products, decor, prop, props',
    stopWords: 'number, no, code, type, size, weight, color, colour, value, cost',
  },
]

/** Words that cancel a keyword match for every field. */
export const GLOBAL_STOP_WORDS = `id, date, min, minimum, max, maximum, critical, reorder, supplier,
  vendor, client, customer, custodian, photo, image, url, link, serial, barcode, sold`
