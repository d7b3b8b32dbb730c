// Scans a label and opens its item or location.
import { StyleSheet } from 'react-native'
import { findScannedRecord } from '../../../../rules/warehouse/scans.js'
import AppText from '../../../components/common/AppText.js'
import Screen from '../../../components/common/Screen.js'
import ScanPanel from '../../../components/scanning/ScanPanel.js'
import LargeButton from '../../../components/warehouse/LargeButton.js'
import { GUTTER } from '../../../constants/sizes.js'
import { useReplica } from '../../../hooks/useReplica.js'

export default function ScannerScreen({ navigation }) {
  const { recordsStore } = useReplica()

  function openScannedRecord(code) {
    const { kind, record, errorMessage } = findScannedRecord(code, recordsStore.getState())
    if (kind === 'items') navigation.navigate('Item', { itemId: record.id })
    if (kind === 'locations') navigation.navigate('Location', { locationId: record.id })
    return { errorMessage }
  }

  const footer = (
    <LargeButton
      variant="outlined"
      title="Print labels"
      onPress={() => navigation.navigate('Labels')}
    />
  )

  return (
    <Screen title="Scan a label" contentWidth="form" scrollable={false} footer={footer}>
      <ScanPanel isCameraOpen fill onScan={openScannedRecord} />
      <AppText color="muted" align="center" style={styles.hint}>
        Point the camera at a label to open that item or location. A handheld scanner works too.
      </AppText>
    </Screen>
  )
}

const styles = StyleSheet.create({ hint: { paddingHorizontal: GUTTER, paddingBottom: GUTTER } })
