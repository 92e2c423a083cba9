/** Runs `task` after every earlier task has settled. */
export type RunSerially = <T>(task: () => Promise<T>) => Promise<T>

export function createSerialQueue(): RunSerially {
  let lastTask: Promise<unknown> = Promise.resolve()
  return (task) => {
    const result = lastTask.then(task)
    lastTask = result.catch(() => undefined)
    return result
  }
}
