// Uploading photos and logos.
import { addPhoto, storeUpload } from './actions.js'

export const photoRoutes = [
  {
    method: 'post',
    path: '/photos',
    access: 'member',
    status: 201,
    upload: true,
    prepare: storeUpload,
    handle: addPhoto,
  },
]
