import { en } from './locales/en'
import { es } from './locales/es'
import { hi } from './locales/hi'
import { zh } from './locales/zh'

export const resources = { en, zh, es, hi }

export type InterfaceLanguage = keyof typeof resources

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common'
    resources: typeof en
  }
}
