import auth from './auth.json'
import cards from './cards.json'
import common from './common.json'
import followUps from './followUps.json'
import home from './home.json'
import languages from './languages.json'
import recapDetail from './recapDetail.json'
import recaps from './recaps.json'
import recording from './recording.json'
import search from './search.json'
import settings from './settings.json'
import summary from './summary.json'

export const en = {
  auth,
  cards,
  common,
  recapDetail,
  followUps,
  home,
  languages,
  recaps,
  recording,
  search,
  settings,
  summary,
}
