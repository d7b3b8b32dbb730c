// Importing a spreadsheet: upload, correct, commit and undo.
import { importCommitSchema, importOptionsSchema } from '../../rules/schemas/imports.js'
import { MINUTE } from '../../rules/time.js'
import { commitImport, prepareCommit } from './commitActions.js'
import { correctImport, createImport, prepareCorrections, prepareUpload } from './previewActions.js'
import { listImports } from './queries.js'
import { prepareUndo, undoImport } from './undoActions.js'

const IMPORT_RATE_LIMIT = { windowMs: MINUTE, limit: 240, key: ({ userId }) => userId }

export const importRoutes = [
  { method: 'get', path: '/imports', access: 'member', handle: listImports },
  ...[
    {
      method: 'post',
      path: '/imports',
      status: 201,
      upload: true,
      prepare: prepareUpload,
      handle: createImport,
    },
    {
      method: 'patch',
      path: '/imports/:id',
      body: importOptionsSchema,
      prepare: prepareCorrections,
      handle: correctImport,
    },
    {
      method: 'post',
      path: '/imports/:id/commit',
      body: importCommitSchema,
      prepare: prepareCommit,
      handle: commitImport,
    },
    { method: 'post', path: '/imports/:id/undo', prepare: prepareUndo, handle: undoImport },
  ].map((route) => ({ ...route, access: 'member', limits: [IMPORT_RATE_LIMIT] })),
]
