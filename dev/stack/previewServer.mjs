import path from 'node:path'

import express from 'express'
import { createServer, preview } from 'vite'

import { CACHE_DIRECTORY, ROOT_DIRECTORY } from '../paths.mjs'

export const PREVIEW_BASE_PATH = '/preview/'
export const PREVIEW_CONFIG_PATH = path.join(ROOT_DIRECTORY, 'dev/preview/vite.config.mjs')
export const PREVIEW_BUILD_DIRECTORY = path.join(CACHE_DIRECTORY, 'preview')

// Offline, the browser itself refuses every request that is not for this machine.
const LOOPBACK_ONLY_POLICY =
  "default-src 'self' 'unsafe-inline' 'unsafe-eval' blob: data: " +
  'http://127.0.0.1:* http://localhost:* ws://127.0.0.1:* ws://localhost:*'

function createSettingsPlugin({ settings, catalogPath }) {
  const app = express()
  app.get(`${PREVIEW_BASE_PATH}settings.json`, (request, response) => response.json(settings))
  app.get(`${PREVIEW_BASE_PATH}stations.json`, (request, response) =>
    response.sendFile(catalogPath, { dotfiles: 'allow' })
  )
  const addRoutes = (server) => void server.middlewares.use(app)
  return { name: 'preview-settings', configureServer: addRoutes, configurePreviewServer: addRoutes }
}

/**
 * Serves the browser preview under /preview/ and proxies every other path to the API server, so
 * the two share an origin. With `isPrebuilt` it serves the output of `buildPreview`.
 */
export async function startPreviewServer({
  host,
  port,
  apiServerUrl,
  settings,
  catalogPath,
  isPrebuilt
}) {
  const plugins = [createSettingsPlugin({ settings, catalogPath })]
  const serverOptions = {
    host,
    port,
    strictPort: true,
    cors: false,
    proxy: { [`^(?!${PREVIEW_BASE_PATH})`]: apiServerUrl },
    headers: settings.previewOptions.isOffline
      ? { 'Content-Security-Policy': LOOPBACK_ONLY_POLICY }
      : {}
  }

  if (isPrebuilt) {
    return preview({
      configFile: false,
      logLevel: 'silent',
      base: PREVIEW_BASE_PATH,
      build: { outDir: PREVIEW_BUILD_DIRECTORY },
      plugins,
      preview: serverOptions
    })
  }
  const server = await createServer({
    configFile: PREVIEW_CONFIG_PATH,
    base: PREVIEW_BASE_PATH,
    plugins,
    server: serverOptions
  })
  return server.listen()
}
