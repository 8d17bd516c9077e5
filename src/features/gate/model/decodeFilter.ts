import {DENIALS, parseToken} from '@contract';

/** A scanned code must be out of view for this long before it scans again. */
export const REPEAT_TIMEOUT_MS = 3_000;

/** These deny one token, so the subject's next token needs its own scan. */
const TOKEN_DENIALS = new Set<string>([
  DENIALS.invalidCode,
  DENIALS.codeExpired,
]);

/** Reduces the camera's stream of decoded frames to one scan for each code shown. */
export const createDecodeFilter = (getMonotonicTimeMs: () => number) => {
  let isLocked = false;
  let scannedText: string | undefined;
  let scannedSubjectId: string | undefined;
  let lastSeenAtMs = -Infinity;

  const matchesScannedCode = (text: string) =>
    scannedSubjectId === undefined
      ? text === scannedText
      : parseToken(text)?.subjectId === scannedSubjectId;

  /** A `new` frame locks the filter, which ignores frames until `unlockFilter`. */
  const processFrame = (text: string): 'new' | 'repeat' | 'ignored' => {
    if (isLocked) {
      return 'ignored';
    }
    const nowMs = getMonotonicTimeMs();
    if (nowMs - lastSeenAtMs < REPEAT_TIMEOUT_MS && matchesScannedCode(text)) {
      lastSeenAtMs = nowMs;
      return 'repeat';
    }
    isLocked = true;
    scannedText = text;
    scannedSubjectId = parseToken(text)?.subjectId;
    return 'new';
  };

  const recordDenial = (reason: string) => {
    if (TOKEN_DENIALS.has(reason)) {
      scannedSubjectId = undefined;
    }
  };

  /** The timeout starts here, because the camera points away while a result is read. */
  const unlockFilter = () => {
    isLocked = false;
    lastSeenAtMs = getMonotonicTimeMs();
  };

  const allowRepeat = () => {
    lastSeenAtMs = -Infinity;
  };

  return {processFrame, recordDenial, unlockFilter, allowRepeat};
};
