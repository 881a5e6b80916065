/**
 * Returns `enqueue(task)`, which runs asynchronous tasks one at a time. While a task is waiting for
 * its turn, further calls add nothing and return that task's promise.
 */
export function createCoalescingQueue() {
  let lastRun = Promise.resolve()
  let isTaskWaiting = false

  return function enqueue(task) {
    function runTask() {
      isTaskWaiting = false
      return task()
    }

    if (!isTaskWaiting) {
      isTaskWaiting = true
      lastRun = lastRun.then(runTask, runTask)
    }
    return lastRun
  }
}
