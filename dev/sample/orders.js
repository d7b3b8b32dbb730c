// What each kind of event orders, for a number of guests.

const delivery = { name: 'Delivery and collection', qty: 1, unitPrice: '180.00' }
const crew = (hours) => ({ name: 'Set-up crew, per hour', qty: hours, unitPrice: '55.00' })

export const ORDERS = {
  wedding: (guests) => ({
    backdrops: ['golden-hour', 'photo-corner'],
    items: {
      'chiavari-chair': guests,
      'charger-plate': guests,
      tablecloth: guests / 10,
      'rose-urn': 2,
      'cake-stand': 1,
      easel: 1,
    },
    services: [delivery, crew(6)],
    deposit: '750.00',
  }),
  boho: (guests) => ({
    backdrops: ['desert-boho'],
    items: {
      'farm-table': guests / 10,
      'gauze-runner': guests / 10,
      napkin: guests,
      goblets: guests,
      'rattan-pendant': 6,
      'festoon-lights': 8,
    },
    services: [delivery, crew(5)],
    deposit: '500.00',
  }),
  gala: (guests) => ({
    backdrops: ['emerald-gala'],
    items: {
      'chiavari-chair': guests,
      candelabra: guests / 10,
      tablecloth: guests / 10,
      'fairy-lights': 4,
    },
    services: [delivery, crew(8)],
    discount: '200.00',
    deposit: '1000.00',
  }),
  garden: (guests) => ({
    backdrops: ['garden-party'],
    items: { 'bud-vases': guests / 2, 'paper-lanterns': 6, cloche: 4, plinths: 1 },
    services: [delivery],
  }),
  party: (guests) => ({
    items: {
      'shimmer-wall': 1,
      'arched-panels': 1,
      'neon-heart': 1,
      'mirror-ball': 3,
      uplight: guests / 10,
    },
    services: [delivery],
    deposit: '200.00',
  }),
  dinner: (guests) => ({
    items: {
      'farm-table': guests / 10,
      'taper-holders': guests / 5,
      garland: guests / 5,
      goblets: guests,
      napkin: guests,
    },
  }),
  luau: (guests) => ({ items: { 'tiki-torch': 12, parasol: guests / 4, 'festoon-lights': 6 } }),
}
