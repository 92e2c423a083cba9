export {
  useAccount,
  useDevice,
  useRecords,
  useSession,
  useSessionState,
  useSyncState,
} from './servicesContext'
export { ServicesProvider } from './ServicesProvider'
