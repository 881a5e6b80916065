export class DownloadError extends Error {
  /**
   * @param {'connection' | 'refused' | 'not_audio' | 'incomplete' | 'no_space'} code
   * @param {string} message
   */
  constructor(code, message) {
    super(message)
    this.code = code
  }
}
