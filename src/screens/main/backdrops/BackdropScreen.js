// One backdrop as a full screen.
import BackdropView from '../../../components/backdrops/BackdropView.js'

export default function BackdropScreen({ route }) {
  return <BackdropView backdropId={route.params.backdropId} />
}
