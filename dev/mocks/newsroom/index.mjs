import express from 'express'

import { createMusicFile } from '../audio/index.mjs'
import { hashSeed } from '../hashSeed.mjs'
import { listenOnLoopback } from '../listenOnLoopback.mjs'

import { renderNewsFeed } from './renderNewsFeed.mjs'
import { SOURCE_NAMES } from './sampleStories.mjs'

const MIN_SPEECH_DURATION_SEC = 55
const SPEECH_DURATION_RANGE_SEC = 11

function sendNewsFeed(request, response) {
  const sourceName = SOURCE_NAMES[request.params.sourceIndex]
  if (!sourceName) return response.sendStatus(404)
  response.type('application/rss+xml').send(renderNewsFeed(sourceName, new Date()))
}

function sendChatCompletion(request, response) {
  const { source, text } = JSON.parse(request.body.messages.at(-1).content)
  const content = JSON.stringify({ script: `${text} That report comes from ${source}.` })

  response.json({
    object: 'chat.completion',
    model: request.body.model,
    choices: [
      { index: 0, finish_reason: 'stop', message: { role: 'assistant', content, refusal: null } }
    ]
  })
}

/** Answers with about a minute of music in place of a voice. */
async function sendSpeech({ body: { input } }, response) {
  const durationSec = MIN_SPEECH_DURATION_SEC + (hashSeed(input) % SPEECH_DURATION_RANGE_SEC)
  response.type('audio/mpeg').end(await createMusicFile({ seed: input, durationSec }))
}

/** Fictional news feeds, and OpenAI-compatible text and speech endpoints. */
export async function startNewsroomServer({ port } = {}) {
  const app = express()
    .use(express.json())
    .get('/sources/:sourceIndex/feed.xml', sendNewsFeed)
    .post('/v1/chat/completions', sendChatCompletion)
    .post('/v1/audio/speech', sendSpeech)
  const { url, close } = await listenOnLoopback(app, port)
  const feedUrls = SOURCE_NAMES.map((name, index) => `${url}/sources/${index}/feed.xml`)

  return {
    url,
    serverEnvironment: {
      FETCH_ALLOWED_NETWORKS: '127.0.0.1/32',
      NEWSROOM_FEED_URLS: feedUrls.join(','),
      // The edition is due whenever the server starts.
      NEWSROOM_PUBLISH_TIME: '00:00',
      NEWSROOM_TEXT_URL: `${url}/v1`,
      NEWSROOM_TEXT_MODEL: 'mock-writer',
      NEWSROOM_SPEECH_URL: `${url}/v1`,
      NEWSROOM_SPEECH_MODEL: 'mock-speech',
      NEWSROOM_SPEECH_VOICE: 'mock-voice'
    },
    close
  }
}
