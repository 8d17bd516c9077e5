import {runTour, type Tour} from '../../screenshots/runTour';
import type {PhoneOptions} from '../../support/browser';
import {findAxeViolations} from '../../support/browser/accessibility';
import {findLayoutFaults} from '../../support/browser/findLayoutFaults';
import {findQrCodeFaults} from '../../support/browser/findQrCodeFaults';

/** Resolves with the layout, QR code and axe faults in all states of `tour`. */
export const findTourFaults = async (tour: Tour, device: PhoneOptions) => {
  const faults: string[] = [];
  await runTour(tour, device, async (stateName, page) => {
    const stateFaults = [
      ...(await findLayoutFaults(page)),
      ...(await findQrCodeFaults(page)),
      ...(await findAxeViolations(page)),
    ];
    faults.push(...stateFaults.map(fault => `${stateName}: ${fault}`));
  });
  return faults;
};
