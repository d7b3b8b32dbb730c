// The preconditions of each generated request that its schema does not express.
// Each function may return `{ body, user }`: fields to override, and the user who sends them.
import { issueResetCode } from '../../../server/accounts/passwordActions.js'

async function checkInWithLosses({ owner, idsBySegment }) {
  const event = await owner.setStatus({ id: idsBySegment.events }, 'out')
  await owner.checkIn(event, { damagedQty: 3, repairQty: 1, missingQty: 1 })
}

async function commitImport({ owner, idsBySegment }) {
  await owner.post(`/imports/${idsBySegment.imports}/commit`, {})
}

const selectUserWithoutWorkspace = ({ removedMember }) => ({ user: removedMember })

function createResetCode({ member }, { db, clock }) {
  const { code } = issueResetCode({ db, now: clock() }, member.email)
  return { body: { code } }
}

const addLineForFixes = ({ valuesByField: { itemId } }) => ({
  body: { lines: [{ itemId, qty: 10, subHiredQty: 0, supplier: '' }] },
})

export const PRECONDITIONS = {
  'POST /auth/reset-password': createResetCode,
  'POST /auth/sign-up': () => ({ body: { email: 'new@example.com' } }),
  'POST /events': addLineForFixes,
  'POST /events/:id/check-ins': checkInWithLosses,
  'POST /events/:id/found': checkInWithLosses,
  'POST /events/:id/repaired': checkInWithLosses,
  'POST /events/:id/repairs': checkInWithLosses,
  'POST /events/:id/services': () => ({
    body: { next: { name: 'Delivery', qty: 1, unitPrice: '40.00' } },
  }),
  'POST /events/:id/write-offs': checkInWithLosses,
  'POST /imports/:id/undo': commitImport,
  'POST /locations': ({ valuesByField }) => ({
    body: { kind: 'shelf', parentId: valuesByField.parentId },
  }),
  'POST /synonyms': () => ({ body: { terms: ['urn', 'vase'] } }),
  'PATCH /synonyms/:id': () => ({ body: { terms: ['urn', 'vase'] } }),
  'POST /workspace/leave': ({ member }) => ({ user: member }),
  'POST /workspaces': selectUserWithoutWorkspace,
  'POST /workspaces/join': selectUserWithoutWorkspace,
}
