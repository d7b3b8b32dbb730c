// The steps that write to an event. Each gives `{ request, apply }`: what to send, with times in
// hours, and a function that does the same to the model. `isFact` exempts it from promising.
import { book } from './booking.js'
import { isLate, uncounted } from './counting.js'
import * as writes from './eventWrites.js'

const { isIn } = writes
const isOpen = (event) => isIn(event, 'draft', 'booked', 'out')
const hasLines = (event) => event.lines.length > 0

export const someItem = (model, dice) => dice.favour(model.items, (item) => !item.deleted)

const someLines = (model, dice) =>
  dice.several(2, () => ({
    itemId: someItem(model, dice).id,
    qty: dice.between(1, 5),
    subHiredQty: dice.oneIn(5) ? dice.between(1, 3) : 0,
  }))

function reserveLines(model, event, lines) {
  for (const { itemId, qty } of lines) writes.add(model, event, itemId, qty)
  for (const { itemId, subHiredQty } of lines) {
    const { subHired } = event.lines.find((line) => line.itemId === itemId)
    writes.subHire(event, itemId, subHired + subHiredQty)
  }
}

function someFix(model, dice, lines) {
  const itemId = dice.pick(lines)?.itemId ?? someItem(model, dice).id
  const rival = dice.favour(model.events, isOpen)
  return dice.pick([
    { type: 'reduce', itemId, qty: dice.between(0, 2) },
    { type: 'subHire', itemId, qty: dice.between(1, 3) },
    { type: 'substitute', itemId, substituteId: someItem(model, dice).id, qty: dice.between(1, 2) },
    ...(rival
      ? [{ type: 'returnEarly', eventId: rival.id, returnDueAt: rival.endAt + dice.between(-1, 4) }]
      : []),
  ])
}

/** A write that fixes may ride along with. `lines` are those that a fix would be about. */
function booking({ model, dice, event }, [method, path, body], lines, change) {
  const fixes =
    body.fixes ?? (dice.oneIn(4) ? dice.several(2, () => someFix(model, dice, lines)) : undefined)
  return {
    request: [method, path, { ...body, fixes }],
    apply: () => book(model, event, change, { fixes, backdropId: body.backdropId }),
  }
}

function addBackdropLines(model, event, backdrop) {
  writes.refuseIf(!hasLines(backdrop), 'empty backdrop')
  for (const { itemId, qty } of backdrop.lines) writes.add(model, event, itemId, qty, backdrop.id)
}

const UNSTARTED = { id: null, status: 'draft', tentative: false, outAt: null, checkedIn: false }

export function createEvent(model, random) {
  const startAt = model.now + random.between(-6, 60)
  const endAt = startAt + random.between(1, random.oneIn(4) ? 60 : 8)
  const times = {
    startAt,
    endAt,
    ...(random.oneIn(4) && { leavesAt: startAt - random.between(0, 12) }),
    ...(!random.oneIn(4) && { returnDueAt: endAt + random.between(0, 6) }),
  }
  const lines = random.oneIn(5) ? [] : someLines(model, random)
  const backdrop = random.oneIn(6) ? random.pick(model.backdrops) : undefined
  const body = { name: 'Party', clientName: 'Ada', ...times, lines, backdropId: backdrop?.id }
  const event = { ...UNSTARTED, leavesAt: null, returnDueAt: endAt + 24, ...times, lines: [] }
  return booking({ model, dice: random, event }, ['post', '/events', body], lines, () => {
    model.events.push(event)
    reserveLines(model, event, lines)
    if (backdrop) addBackdropLines(model, event, backdrop)
  })
}

/** Makes a step about an event that `suits`, given as `{ model, dice, event, path }`. */
const onEvent = (suits, step) => (model, dice) => {
  const event = dice.favour(model.events, suits)
  return event && step({ model, dice, event, path: `/events/${event.id}` })
}

/** The same for one of an event's lines. */
const onLine = (suits, step) =>
  onEvent(
    (event) => event.lines.some((line) => suits(line, event)),
    (scene) => {
      const line = scene.dice.favour(scene.event.lines, (one) => suits(one, scene.event))
      return line && step(scene, line)
    },
  )

export const duplicate = onEvent(hasLines, ({ model, dice, event: original, path }) => {
  const times = { startAt: model.now + dice.between(0, 80) }
  const lines = original.lines
    .filter(({ itemId }) => model.items.some((item) => item.id === itemId && !item.deleted))
    .map(({ itemId, qty, sources }) => ({
      ...writes.blankLine(itemId),
      qty,
      sources: [...sources],
    }))
  const event = { ...original, ...UNSTARTED, lines }
  return booking({ model, dice, event }, ['post', `${path}/duplicate`, times], lines, () => {
    model.events.push(event)
    writes.move(event, times)
  })
})

export const move = onEvent(isOpen, (scene) => {
  const { model, dice, event, path } = scene
  const nudged = () => {
    const field = dice.pick(['leavesAt', 'startAt', 'startAt', 'endAt', 'returnDueAt'])
    if (field !== 'leavesAt') return [field, event[field] + dice.between(-8, 20)]
    return [field, dice.oneIn(3) ? null : event.startAt - dice.between(-1, 16)]
  }
  const times = Object.fromEntries(dice.oneIn(4) ? [nudged(), nudged()] : [nudged()])
  const step = booking(scene, ['patch', path, times], event.lines, () => writes.move(event, times))
  return { ...step, isFact: isLate(model, event) }
})

export const reserve = onEvent(isOpen, (scene) => {
  const { model, dice, event, path } = scene
  const lines = someLines(model, dice)
  const request = ['post', `${path}/reservations`, { lines }]
  return booking(scene, request, lines, () => reserveLines(model, event, lines))
})

export const deploy = onEvent(isOpen, (scene) => {
  const { model, dice, event, path } = scene
  const backdrop = dice.pick(model.backdrops)
  if (!backdrop) return undefined
  return booking(
    scene,
    ['post', `${path}/deploy`, { backdropId: backdrop.id }],
    backdrop.lines,
    () => addBackdropLines(model, event, backdrop),
  )
})

export const fix = onEvent(hasLines, (scene) => {
  const { model, dice, event, path } = scene
  const fixes = dice.several(2, () => someFix(model, dice, event.lines))
  return booking(scene, ['post', `${path}/fixes`, { fixes }], event.lines, () => {})
})

export const editLine = onLine(
  (line, event) => isOpen(event),
  (scene, line) => {
    const { dice, event, path } = scene
    const qty = dice.oneIn(3) ? line.qty : Math.max(1, line.qty + dice.between(-3, 3))
    const subHiredQty = dice.oneIn(3) ? dice.between(0, qty + 1) : undefined
    const request = ['patch', `${path}/reservations/${line.id}`, { qty, subHiredQty }]
    return booking(scene, request, [line], () => {
      if (qty > line.qty) writes.raise(event, line.itemId, qty - line.qty)
      else writes.lower(event, event, line.itemId, line.qty - qty)
      writes.subHire(event, line.itemId, subHiredQty ?? line.subHired)
    })
  },
)

export const removeLine = onLine(Boolean, ({ event, path }, line) => ({
  request: ['delete', `${path}/reservations/${line.id}`],
  apply: () => writes.lower(event, event, line.itemId, line.qty),
}))

export const removeBackdrop = onLine(
  (line) => line.sources[0],
  ({ event, path }, { sources: [backdropId] }) =>
    backdropId && {
      request: ['delete', `${path}/backdrops/${backdropId}`],
      apply() {
        for (const { itemId, sources } of event.lines) {
          const brought = sources.filter((source) => source === backdropId).length
          writes.lower(event, event, itemId, brought, backdropId)
        }
      },
    },
)

const LIKELY_NEXT = {
  draft: ['booked', 'booked', 'cancelled'],
  booked: ['out', 'out', 'out', 'out', 'draft', 'cancelled'],
  out: ['booked', 'returned'],
  returned: ['closed'],
  closed: ['out'],
  cancelled: ['booked', 'draft'],
}

export const setStatus = onEvent(
  (event) => !isIn(event, 'closed'),
  (scene) => {
    const { model, dice, event, path } = scene
    const status = dice.pick(dice.oneIn(8) ? Object.keys(LIKELY_NEXT) : LIKELY_NEXT[event.status])
    const request = ['post', `${path}/status`, { status }]
    const apply = () => writes.setStatus(model, event, status)
    return { ...booking(scene, request, event.lines, apply), isFact: status === 'out' }
  },
)

function someCounts(dice, line) {
  if (uncounted(line) === 0 || dice.oneIn(6)) {
    const [returnedQty, damagedQty, missingQty] = [0, 0, 0].map(() => dice.between(-1, 1))
    return { returnedQty, damagedQty, missingQty }
  }
  const counts = { returnedQty: 0, damagedQty: 0, missingQty: 0 }
  const units = dice.oneIn(2) ? uncounted(line) : dice.between(1, uncounted(line))
  for (let n = 0; n < units; n++) counts[dice.pick(['returnedQty', ...Object.keys(counts)])]++
  return { ...counts, repairQty: dice.between(0, counts.damagedQty) }
}

export const checkIn = onLine(
  (line, event) => isIn(event, 'out', 'returned'),
  ({ model, dice, event, path }, chosen) => {
    const lines = (dice.oneIn(2) ? event.lines : [chosen]).map((line) => ({
      reservationId: line.id,
      itemId: line.itemId,
      ...someCounts(dice, line),
    }))
    const apply = () => writes.checkIn(model, event, lines)
    return { request: ['post', `${path}/check-ins`, { lines }], apply, isFact: true }
  },
)

const settling = (route, suits, write) =>
  onLine(suits, ({ model, dice, event, path }, line) => {
    const qty = dice.oneIn(3) ? 2 : 1
    const request = ['post', `${path}/${route}`, { reservationId: line.id, qty }]
    return { request, apply: () => write(model, event, line.itemId, qty), isFact: true }
  })

export const find = settling('found', (line) => line.missing > line.writtenOff, writes.find)
export const holdForRepair = settling('repairs', (line) => line.damaged, writes.holdForRepair)
export const repair = settling('repaired', (line) => line.inRepair, writes.repair)

export const writeOff = onLine(
  (line) => line.missing > line.writtenOff || line.inRepair,
  ({ model, dice, event, path }, line) => {
    const from = dice.pick(['missing', 'repair'])
    const qty = dice.pick([undefined, 1, 1, 2])
    const request = ['post', `${path}/write-offs`, { reservationId: line.id, from, qty }]
    const apply = () => writes.writeOff(model, event, line.itemId, from, qty)
    return { request, apply, isFact: true }
  },
)

export const recordPull = onLine(Boolean, ({ dice: random, path }, { itemId, qty }) => ({
  request: ['post', `${path}/pulls`, { itemId, qty: random.between(0, qty) }],
  // Pulling units changes no hold, so the model is unchanged.
  apply() {},
}))
