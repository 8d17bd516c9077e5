import {runFlow, type Flow} from '../../screenshots/runFlow';
import type {PhoneOptions} from '../../support/browser';
import {findAxeViolations} from '../../support/browser/accessibility';
import {findLayoutFaults} from '../../support/browser/findLayoutFaults';
import {findQrCodeFaults} from '../../support/browser/findQrCodeFaults';

/** Resolves with the layout, QR code and axe faults in all states of `flow`. */
export const findFlowFaults = async (flow: Flow, device: PhoneOptions) => {
  const faults: string[] = [];
  await runFlow(flow, device, async (stateName, page) => {
    const stateFaults = [
      ...(await findLayoutFaults(page)),
      ...(await findQrCodeFaults(page)),
      ...(await findAxeViolations(page)),
    ];
    faults.push(...stateFaults.map(fault => `${stateName}: ${fault}`));
  });
  return faults;
};
