// Placeholder cards shown while data loads.
import Card from './Card.js'
import Stack from './Stack.js'

export default function Skeleton({ count = 3, height = 72 }) {
  return (
    <Stack role="progressbar" aria-label="Loading">
      {Array.from({ length: count }, (_, index) => (
        <Card key={index} style={{ height, opacity: 1 - index / (count + 1) }} />
      ))}
    </Stack>
  )
}
