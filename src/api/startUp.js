import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { keepAppFiles } from '../platform/appFiles';
import { onStoredElsewhere } from '../platform/tabs';
import { isOnline, setOnline, useConnection } from '../stores/connection';
import { loadOutbox, rereadItems, useOutbox } from '../stores/outbox';
import { scopeOf, useSession } from '../stores/session';
import { publicApi } from './http';
import { refreshMasterLists } from './masterLists';
import { queryClient, refreshReads } from './queries';
import { readListsAhead } from './saved';
import { sendOutbox } from './sync';
import { renewOnce, storedRefreshToken } from './tokens';

const PROBE_MS = 4000;
const AFTER_HOME_MS = 300;
const MASTER_LISTS_MS = 3 * 60_000;

// Only our own server matters, so NetInfo need not ask a third party whether the internet is there.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Any answer marks the app as online again. */
const probe = () => isOnline() || publicApi.get('/health', { timeout: PROBE_MS }).catch(() => {});

function catchUp() {
  refreshReads();
  sendOutbox();
  refreshMasterLists();
}

async function restoreSession() {
  await useSession.persist.rehydrate();
  if (!useSession.getState().user && (await storedRefreshToken())) await renewOnce().catch(() => {});
  useSession.setState({ restored: true });
}

/** Restores the session, then keeps reads and the outbox in step with it and with the connection. Gives a stop. */
export function startUp() {
  const timers = [
    setInterval(() => (isOnline() ? sendOutbox() : probe()), PROBE_MS),
    setInterval(refreshMasterLists, MASTER_LISTS_MS),
  ];
  const appState = AppState.addEventListener('change', (state) => state === 'active' && catchUp());
  const stops = [
    () => timers.forEach((timer) => clearInterval(timer)),
    () => appState.remove(),
    NetInfo.addEventListener(({ isConnected }) => (isConnected === false ? setOnline(false) : probe())),
    useConnection.subscribe(({ online }) => online && catchUp()),
    useOutbox.subscribe(sendOutbox),
    onStoredElsewhere(rereadItems),
    useSession.subscribe((session, before) => {
      if (scopeOf(session) === scopeOf(before)) return;
      queryClient.clear();
      loadOutbox();
      refreshMasterLists();
    }),
  ];
  restoreSession().then(() => timers.push(setTimeout(readListsAhead, AFTER_HOME_MS)));
  keepAppFiles();
  return () => stops.forEach((stop) => stop());
}
