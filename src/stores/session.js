import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { DEFAULT_SERVER } from '../platform/server';

/** `endedBecause` tells someone who did not sign out themselves why they are back at sign-in. */
export const SIGNED_OUT = {
  accessToken: null,
  user: null,
  company: null,
  companies: [],
  role: null,
  endedBecause: null,
};

// An address that nobody chose or signed in to is not kept, so that the app follows a new default.
const keptPart = ({ accessToken, restored, serverUrl, ...kept }) =>
  kept.user || serverUrl !== DEFAULT_SERVER ? { ...kept, serverUrl } : kept;

/** Who is signed in, and where. It is kept, less the access token, so that the app opens with no signal. */
export const useSession = create(
  persist(() => ({ ...SIGNED_OUT, serverUrl: DEFAULT_SERVER, restored: false }), {
    name: 'session',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    partialize: keptPart,
    skipHydration: true,
  }),
);

/** What the phone stores belongs to one user in one company, and its keys start with this. Null when signed out. */
export const scopeOf = ({ user, company }) => (user && company ? `${user.id}/${company.id}` : null);

export const currentScope = () => scopeOf(useSession.getState());
