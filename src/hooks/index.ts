export { useAction, useCall } from './useAction';
export {
  useAccountScope,
  useAccountStore,
  useClock,
  useDevice,
  useIsOnline,
  usePreferences,
  useServices,
} from './useAppCore';
export {
  useApplication,
  useApplicationVersion,
  useServiceVersion,
} from './useApplication';
export { useAppNavigation } from './useAppNavigation';
export { useCatalogue } from './useCatalogue';
export { useErrorMessage } from './useErrorMessage';
export { useContractQuery, useCount, useFetch } from './useFetch';
export { useLiveDocument } from './useLiveDocument';
export { useLiveQuery, type LiveQuery } from './useLiveQuery';
export { useOutbox, useOutboxItemAction, useOutboxItems } from './useOutbox';
export type { Resource } from './useResource';
export { useOptionalSession, useSession } from './useSession';
