// The tab buttons: a bottom bar on a phone, or a side rail when `isRail` is set.
import { memo } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import AppText from '../components/common/AppText.js'
import Icon from '../components/common/Icon.js'
import Touchable from '../components/common/Touchable.js'
import { usePalette } from '../hooks/usePalette.js'
import { TAB_SCREENS } from './tabScreens.js'

const TabButton = memo(function TabButton({ name, icon, isActive, isRail, onSelect }) {
  const palette = usePalette()
  const color = isActive ? 'accent' : 'subtle'
  return (
    <Touchable
      role="tab"
      label={name}
      aria-selected={isActive}
      onPress={() => onSelect(name)}
      style={[styles.tab, isRail ? styles.railTab : styles.barTab]}
    >
      <View style={[styles.indicator, isActive && { backgroundColor: palette.raised }]}>
        <Icon source={icon} color={color} />
      </View>
      <AppText variant="smallStrong" color={color} maxFontSizeMultiplier={1.3} style={styles.label}>
        {name}
      </AppText>
    </Touchable>
  )
})

export default function TabBar({ activeTab, isRail, onSelectTab }) {
  const palette = usePalette()
  const insets = useSafeAreaInsets()
  const containerStyle = isRail
    ? [styles.rail, { paddingTop: insets.top + 8, paddingLeft: insets.left }]
    : styles.bar
  return (
    <View
      role="tablist"
      style={[containerStyle, { backgroundColor: palette.card, borderColor: palette.separator }]}
    >
      {TAB_SCREENS.map(({ name, icon }) => (
        <TabButton
          key={name}
          name={name}
          icon={icon}
          isActive={name === activeTab}
          isRail={isRail}
          onSelect={onSelectTab}
        />
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1 },
  rail: { borderRightWidth: 1 },
  tab: { alignItems: 'center', gap: 1 },
  barTab: { flex: 1, paddingVertical: 6 },
  railTab: { width: 88, paddingVertical: 10 },
  indicator: { paddingHorizontal: 17, paddingVertical: 4, borderRadius: 15, overflow: 'hidden' },
  label: { fontSize: 11, lineHeight: 16 },
})
