import express from 'express'

import { listenOnLoopback } from '../listenOnLoopback.mjs'

export async function startNewsroomServer({ port } = {}) {
  const { url, close } = await listenOnLoopback(express(), port)
  return { url, serverEnvironment: { NEWSROOM_FEED_URLS: `${url}/feed.xml` }, close }
}
