import common from './common.json'

export const es = {
  common,
}
