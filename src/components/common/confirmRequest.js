// Opens a confirmation sheet that stays open, with Retry, until its request succeeds.
import { z } from 'zod'
import { openSheet } from '../../store/sheetStore.js'
import FormSheet from './FormSheet.js'

const EMPTY_FORM_PROPS = { schema: z.object({}), defaultValues: {}, fields: [] }

/** `props` are FormSheet's `title`, `message`, `submitTitle`, `isDestructive` and `onSubmit`. */
export const confirmRequest = (props) => openSheet(FormSheet, { ...EMPTY_FORM_PROPS, ...props })
