export const testConfig = {
  apiUrl: 'http://127.0.0.1:9/api',
  publicUrl: 'https://kilocycle.example',
  appVersion: '1.0.0',
  googleWebClientId: 'test-google-web-client',
  googleIosClientId: 'test-google-ios-client',
  appleServiceId: 'test.apple.service'
}

export const getApiUrl = (path) => testConfig.apiUrl + path
