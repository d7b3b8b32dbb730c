// A form field for tags. The last element of `value` is the text being typed, so Save includes it.
import X from 'lucide-react-native/icons/x'
import { StyleSheet, View } from 'react-native'
import { normalizeTags } from '../../../../rules/schemas/itemForm.js'
import Chip from '../../common/Chip.js'
import Stack from '../../common/Stack.js'
import TextField from '../../common/TextField.js'

const TAG_SEPARATOR = /[,;]/

export default function TagsField({ value, onChange, ...fieldProps }) {
  const tags = value.slice(0, -1)
  const inputText = value.at(-1)

  function handleChangeText(text) {
    const segments = text.split(TAG_SEPARATOR)
    onChange([...normalizeTags([...tags, ...segments.slice(0, -1)]), segments.at(-1).trimStart()])
  }

  const removeTag = (tagIndex) => onChange(value.filter((_, index) => index !== tagIndex))

  return (
    <Stack gap={4}>
      <TextField
        value={inputText}
        onChange={handleChangeText}
        onSubmitEditing={() => onChange([...normalizeTags(value), ''])}
        submitBehavior="submit"
        blurOnSubmit={false}
        autoCapitalize="none"
        {...fieldProps}
      />
      <View style={styles.chips}>
        {tags.map((tag, index) => (
          <Chip
            key={index}
            role="button"
            title={tag}
            label={`Remove tag ${tag}`}
            trailingIcon={X}
            onPress={() => removeTag(index)}
          />
        ))}
      </View>
    </Stack>
  )
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
})
