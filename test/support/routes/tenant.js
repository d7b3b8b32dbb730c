// A workspace with one record of every kind, from which requests for any route are built.
import { newMember, newOwner, TEST_PASSWORD } from '../apiUser.js'
import { june } from '../dates.js'
import { formWith, uploadPhoto } from '../uploads.js'

export const CSV_UPLOAD = formWith('Name,Quantity\nUrn,2\n', 'items.csv')

async function findMemberId(owner, { user }) {
  const { rows: members } = await owner.get('/members')
  return members.find(({ userId }) => userId === user.id).id
}

async function createRecords(owner, name) {
  const photoUrl = await uploadPhoto(owner)
  const category = await owner.post('/categories', { name })
  const location = await owner.post('/locations', { name, kind: 'aisle' })
  const synonym = await owner.post('/synonyms', { terms: [name, 'decor'] })
  const item = await owner.addItem({ name, qtyOwned: 100, photoUrls: [photoUrl] })
  const unbookedItem = await owner.addItem({ name: `${name} 2`, categoryId: category.id })
  const lines = [{ itemId: item.id, qty: 5 }]
  const backdrop = await owner.post('/backdrops', { name, type: 'arch', lines })
  const { id: eventId } = await owner.addEvent({ name, clientName: name })
  const event = await owner.post(`/events/${eventId}/deploy`, { backdropId: backdrop.id })
  const competingEvent = await owner.book(item, 1, { name, clientName: name })
  const receipt = await owner.post(`/events/${eventId}/receipts`, {})
  return {
    photoUrl,
    category,
    location,
    synonym,
    item,
    unbookedItem,
    backdrop,
    event,
    competingEvent,
    receipt,
  }
}

/** `name` appears in every record, so that a response can be searched for it. */
export async function populateTenant(server, owner, name) {
  const member = await newMember(server, owner, `member@${name}.example`)
  const removedMember = await newMember(server, owner)
  await owner.delete(`/members/${await findMemberId(owner, removedMember)}`)
  const records = await createRecords(owner, name)
  const { photoUrl, item, event } = records
  const importPreview = await owner.post('/imports', CSV_UPLOAD)
  const calendarFeed = await owner.post('/calendar-feed')

  return {
    name,
    owner,
    member,
    removedMember,
    /** The value of a path parameter, by the path segment before it. */
    idsBySegment: {
      backdrops: records.backdrop.id,
      calendars: calendarFeed.path.split('/').at(-2),
      categories: records.category.id,
      events: event.id,
      imports: importPreview.id,
      items: records.unbookedItem.id,
      locations: records.location.id,
      members: await findMemberId(owner, member),
      receipts: records.receipt.id,
      reservations: event.reservations[0].id,
      synonyms: records.synonym.id,
    },
    /** The value of a body or query field for which no generic value is valid. */
    valuesByField: {
      backdropId: records.backdrop.id,
      categoryId: records.category.id,
      eventId: records.competingEvent.id,
      itemId: item.id,
      itemIds: item.id,
      locationId: records.location.id,
      parentId: records.location.id,
      reservationId: event.reservations[0].id,
      substituteId: records.unbookedItem.id,
      coverUrl: photoUrl,
      damagePhotoUrl: photoUrl,
      logoUrl: photoUrl,
      photoUrls: photoUrl,
      monthStarts: june(1),
      from: june(1),
      to: june(30),
      leavesAt: june(9),
      startAt: june(10),
      endAt: june(11),
      returnDueAt: june(11, 12),
      email: member.email,
      password: TEST_PASSWORD,
      currentPassword: TEST_PASSWORD,
      newPassword: 'ribbons and candles',
      code: 'ABCD2345',
      inviteCode: (await owner.get('/workspace')).inviteCode,
      currency: 'EUR',
      timeZone: 'Africa/Lagos',
    },
  }
}

export async function createTenant(server, name) {
  const owner = await newOwner(server, { name, email: `owner@${name}.example` })
  return populateTenant(server, owner, name)
}
