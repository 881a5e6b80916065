// Plays the stories of an edition. One audio element serves them all, because mobile browsers let
// only an element that the visitor has started continue with another source.

const audio = new Audio()
const stories = [...document.querySelectorAll('.story[data-audio-path]')]
const storyCount = document.querySelectorAll('.story').length
const miniPlayer = document.querySelector('.mini-player')

const getField = (name, scope = document) => scope.querySelector(`[data-field="${name}"]`)
const getButton = (action) => document.querySelector(`[data-action="${action}"]`)
const getHeadline = (story) => story.querySelector('h2').textContent

let currentStory = null
let isPlayingAll = false

const isPlaying = () => currentStory !== null && !audio.paused
const getAdjacentStory = (offset) => currentStory && stories[stories.indexOf(currentStory) + offset]

function formatTime(timeSec) {
  const wholeSec = Math.floor(timeSec)
  return `${Math.floor(wholeSec / 60)}:${String(wholeSec % 60).padStart(2, '0')}`
}

function renderStory(story) {
  const isCurrent = story === currentStory
  const isStoryPlaying = isCurrent && isPlaying()
  const toggle = story.querySelector('.story-toggle')
  story.classList.toggle('is-current', isCurrent)
  toggle.classList.toggle('is-playing', isStoryPlaying)
  toggle.ariaLabel = `${isStoryPlaying ? 'Pause' : 'Play'} story ${story.dataset.order}`
  if (!isCurrent) {
    getField('time', story).textContent = `Listen · ${formatTime(story.dataset.durationSec)}`
  }
}

function renderProgress() {
  let needleRatio = 0
  if (currentStory) {
    const durationSec = Number(currentStory.dataset.durationSec)
    const positionSec = Math.min(audio.currentTime, durationSec)
    const timeText = `${formatTime(positionSec)} / ${formatTime(durationSec)}`
    const scrubber = currentStory.querySelector('.scrubber')
    scrubber.value = Math.floor(positionSec)
    scrubber.ariaValueText = timeText
    getField('time', currentStory).textContent = timeText
    needleRatio = (currentStory.dataset.order - 1 + positionSec / durationSec) / storyCount
  }
  document.querySelector('.story-scale').style.setProperty('--needle-ratio', needleRatio)
}

function renderPlayer() {
  const toggleLabel = isPlaying() ? 'Pause' : 'Resume'
  getField('toggle-label').textContent = isPlaying() || isPlayingAll ? toggleLabel : 'Play all'
  getButton('toggle-all').classList.toggle('is-playing', isPlaying())
  getButton('toggle-current').classList.toggle('is-playing', isPlaying())
  getButton('toggle-current').ariaLabel = toggleLabel
  getButton('previous').disabled = !getAdjacentStory(-1)
  getButton('next').disabled = !getAdjacentStory(1)

  miniPlayer.hidden = !currentStory
  if (currentStory) {
    getField('current-headline').textContent = getHeadline(currentStory)
    getField('current-link').href = `#${currentStory.id}`
  }
  stories.forEach(renderStory)
  renderProgress()
}

function startAudio() {
  // A load failure also fires the error event. Any other rejection leaves the element paused.
  audio.play().catch(renderPlayer)
}

function playStory(story) {
  currentStory = story
  getField('error', story).hidden = true
  audio.src = story.dataset.audioPath
  if (navigator.mediaSession) {
    navigator.mediaSession.metadata = new MediaMetadata({
      title: getHeadline(story),
      artist: 'Kilocycle Daily Brief'
    })
  }
  startAudio()
  renderPlayer()
}

function stopPlayback() {
  audio.pause()
  currentStory = null
  isPlayingAll = false
  renderPlayer()
}

function togglePlayback() {
  if (audio.paused) startAudio()
  else audio.pause()
}

function toggleStory(story) {
  if (story === currentStory) return togglePlayback()
  isPlayingAll = false
  playStory(story)
}

function toggleAll() {
  if (isPlaying() || isPlayingAll) return togglePlayback()
  isPlayingAll = true
  playStory(stories[0])
}

function stepStory(offset) {
  const story = getAdjacentStory(offset)
  if (story) playStory(story)
}

function finishStory() {
  if (isPlayingAll && getAdjacentStory(1)) stepStory(1)
  else stopPlayback()
}

function handleAudioError() {
  if (!currentStory) return
  getField('error', currentStory).hidden = false
  getField('error', currentStory).scrollIntoView({ block: 'nearest' })
  stopPlayback()
}

audio.addEventListener('play', renderPlayer)
audio.addEventListener('pause', renderPlayer)
audio.addEventListener('timeupdate', renderProgress)
audio.addEventListener('ended', finishStory)
audio.addEventListener('error', handleAudioError)

getButton('toggle-all').addEventListener('click', toggleAll)
getButton('toggle-current').addEventListener('click', togglePlayback)
getButton('previous').addEventListener('click', () => stepStory(-1))
getButton('next').addEventListener('click', () => stepStory(1))
navigator.mediaSession?.setActionHandler('previoustrack', () => stepStory(-1))
navigator.mediaSession?.setActionHandler('nexttrack', () => stepStory(1))

for (const story of stories) {
  story.querySelector('.story-toggle').addEventListener('click', () => toggleStory(story))
  story.querySelector('.scrubber').addEventListener('input', ({ target }) => {
    audio.currentTime = target.valueAsNumber
  })
}
