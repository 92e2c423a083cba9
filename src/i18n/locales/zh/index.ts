import auth from './auth.json'
import common from './common.json'
import settings from './settings.json'

export const zh = {
  auth,
  common,
  settings,
}
