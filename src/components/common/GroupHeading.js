// The small uppercase heading above a group of rows.
import AppText from './AppText.js'

export default function GroupHeading({ level = 2, style, children }) {
  return (
    <AppText variant="label" color="subtle" role="heading" aria-level={level} style={style}>
      {children}
    </AppText>
  )
}
