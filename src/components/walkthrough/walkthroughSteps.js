// The walkthrough's steps. `targetName` is the argument of `getHintTargetRef` on the `tabName` tab.

export const WALKTHROUGH_STEPS = [
  {
    tabName: 'Catalog',
    targetName: 'newItem',
    title: 'Add an item',
    message: 'Tap + to add a piece of decor, with its photos, its price and where it is stored.',
  },
  {
    tabName: 'Backdrops',
    targetName: 'newBackdrop',
    title: 'Create a backdrop',
    message: 'Tap + to group items into a set, such as an arch or a stage. A set books in one tap.',
  },
  {
    tabName: 'Events',
    targetName: 'newEvent',
    title: 'Book an event',
    message: 'Tap + to enter the dates, then reserve decor. Festoon stops any double booking.',
  },
  {
    tabName: 'Home',
    targetName: 'returns',
    title: 'Check in a return',
    message:
      'Mark an event out when its decor leaves. When it comes back, tap here to count what is returned, damaged or missing.',
  },
]
