import common from './common.json'
import recaps from './recaps.json'

export const en = {
  common,
  recaps,
}
