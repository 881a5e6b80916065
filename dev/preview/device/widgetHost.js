export { createFakeWidgetHost as createPreviewWidgetHost } from '../../../test/device/widgetHost'
