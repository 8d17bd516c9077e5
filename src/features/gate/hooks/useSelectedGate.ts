import {useProfile} from '@/shared/hooks';

import {useGateContext} from './useGateContext';
import {resolveGateSelection} from '../model/gateSelection';

export const useSelectedGate = () => {
  const {gates} = useProfile();
  const {savedGateId, saveGateId} = useGateContext();
  return {...resolveGateSelection(gates, savedGateId), saveGateId};
};
