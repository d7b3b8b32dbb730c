// Streams generated chunks to a response with backpressure.
import { pipeline } from 'node:stream/promises'

export async function streamResponse(response, chunks) {
  try {
    await pipeline(chunks, response)
  } catch (error) {
    // The client cancelled the download.
    if (error.code !== 'ERR_STREAM_PREMATURE_CLOSE') throw error
  }
}
