// Placeholder cards shown while data loads.
import Card from './Card.js'
import Stack from './Stack.js'

const CARD_COUNT = 3

export default function PlaceholderCards({ height = 72 }) {
  return (
    <Stack role="progressbar" aria-label="Loading">
      {Array.from({ length: CARD_COUNT }, (_, index) => (
        <Card key={index} style={{ height, opacity: 1 - index / (CARD_COUNT + 1) }} />
      ))}
    </Stack>
  )
}
