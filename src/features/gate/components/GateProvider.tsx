import {useMemo, useReducer, useState, type ReactNode} from 'react';

import {useSession} from '@/shared/session';

import {GateContext} from '../hooks/useGateContext';
import {reduceLogFailures} from '../model/logFailures';

const GATE_ID_KEY = 'gateId';

interface GateProviderProps {
  children: ReactNode;
}

/** Holds the state that all of an officer's screens share. */
export const GateProvider = ({children}: GateProviderProps) => {
  const {storage} = useSession();
  const [savedGateId, setSavedGateId] = useState(storage.getValue(GATE_ID_KEY));
  const [logFailures, dispatchLogFailure] = useReducer(reduceLogFailures, []);

  const value = useMemo(() => {
    const saveGateId = (gateId: string) => {
      storage.setValue(GATE_ID_KEY, gateId);
      setSavedGateId(gateId);
    };
    return {savedGateId, saveGateId, logFailures, dispatchLogFailure};
  }, [logFailures, savedGateId, storage]);

  return <GateContext value={value}>{children}</GateContext>;
};
