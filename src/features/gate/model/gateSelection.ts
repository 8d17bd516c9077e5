import type {Gate} from '@contract';

interface GateSelection {
  gate: Gate | undefined;
  /** Why no scan can be granted with this selection. */
  warning: string | null;
}

/** `savedGateId` is a stored value, and undefined until a gate is chosen. */
export const resolveGateSelection = (
  gates: Gate[],
  savedGateId: unknown,
): GateSelection => {
  const gate = gates.find(({id}) => id === savedGateId);
  if (gate && !gate.active) {
    return {gate, warning: 'This gate is not active. Scans here are denied.'};
  }
  if (!gate && savedGateId !== undefined) {
    return {gate, warning: 'Your saved gate is no longer listed.'};
  }
  return {gate, warning: null};
};
