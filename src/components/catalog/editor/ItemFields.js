// The fields of the Item editor.
import { useStore } from 'zustand'
import { pathOf } from '../../../../rules/locations.js'
import { useCategoryOptions } from '../../../hooks/useCategoryOptions.js'
import { useLocationOptions } from '../../../hooks/useLocationOptions.js'
import { useRecord, useReplica, useTable, useWorkspace } from '../../../hooks/useReplica.js'
import FieldRow from '../../common/FieldRow.js'
import FormField from '../../common/FormField.js'
import DropdownField from '../pickers/DropdownField.js'
import PhotoListField from './PhotoListField.js'
import TagsField from './TagsField.js'

/** A record created in this form takes a teammate's id if they created the same name first. */
const useResolvedId = (id) =>
  useStore(useReplica().placeholderStore, ({ resolvedValues }) => resolvedValues.get(id) ?? id)

function CategoryField({ value, ...props }) {
  const categoryId = useResolvedId(value)
  const category = useRecord('categories', categoryId)
  const searchOptions = useCategoryOptions()
  return (
    <DropdownField
      label="Category"
      placeholder="Choose or create"
      searchLabel="Find or create a category"
      searchPlaceholder="Such as Arches"
      value={categoryId}
      valueTitle={category?.name}
      searchOptions={searchOptions}
      {...props}
    />
  )
}

function LocationField({ value, ...props }) {
  const locationId = useResolvedId(value)
  const locations = useTable('locations')
  const searchOptions = useLocationOptions()
  return (
    <DropdownField
      label="Location"
      placeholder="Aisle, shelf or bin"
      searchLabel="Find or create a location"
      searchPlaceholder="Such as A1-S2-B3"
      value={locationId}
      valueTitle={pathOf(locations, locationId)}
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
      <FieldRow>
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
      </FieldRow>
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
      <FieldRow>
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
      </FieldRow>
    </>
  )
}
