import {createContext, useContext, type Dispatch} from 'react';

import type {LogFailure, LogFailureAction} from '../model/logFailures';

interface GateContextValue {
  savedGateId: unknown;
  saveGateId: (gateId: string) => void;
  logFailures: LogFailure[];
  dispatchLogFailure: Dispatch<LogFailureAction>;
}

export const GateContext = createContext<GateContextValue | null>(null);

export const useGateContext = (): GateContextValue => {
  const value = useContext(GateContext);
  if (!value) {
    throw new Error('useGateContext was called outside GateProvider');
  }
  return value;
};
