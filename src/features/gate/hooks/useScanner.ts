import {useEffect, useState} from 'react';

import {useServices} from '@/di';
import {useIsScreenVisible} from '@/shared/hooks';

import {useRepeatHint} from './useRepeatHint';
import {useSelectedGate} from './useSelectedGate';
import {useVerification} from './useVerification';
import {createDecodeFilter} from '../model/decodeFilter';
import {truncateScannedText} from '../model/truncateScannedText';

export const useScanner = () => {
  const {clock} = useServices();
  const {gate} = useSelectedGate();
  const verification = useVerification('verifyScan');
  const {outcome, isPending} = verification;
  const isVisible = useIsScreenVisible();
  const {isHintVisible, showHint, hideHint} = useRepeatHint();
  const [isChoosingGate, setIsChoosingGate] = useState(!gate);
  const [filter] = useState(() => createDecodeFilter(clock.getMonotonicTimeMs));
  const isReady = isVisible && !isChoosingGate && !isPending && !outcome;

  // Unlocks after the result unmounts, so a second tap cannot discard the next scan.
  useEffect(() => {
    if (isReady) {
      filter.unlockFilter();
    }
  }, [filter, isReady]);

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
    if (outcome?.result === 'denied') {
      filter.recordDenial(outcome.reason);
    }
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
