// Runs the walkthrough: opens each step's tab and shows its hint while that tab is visible.
import { useEffect, useEffectEvent, useRef } from 'react'
import { useAndroidBackButton } from '../../hooks/useAndroidBackButton.js'
import { useDevice, useSession } from '../../hooks/useDevice.js'
import { useReplica } from '../../hooks/useReplica.js'
import {
  loadWalkthrough,
  saveWalkthroughStep,
  useWalkthroughStore,
} from '../../store/walkthroughStore.js'
import ActionButton from '../common/ActionButton.js'
import AppText from '../common/AppText.js'
import Stack from '../common/Stack.js'
import HintOverlay from './HintOverlay.js'
import { WALKTHROUGH_STEPS } from './walkthroughSteps.js'

/** `areTabsCovered` is true while a stack screen is pushed over the tabs. */
export default function Walkthrough({ activeTab, areTabsCovered, onOpenTab }) {
  const { storage } = useDevice().services
  const { recordsStore } = useReplica()
  const isNewMember = useSession((session) => session.isNewMember)
  const stepIndex = useWalkthroughStore((state) => state.stepIndex)
  const shownStepIndexRef = useRef(null)
  const step = WALKTHROUGH_STEPS[stepIndex]
  const isLastStep = stepIndex === WALKTHROUGH_STEPS.length - 1

  function finishWalkthrough() {
    saveWalkthroughStep(storage, null)
    onOpenTab('Home')
  }

  function advanceStep() {
    if (isLastStep) finishWalkthrough()
    else saveWalkthroughStep(storage, stepIndex + 1)
  }

  // Returning to a step that was already shown means that the user has tried its control.
  const showStep = useEffectEvent(() => {
    const wasAlreadyShown = shownStepIndexRef.current === stepIndex
    shownStepIndexRef.current = stepIndex
    if (!step) return
    if (wasAlreadyShown) advanceStep()
    else onOpenTab(step.tabName)
  })

  useEffect(() => {
    const { items, events } = recordsStore.getState()
    loadWalkthrough(storage, { isNewMember, isWorkspaceEmpty: items.size + events.size === 0 })
  }, [storage, recordsStore, isNewMember])

  useEffect(() => {
    if (!areTabsCovered) showStep()
  }, [areTabsCovered, stepIndex])

  const isHintVisible = !areTabsCovered && step?.tabName === activeTab
  useAndroidBackButton(isHintVisible, finishWalkthrough)

  if (!isHintVisible) return null
  return (
    <HintOverlay label="Walkthrough" targetName={step.targetName}>
      <Stack gap={4} aria-live="polite">
        <AppText variant="label" color="accent">
          Step {stepIndex + 1} of {WALKTHROUGH_STEPS.length}
        </AppText>
        <AppText variant="headline" role="heading" aria-level={2} tabIndex={-1}>
          {step.title}
        </AppText>
        <AppText color="muted">{step.message}</AppText>
      </Stack>
      <Stack row>
        {!isLastStep && (
          <ActionButton fill variant="outlined" title="Skip" onPress={finishWalkthrough} />
        )}
        <ActionButton fill title={isLastStep ? 'Done' : 'Next'} onPress={advanceStep} />
      </Stack>
    </HintOverlay>
  )
}
