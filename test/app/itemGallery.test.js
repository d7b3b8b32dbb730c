import { fireEvent, render, screen } from '@testing-library/react-native'
import { ScrollView } from 'react-native'
import ItemGallery from '../../src/components/catalog/detail/ItemGallery.js'
import { PALETTES } from '../../src/constants/palettes.js'
import { PaletteContext } from '../../src/hooks/usePalette.js'

jest.mock('../../src/components/common/Photo.js', () => () => null)

function resizePager(width) {
  const pager = screen.UNSAFE_getByType(ScrollView)
  fireEvent(pager, 'layout', { nativeEvent: { layout: { width } } })
  fireEvent(pager, 'contentSizeChange')
}

test('the gallery stays on its photo after a rotation', () => {
  render(
    <PaletteContext value={PALETTES.dark}>
      <ItemGallery item={{ name: 'Urn', photoUrls: ['/photos/a.jpg', '/photos/b.jpg'] }} />
    </PaletteContext>,
  )
  resizePager(400)
  fireEvent.scroll(screen.UNSAFE_getByType(ScrollView), {
    nativeEvent: { contentOffset: { x: 400 } },
  })
  resizePager(700)
  expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ x: 700, animated: false })
})
