import {Command} from 'commander';

import {exportCommands} from './cli/exportCommands';
import {importCommand} from './cli/importCommand';
import {personCommands} from './cli/personCommands';
import {getErrorMessage} from './getErrorMessage';

const program = new Command('npm run admin --').description(
  "Manages a university's Lanyard project. See docs/administration.md.",
);
for (const command of [importCommand, ...personCommands, ...exportCommands]) {
  program.addCommand(command);
}

program.parseAsync().catch((error: unknown) => {
  // An abandoned query stream or queued writes would keep the process running.
  process.stderr.write(`${getErrorMessage(error)}\n`, () => process.exit(1));
});
