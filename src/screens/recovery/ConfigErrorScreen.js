// Shown by a native release that was built without a valid server address.
import Banner from '../../components/common/Banner.js'
import BrandedLayout from '../../components/common/BrandedLayout.js'

export default function ConfigErrorScreen({ errorMessage }) {
  return (
    <BrandedLayout
      title="This copy has no server"
      message="Show this message to whoever gave you the app. They need to build it again."
    >
      <Banner color="danger" message={errorMessage} />
    </BrandedLayout>
  )
}
