export function createFakeBackgroundTask() {
  const backgroundTask = {
    isActive: false,
    begin() {
      backgroundTask.isActive = true
    },
    end() {
      backgroundTask.isActive = false
    }
  }
  return backgroundTask
}
