/** While this cookie is `true`, Vite's proxy drops the app's API requests. */
export const AIRPLANE_MODE_COOKIE = 'airplaneMode'
