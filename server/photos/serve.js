// Photos open without a token: their addresses can't be guessed.
import express from 'express'

export const servePhotos = (files) =>
  express.static(files.folder, {
    index: false,
    redirect: false,
    cacheControl: false,
    setHeaders(response) {
      response.setHeader('Cache-Control', 'private, max-age=31536000, immutable')
      response.setHeader('Cross-Origin-Resource-Policy', 'cross-origin')
    },
  })
