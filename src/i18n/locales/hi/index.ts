import auth from './auth.json'
import common from './common.json'
import home from './home.json'
import languages from './languages.json'
import recapDetail from './recapDetail.json'
import recaps from './recaps.json'
import recording from './recording.json'
import settings from './settings.json'

export const hi = {
  auth,
  common,
  recapDetail,
  recaps,
  home,
  languages,
  recording,
  settings,
}
