// The fields of the Item editor.
import { StyleSheet } from 'react-native'
import { pathOf } from '../../../../rules/locations.js'
import { useCategoryOptions } from '../../../hooks/useCategoryOptions.js'
import { useLocationOptions } from '../../../hooks/useLocationOptions.js'
import { useRecord, useTable, useWorkspace } from '../../../hooks/useReplica.js'
import FormField from '../../common/FormField.js'
import Stack from '../../common/Stack.js'
import DropdownField from '../pickers/DropdownField.js'
import PhotoListField from './PhotoListField.js'
import TagsField from './TagsField.js'

function CategoryField(props) {
  const category = useRecord('categories', props.value)
  const searchOptions = useCategoryOptions()
  return (
    <DropdownField
      label="Category"
      placeholder="Choose or create"
      searchLabel="Find or create a category"
      searchPlaceholder="Such as Arches"
      valueTitle={category?.name}
      searchOptions={searchOptions}
      {...props}
    />
  )
}

function LocationField(props) {
  const locations = useTable('locations')
  const searchOptions = useLocationOptions()
  return (
    <DropdownField
      label="Location"
      placeholder="Aisle, shelf or bin"
      searchLabel="Find or create a location"
      searchPlaceholder="Such as A1-S2-B3"
      valueTitle={pathOf(locations, props.value)}
      searchOptions={searchOptions}
      {...props}
    />
  )
}

export default function ItemFields({ control, onAddPhotos }) {
  const { currency } = useWorkspace()
  return (
    <>
      <FormField control={control} name="photoUrls" as={PhotoListField} onAddPhotos={onAddPhotos} />
      <FormField control={control} name="name" label="Name" autoCapitalize="sentences" />
      <Stack row style={styles.fieldPair}>
        <FormField
          fill
          control={control}
          name="qtyOwned"
          label="Quantity owned"
          inputMode="numeric"
          selectTextOnFocus
        />
        <FormField
          fill
          control={control}
          name="rentalPrice"
          label="Rental price"
          placeholder={`${currency} each`}
          inputMode="decimal"
        />
      </Stack>
      <FormField control={control} name="categoryId" as={CategoryField} />
      <FormField control={control} name="locationId" as={LocationField} />
      <FormField
        control={control}
        name="description"
        label="Description"
        placeholder="Size, colour, set-up notes"
        multiline
      />
      <FormField
        control={control}
        name="tags"
        as={TagsField}
        label="Tags"
        placeholder="Words to find it by, with commas"
      />
      <Stack row style={styles.fieldPair}>
        <FormField
          fill
          control={control}
          name="replacementCost"
          label="Replacement cost"
          placeholder={`${currency} each`}
          hint="Billed if one is lost."
          inputMode="decimal"
        />
        <FormField
          fill
          control={control}
          name="turnaroundHours"
          label="Turnaround hours"
          placeholder="0"
          hint="Held after a return, for laundry or cleaning."
          inputMode="numeric"
        />
      </Stack>
    </>
  )
}

const styles = StyleSheet.create({ fieldPair: { alignItems: 'flex-start' } })
