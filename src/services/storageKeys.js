// The storage key prefixes of a replica. A `scope` is "userId/workspaceId"; omit it to match all scopes.

const createPrefixBuilder = (namespace) => (scope) =>
  scope ? `${namespace}/${scope}/` : `${namespace}/`

export const getCachePrefix = createPrefixBuilder('cache')
export const getOutboxPrefix = createPrefixBuilder('outbox')
export const getPlaceholderPrefix = createPrefixBuilder('placeholders')
export const getTallyPrefix = createPrefixBuilder('tallies')
