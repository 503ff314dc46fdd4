import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { DEFAULT_SERVER } from '../platform/server';

export const SIGNED_OUT = { accessToken: null, user: null, company: null, companies: [], role: null };

/** Who is signed in, and where. It is kept, less the access token, so that the app opens with no signal. */
export const useSession = create(
  persist(() => ({ ...SIGNED_OUT, serverUrl: DEFAULT_SERVER, restored: false }), {
    name: 'session',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    partialize: ({ accessToken, restored, ...kept }) => kept,
    skipHydration: true,
  }),
);

/** What the phone stores belongs to one user in one company, and its keys start with this. Null when signed out. */
export const scopeOf = ({ user, company }) => (user && company ? `${user.id}/${company.id}` : null);

export const currentScope = () => scopeOf(useSession.getState());
