import { create } from 'zustand';

import { createListeners, type Stop } from '@/lib/listeners';

/** Online means that our server answers, whatever the phone says about its network. */
export const useConnection = create(() => ({ isOnline: true }));

export const useIsOnline = () => useConnection((connection) => connection.isOnline);

export const setOnline = (isOnline: boolean) => useConnection.setState({ isOnline });

export const onBackOnline = (listener: () => void): Stop =>
  useConnection.subscribe((now, before) => {
    if (now.isOnline && !before.isOnline) listener();
  });

/** Asks the connection service to find out whether the server is still there. */
export const { emit: recheckConnection, add: onRecheckWanted } = createListeners();
