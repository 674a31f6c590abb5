import { routes } from '@zagaye/contract';
import { accountCases } from './accounts';
import { chatCases } from './chat';
import { circleCases } from './circles';
import { marketCases } from './market';
import { paymentCases } from './payments';
import { roomCases } from './rooms';

/**
 * The access table. A key is a route's name, with an optional `: variant`. A value is
 * `[policy, prepare]`, where `prepare(scenario)` returns `[rightParty, validInput, participants]`.
 * `participants` are the users to whom the policy applies, by default the scenario's.
 */
const ACCESS_TABLE = {
  ...accountCases,
  ...chatCases,
  ...paymentCases,
  ...marketCases,
  ...roomCases,
  ...circleCases,
};

export const routeCases = Object.entries(ACCESS_TABLE).map(([title, [policy, prepare]]) => {
  const [routeName] = title.split(':');
  async function prepareRequest(scenario) {
    const [caller, input = {}, participants = scenario] = await prepare(scenario);
    return { caller, input, participants };
  }
  return { title, routeName, route: routes[routeName], policy, prepareRequest };
});

/** Resolves with the response, whatever its status. */
export const sendRequest = (client, route, input) =>
  route.upload ? client.attemptUpload(input.file) : client.attempt(route, input);
