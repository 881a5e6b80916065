import ReactNativeBlobUtil from 'react-native-blob-util'

import { createFileSystem } from './fileSystem'

jest.mock('react-native-blob-util', () => ({
  __esModule: true,
  default: { config: jest.fn(), fs: { dirs: { DocumentDir: '/App Data' } } }
}))

const { fs } = ReactNativeBlobUtil
const RESPONSE_EVENT = { taskId: 'task', status: 200, headers: { 'Content-Type': 'audio/mpeg' } }

function startDownload() {
  const native = {}
  const task = new Promise((resolve, reject) => {
    native.finish = (info) => resolve({ info: () => info })
    native.cancel = () => reject(new Error('canceled'))
  })
  Object.assign(task, {
    taskId: 'task',
    cancel: native.cancel,
    stateChange: (listener) => (native.emitState = listener),
    progress: (options, listener) => (native.emitProgress = listener)
  })
  ReactNativeBlobUtil.config.mockReturnValue({ fetch: () => task })

  const controller = new AbortController()
  const request = {
    url: 'https://audio.example/a.mp3',
    fileName: 'a.part',
    headers: {},
    signal: controller.signal,
    onResponse: jest.fn(),
    onProgress: jest.fn()
  }
  return { ...request, native, controller, result: createFileSystem().download(request) }
}

describe('download', () => {
  it('lets the native side write the file, so that no body enters JavaScript', () => {
    startDownload()

    expect(ReactNativeBlobUtil.config).toHaveBeenLastCalledWith({
      path: '/App Data/downloads/a.part'
    })
  })

  it('reports a repeated response once, with lower-case header names', async () => {
    const { native, onResponse, result } = startDownload()

    native.emitState(RESPONSE_EVENT)
    native.emitState(RESPONSE_EVENT)
    native.finish(RESPONSE_EVENT)
    await result

    expect(onResponse.mock.calls).toEqual([
      [{ status: 200, headers: { 'content-type': 'audio/mpeg' } }]
    ])
  })

  it('ignores the response of another task', () => {
    const { native, onResponse } = startDownload()

    native.emitState({ ...RESPONSE_EVENT, taskId: 'other' })

    expect(onResponse).not.toHaveBeenCalled()
  })

  it('takes the response from the result when its event is late', async () => {
    const { native, onResponse, result } = startDownload()

    native.finish(RESPONSE_EVENT)
    await result

    expect(onResponse).toHaveBeenCalledTimes(1)
  })

  it('reports the received bytes', () => {
    const { native, onProgress } = startDownload()

    native.emitProgress(300, 1000, '')

    expect(onProgress).toHaveBeenCalledWith(300)
  })

  it('cancels the task on abort', async () => {
    const { controller, result } = startDownload()

    controller.abort()

    await expect(result).rejects.toThrow('canceled')
  })
})

it.each([
  ['iOS', { free: 5000, total: 9000 }],
  ['Android', { internal_free: '5000', external_free: '1' }]
])('reads the free space on %s', async (platform, diskUsage) => {
  fs.df = async () => diskUsage

  expect(await createFileSystem().getFreeBytes()).toBe(5000)
})

it('treats a missing directory as empty', async () => {
  fs.exists = async () => false
  const fileSystem = createFileSystem()

  expect(await fileSystem.listFiles()).toEqual([])
  expect(await fileSystem.getSize('a.mp3')).toBeNull()
})

it('removes the target of a move first', async () => {
  const calls = []
  fs.exists = async () => true
  fs.unlink = async (path) => calls.push(['unlink', path])
  fs.mv = async (source, target) => calls.push(['mv', target])

  await createFileSystem().moveFile('a.part', 'a.mp3')

  expect(calls).toEqual([
    ['unlink', '/App Data/downloads/a.mp3'],
    ['mv', '/App Data/downloads/a.mp3']
  ])
})

it('encodes the file URI', () => {
  expect(createFileSystem().getUri('a.mp3')).toBe('file:///App%20Data/downloads/a.mp3')
})
