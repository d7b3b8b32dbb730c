// The stack screens in this directory, with their deep link paths.
import RelatedWordsScreen from './RelatedWordsScreen.js'

export const searchScreens = [
  {
    name: 'RelatedWords',
    path: 'related-words',
    title: 'Related words',
    component: RelatedWordsScreen,
  },
]
