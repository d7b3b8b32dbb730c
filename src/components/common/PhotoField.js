// A form field for a single photo. The photo is uploaded when a request body references it.
import ImagePlus from 'lucide-react-native/icons/image-plus'
import { useAsyncAction } from '../../hooks/useAsyncAction.js'
import { useDevice } from '../../hooks/useDevice.js'
import ActionButton from './ActionButton.js'
import FieldContainer from './FieldContainer.js'
import Photo from './Photo.js'
import { pickPhotos } from './pickPhotos.js'
import Stack from './Stack.js'

export default function PhotoField({ label, value, onChange, contentFit, error, hint }) {
  const { services } = useDevice()
  const pickAction = useAsyncAction()
  const photoName = label.toLowerCase()

  async function replacePhoto() {
    const [fileName] = await pickPhotos(services, 1)
    if (fileName) onChange(fileName)
  }

  return (
    <FieldContainer label={label} hint={hint} error={error ?? pickAction.error?.message}>
      <Stack row wrap>
        <Photo
          url={value}
          size={84}
          contentFit={contentFit}
          icon={ImagePlus}
          label={value ? label : ''}
        />
        <ActionButton
          variant="outlined"
          small
          title={`${value ? 'Change' : 'Add'} ${photoName}`}
          isPending={pickAction.isPending}
          onPress={() => pickAction.runAction(replacePhoto)}
        />
        {Boolean(value) && (
          <ActionButton
            variant="link"
            small
            title="Remove"
            label={`Remove ${photoName}`}
            onPress={() => onChange(null)}
          />
        )}
      </Stack>
    </FieldContainer>
  )
}
