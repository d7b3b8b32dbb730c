// A card of rows with separators, an optional `label` above and an optional `footnote` below.
import { Children } from 'react'
import { StyleSheet, View } from 'react-native'
import { useColorStyles } from '../../hooks/useColorStyles.js'
import AppText from './AppText.js'
import Card from './Card.js'
import GroupHeading from './GroupHeading.js'
import Stack from './Stack.js'

export default function RowGroup({ label, footnote, children }) {
  const separatorStyle = [styles.separator, useColorStyles().border.separator]
  return (
    <Stack gap={8}>
      {Boolean(label) && <GroupHeading style={styles.caption}>{label}</GroupHeading>}
      <Card noPadding>
        {Children.toArray(children).map((row, index) => (
          <View key={row.key} style={index > 0 && separatorStyle}>
            {row}
          </View>
        ))}
      </Card>
      {Boolean(footnote) && (
        <AppText variant="small" color="subtle" style={styles.caption}>
          {footnote}
        </AppText>
      )}
    </Stack>
  )
}

const styles = StyleSheet.create({
  separator: { borderTopWidth: 1 },
  caption: { paddingHorizontal: 4 },
})
