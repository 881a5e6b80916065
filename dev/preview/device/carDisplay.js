export { createFakeCarDisplay as createPreviewCarDisplay } from '../../../test/device/carDisplay'
