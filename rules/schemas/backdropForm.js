// The backdrop editor's form. `coverUrl` may be a local photo name that has not been uploaded yet.
import { z } from 'zod'
import { newBackdropSchema } from './catalog.js'

export const backdropFormSchema = newBackdropSchema.extend({ coverUrl: z.string().nullable() })
