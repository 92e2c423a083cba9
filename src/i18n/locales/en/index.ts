import auth from './auth.json'
import common from './common.json'
import recaps from './recaps.json'
import settings from './settings.json'

export const en = {
  auth,
  common,
  recaps,
  settings,
}
