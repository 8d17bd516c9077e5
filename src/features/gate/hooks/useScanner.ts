import {useState} from 'react';

import {useServices} from '@/di';

import {useRepeatHint} from './useRepeatHint';
import {useSelectedGate} from './useSelectedGate';
import {useVerification} from './useVerification';
import {createDecodeFilter} from '../model/decodeFilter';
import {truncateScannedText} from '../model/scanRules';

export const useScanner = () => {
  const {clock} = useServices();
  const {gate} = useSelectedGate();
  const verification = useVerification('verifyScan');
  const {isHintVisible, showHint, hideHint} = useRepeatHint();
  const [isChoosingGate, setIsChoosingGate] = useState(!gate);
  const [filter] = useState(() => createDecodeFilter(clock.getMonotonicTimeMs));

  const handleDecode = (text: string) => {
    if (!gate || isChoosingGate) {
      return;
    }
    const frameKind = filter.processFrame(text);
    if (frameKind === 'new') {
      const token = truncateScannedText(text);
      verification.sendRequest({token, gateId: gate.id});
      hideHint();
    } else if (frameKind === 'repeat') {
      showHint();
    }
  };

  const closeResult = () => {
    const {outcome} = verification;
    filter.unlockFilter(
      outcome?.result === 'denied' ? outcome.reason : undefined,
    );
    verification.clearOutcome();
  };

  const allowRepeat = () => {
    filter.allowRepeat();
    hideHint();
  };

  return {
    verification,
    isRepeatInView: isHintVisible,
    isChoosingGate,
    handleDecode,
    closeResult,
    allowRepeat,
    openGateSheet: () => setIsChoosingGate(true),
    closeGateSheet: () => setIsChoosingGate(false),
  };
};

export type ScannerState = ReturnType<typeof useScanner>;
