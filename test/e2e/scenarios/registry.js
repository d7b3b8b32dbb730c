// Reads the app's screens and sheets from its source text, since Node cannot import React Native.
import { readdirSync, readFileSync } from 'node:fs'
import { join } from 'node:path'

const SOURCE_DIRECTORY = join(import.meta.dirname, '../../../src')
const SCREEN_LIST_FILE = /^navigation.\w+(Screens|Navigator)\.js$/
const SCREEN_ENTRY = /\bname: '(\w+)'(?:[^}]*\btitle: '([^']+)')?/g
const SHEET_REFERENCE = /[(,]\s*(?!StyleSheet)([A-Z]\w+Sheet)[,)]/g

const findInSources = (filePattern, textPattern) =>
  readdirSync(SOURCE_DIRECTORY, { recursive: true })
    .filter((filePath) => filePattern.test(filePath))
    .map((filePath) => readFileSync(join(SOURCE_DIRECTORY, filePath), 'utf8'))
    .flatMap((source) => [...source.matchAll(textPattern)])

/** Returns a Map from each registered screen's name to its document title. */
export function readScreenTitles() {
  const entries = findInSources(SCREEN_LIST_FILE, SCREEN_ENTRY)
  return new Map(entries.map(([, name, title]) => [name, title ?? name]))
}

/** Returns a Set of the names of the sheet components that are passed to a function such as `openSheet`. */
export const readSheetNames = () =>
  new Set(findInSources(/\.js$/, SHEET_REFERENCE).map(([, name]) => name))
