import auth from './auth.json'
import common from './common.json'
import settings from './settings.json'

export const es = {
  auth,
  common,
  settings,
}
