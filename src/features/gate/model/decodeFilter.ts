import {DENIALS, parseToken} from '@contract';

/** A scanned code must be out of view for this long before it scans again. */
export const REPEAT_TIMEOUT_MS = 3_000;

/** These deny one token, so the subject's next token needs its own scan. */
const TOKEN_DENIALS = new Set<string | undefined>([
  DENIALS.invalidCode,
  DENIALS.codeExpired,
]);

const getSubjectKey = (text: string) => parseToken(text)?.subjectId ?? text;

/** Reduces the camera's stream of decoded frames to one scan for each code shown. */
export const createDecodeFilter = (getMonotonicTimeMs: () => number) => {
  let isLocked = false;
  let scannedText = '';
  let wasTokenDenied = false;
  let lastSeenAtMs = -Infinity;

  const matchesScannedCode = (text: string) =>
    wasTokenDenied
      ? text === scannedText
      : getSubjectKey(text) === getSubjectKey(scannedText);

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
    return 'new';
  };

  /** The timeout starts here, because the camera points away while a result is read. */
  const unlockFilter = (denialReason?: string) => {
    isLocked = false;
    wasTokenDenied = TOKEN_DENIALS.has(denialReason);
    lastSeenAtMs = getMonotonicTimeMs();
  };

  const allowRepeat = () => {
    lastSeenAtMs = -Infinity;
  };

  return {processFrame, unlockFilter, allowRepeat};
};
