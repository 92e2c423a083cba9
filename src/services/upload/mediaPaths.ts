export interface MediaDirectories {
  root: string
  /** Holds the only copy of each file. Nothing but the record's upload or deletion removes one. */
  unsent: string
  /** Holds copies of files that the server has. */
  cache: string
  export: string
}

export function getMediaDirectories(userId: string): MediaDirectories {
  const root = `accounts/${userId}`
  return {
    root,
    unsent: `${root}/unsent`,
    cache: `${root}/cache`,
    export: `${root}/export`,
  }
}

/** Returns `<record id>.<extension>`, the name of the file on the server and in the cache. */
export function getMediaKey(recordId: string, path: string): string {
  return recordId + path.slice(path.lastIndexOf('.'))
}

/** Returns the id of the record that the file named `fileName` belongs to. */
export function getOwnerId(fileName: string): string {
  return fileName.slice(0, fileName.lastIndexOf('.'))
}
