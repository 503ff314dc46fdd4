import { create } from 'zustand';

/** Online means that the server answers, which a phone on Wi-Fi cannot take for granted. */
export const useConnection = create(() => ({ online: true }));

export const isOnline = () => useConnection.getState().online;

export function setOnline(online) {
  if (online !== isOnline()) useConnection.setState({ online });
}

export const useOnline = () => useConnection((connection) => connection.online);
