// The display title of each backdrop type.

export const BACKDROP_TYPE_TITLES = {
  arch: 'Arch',
  stage: 'Stage',
  themed: 'Themed',
  other: 'Other',
}
