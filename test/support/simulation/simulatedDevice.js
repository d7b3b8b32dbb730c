// The real device code in a process that can be killed before or after any storage or network call.
import { createDevice } from '../../../src/store/device.js'
import { createTestServices } from '../testDevice.js'
import { createFaultyNetwork } from './faultyNetwork.js'

const INTERRUPTIBLE_METHODS = {
  backendClient: ['sendRequest'],
  storage: ['getValue', 'getValues', 'setValue', 'removeKeys', 'listKeys'],
  tokenStorage: ['readToken', 'writeToken', 'deleteToken'],
  localPhotoStorage: ['getUploadFile', 'listFileNames', 'deletePhoto'],
}

const suspendForever = () => new Promise(() => {})

function startProcess(services) {
  let remainingCheckpoints = Infinity
  let resolveExit
  const exitPromise = new Promise((resolve) => {
    resolveExit = resolve
  })

  function killAfter(checkpointCount) {
    remainingCheckpoints = Math.min(remainingCheckpoints, checkpointCount)
    if (remainingCheckpoints <= 0) resolveExit()
  }

  async function passCheckpoint() {
    killAfter(remainingCheckpoints - 1)
    if (remainingCheckpoints <= 0) await suspendForever()
  }

  const processServices = { ...services }
  for (const [serviceName, methodNames] of Object.entries(INTERRUPTIBLE_METHODS)) {
    processServices[serviceName] = {}
    for (const methodName of methodNames) {
      processServices[serviceName][methodName] = async (...args) => {
        await passCheckpoint()
        return services[serviceName][methodName](...args).finally(passCheckpoint)
      }
    }
  }
  // iOS writes and removes keys one at a time, so a kill can interrupt either.
  const { setValue, removeKeys } = processServices.storage
  processServices.storage.setValues = async (pairs) => {
    for (const [key, value] of pairs) await setValue(key, value)
  }
  processServices.storage.removeKeys = async (keys) => {
    for (const key of keys) await removeKeys([key])
  }

  return {
    device: createDevice(processServices),
    exitPromise,
    killAfter,
    hasExited: () => remainingCheckpoints <= 0,
  }
}

export function createSimulatedDevice(name, server, random, ledger) {
  const testServices = createTestServices(server)
  const network = createFaultyNetwork(testServices.backendClient, random, ledger)
  const crashReporter = { reportError: ledger.recordReportedError }
  const services = { ...testServices, backendClient: network, crashReporter }
  let appProcess = startProcess(services)

  /** Runs `callback(device)`, restarting a killed process first. Returns early on another kill. */
  async function runInApp(callback) {
    if (appProcess.hasExited()) {
      ledger.incrementCounter('restarts')
      appProcess = startProcess(services)
      await appProcess.device.restoreSession()
    }
    return Promise.race([callback(appProcess.device), appProcess.exitPromise])
  }

  return {
    name,
    services,
    network,
    runInApp,
    killAfter: (checkpointCount) => appProcess.killAfter(checkpointCount),
  }
}
