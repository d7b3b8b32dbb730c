// The steps that create, edit and delete backdrops. None of them may change a deployed line.

function pickLines(model, random) {
  const activeItems = model.items.filter((item) => !item.deleted)
  const items = new Set(random.several(3, () => random.pick(activeItems)))
  return [...items].map((item) => ({ itemId: item.id, qty: random.between(1, 3) }))
}

export function addBackdrop(model, random) {
  const lines = pickLines(model, random)
  return {
    request: ['post', '/backdrops', { name: 'Stage', type: 'stage', lines }],
    apply: () => model.backdrops.push({ id: null, lines }),
  }
}

export function editBackdrop(model, random) {
  const backdrop = random.pick(model.backdrops)
  if (!backdrop) return undefined
  const lines = pickLines(model, random)
  return {
    request: ['patch', `/backdrops/${backdrop.id}`, { lines }],
    apply: () => Object.assign(backdrop, { lines }),
  }
}

export function deleteBackdrop(model, random) {
  const backdrop = random.pick(model.backdrops)
  if (!backdrop) return undefined
  return {
    request: ['delete', `/backdrops/${backdrop.id}`],
    apply: () => model.backdrops.splice(model.backdrops.indexOf(backdrop), 1),
  }
}
