// The sample's events: a year of finished ones, and the weeks around today.
// `reaches` is how far each one gets; `counts` are the exceptions at its check-in.
import moment from 'moment'
import { readTable } from './files.js'
import { ORDERS } from './orders.js'

const SATURDAY = 6

const plus = (order, items) => ({ ...order, items: { ...order.items, ...items } })

const AROUND_TODAY = [
  {
    ...plus(ORDERS.gala(120), { 'brass-lantern': 12 }),
    name: 'Symphony patrons’ gala',
    clientName: 'Riverside Symphony',
    clientContact: 'events@symphony.example',
    venue: 'The Corinthian Ballroom',
    day: -6,
    hours: [18, 23],
    reaches: 'returned',
    counts: {
      'brass-lantern': { missingQty: 2 },
      candelabra: { damagedQty: 1, repairQty: 1, damageNote: 'One arm is bent at the joint.' },
      'chiavari-chair': { damagedQty: 3, repairQty: 3, damageNote: 'Cracked back spindles.' },
    },
  },
  {
    ...ORDERS.party(80),
    name: 'Maya’s sweet sixteen',
    clientName: 'Renée Carter',
    clientContact: '(951) 555-0164',
    venue: 'Foundry Studios',
    notes: 'The venue locked the loading bay early. Call Renée to arrange collection.',
    day: -3,
    hours: [17, 22],
    reaches: 'out',
  },
  {
    ...plus(ORDERS.wedding(120), { 'marquee-letters': 1 }),
    name: 'Okafor & Hale wedding',
    clientName: 'Adaeze Okafor',
    clientContact: '(951) 555-0119',
    venue: 'The Glasshouse',
    notes: 'Load in by the east gate from noon. Move the arch behind the top table after the vows.',
    day: 0,
    hours: [16, 23],
    reaches: 'out',
  },
  {
    ...ORDERS.garden(40),
    name: 'Bridal shower for Isla',
    clientName: 'Freya Lindgren',
    clientContact: 'freya@lindgren.example',
    venue: 'Laurel Park Conservatory',
    day: 1,
    hours: [11, 15],
    reaches: 'booked',
  },
  {
    ...plus(ORDERS.boho(100), { 'brass-lantern': 24 }),
    name: 'Anika’s mehndi night',
    clientName: 'Anika Rao',
    clientContact: '(951) 555-0142',
    venue: 'Juniper Ranch',
    notes: 'Lanterns line both sides of the path to the barn.',
    day: 3,
    hours: [18, 23],
    reaches: 'booked',
  },
  {
    ...plus(ORDERS.gala(180), { 'chiavari-chair': 340, tablecloth: 34 }),
    subHired: { 'chiavari-chair': { subHiredQty: 60, supplier: 'Cascade Party Hire' } },
    name: 'Museum centenary gala',
    clientName: 'Riverside Museum of Art',
    clientContact: 'development@museum.example',
    venue: 'Museum Great Hall',
    notes: 'No open flames: use LED tapers. The freight lift is booked from 1 pm.',
    day: 6,
    hours: [19, 23],
    reaches: 'booked',
  },
  {
    ...ORDERS.dinner(40),
    name: 'Lumen press dinner',
    clientName: 'Lumen Skincare',
    clientContact: 'press@lumen.example',
    venue: 'Maison Verte',
    notes: 'Held while they confirm the budget.',
    day: 5,
    hours: [19, 22],
    reaches: 'draft',
  },
  {
    ...ORDERS.party(60),
    name: 'Rooftop mixer',
    clientName: 'Northwind Architects',
    venue: 'The Meridian roof',
    notes: 'Called off while the roof is repaired. They may rebook.',
    day: 9,
    hours: [18, 21],
    reaches: 'cancelled',
  },
  {
    ...ORDERS.boho(140),
    name: 'Silva & Thorne wedding',
    clientName: 'Beatriz Silva',
    clientContact: '(951) 555-0187',
    venue: 'Stonebridge Vineyard',
    day: 16,
    hours: [15, 23],
    reaches: 'booked',
  },
  {
    ...ORDERS.wedding(160),
    name: 'Park & Mensah wedding',
    clientName: 'Soo-jin Park',
    clientContact: 'soojin@park.example',
    venue: 'Alder House',
    day: 30,
    hours: [14, 22],
    reaches: 'booked',
  },
]

// Now and then something breaks or goes home with a guest.
const WEAR = [
  { goblets: { damagedQty: 4, damageNote: 'Chipped rims.' }, napkin: { missingQty: 6 } },
  {},
  { 'charger-plate': { missingQty: 2 }, tablecloth: { damagedQty: 1, damageNote: 'Candle wax.' } },
]

const createSubHiredGala = (guests, subHiredQty) => ({
  ...plus(ORDERS.gala(guests), { 'chiavari-chair': 300 + subHiredQty }),
  subHired: { 'chiavari-chair': { subHiredQty, supplier: 'Cascade Party Hire' } },
})

const PAST_EVENT_OVERRIDES = {
  'Midsummer benefit': createSubHiredGala(200, 80),
  'Hospital foundation ball': createSubHiredGala(180, 40),
  'Novak & Chen wedding': { billing: { correctedDiscount: '150.00' } },
  'Castillo & Webb wedding': { billing: { billsDamage: true } },
  'Northwind awards night': {
    billing: { billsDamage: true },
    counts: {
      'chiavari-chair': { missingQty: 2 },
      uplight: { damagedQty: 1, damageNote: 'The lens is cracked.' },
    },
  },
}

/** Each plan's `day` counts from today. */
export function eventPlans(now) {
  const past = readTable('pastEvents').map(({ weeksAgo, order, guests, ...details }, index) => ({
    ...ORDERS[order](Number(guests)),
    ...details,
    day: SATURDAY - moment(now).day() - weeksAgo * 7,
    hours: [16, 22],
    reaches: 'closed',
    counts: WEAR[index % WEAR.length],
    ...PAST_EVENT_OVERRIDES[details.name],
  }))
  return [...past, ...AROUND_TODAY]
}
