import {
  createProjectCommand,
  runProjectAction,
  type ProjectOptions,
} from './projectCommand';
import type {AdminContext} from '../context';
import {revokeSessions, setSuspension} from '../people/access';
import type {Person} from '../people/findPerson';

const describePerson = ({fullName, email}: Person) => `${fullName} <${email}>`;

/** `action` returns the line to print. */
const createPersonCommand = (
  name: string,
  description: string,
  action: (context: AdminContext, identifier: string) => Promise<string>,
) =>
  createProjectCommand(name)
    .description(description)
    .argument('<person>', 'an email, a student or staff number, or a card code')
    .action((identifier: string, options: ProjectOptions) =>
      runProjectAction(options, async context => {
        console.log(await action(context, identifier));
      }),
    );

export const personCommands = [
  createPersonCommand(
    'suspend',
    "deny a person's card, tickets and guests at every gate",
    async (context, identifier) => {
      const person = await setSuspension(context, identifier, true);
      return person.isSuspended
        ? `${describePerson(person)} was already suspended.`
        : `Suspended ${describePerson(person)}.`;
    },
  ),
  createPersonCommand(
    'reinstate',
    'lift a suspension',
    async (context, identifier) => {
      const person = await setSuspension(context, identifier, false);
      const outcome = person.isSuspended
        ? `Reinstated ${describePerson(person)}.`
        : `${describePerson(person)} was not suspended.`;
      return person.isActive
        ? outcome
        : `${outcome} The card stays inactive, because people.csv sets active to no.`;
    },
  ),
  createPersonCommand(
    'sign-out',
    'sign a person out on every phone, such as a lost one',
    async (context, identifier) => {
      const person = await revokeSessions(context, identifier);
      return `Signed out ${describePerson(person)} on every phone.`;
    },
  ),
];
