// A screen's title, with the Back button on the left and `headerActions` on the right.
import { useNavigation } from '@react-navigation/native'
import ArrowLeft from 'lucide-react-native/icons/arrow-left'
import { StyleSheet } from 'react-native'
import { GUTTER } from '../../constants/sizes.js'
import AppText from './AppText.js'
import IconButton from './IconButton.js'
import Stack from './Stack.js'

export default function ScreenHeader({
  title,
  subtitle,
  hasLargeTitle,
  hasBackButton,
  headerActions,
}) {
  const navigation = useNavigation()
  return (
    <Stack row gap={8} style={styles.header}>
      {hasBackButton && (
        <IconButton icon={ArrowLeft} label="Back" onPress={navigation.goBack} style={styles.back} />
      )}
      <Stack fill gap={0}>
        <AppText
          variant={hasLargeTitle ? 'title' : 'section'}
          role="heading"
          aria-level={1}
          tabIndex={-1}
          numberOfLines={1}
        >
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText variant="small" color="muted" numberOfLines={1}>
            {subtitle}
          </AppText>
        )}
      </Stack>
      {headerActions}
    </Stack>
  )
}

const styles = StyleSheet.create({
  header: { minHeight: 64, paddingHorizontal: GUTTER, paddingVertical: 10 },
  back: { marginRight: 4 },
})
