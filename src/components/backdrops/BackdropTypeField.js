// A radio group of backdrop types.
import { BACKDROP_TYPE_TITLES } from '../../constants/backdropTypes.js'
import Chip from '../common/Chip.js'
import FieldContainer from '../common/FieldContainer.js'
import Stack from '../common/Stack.js'

export default function BackdropTypeField({ value, onChange }) {
  return (
    <FieldContainer label="Type">
      <Stack row wrap gap={8} role="radiogroup" aria-label="Type">
        {Object.entries(BACKDROP_TYPE_TITLES).map(([type, title]) => (
          <Chip
            key={type}
            role="radio"
            title={title}
            isSelected={type === value}
            onPress={() => onChange(type)}
          />
        ))}
      </Stack>
    </FieldContainer>
  )
}
