import { networkInterfaces } from 'node:os';
import { formatPhone } from '@zagaye/contract';
import { TEST_LOGINS, TEST_PIN } from './seed/cast';

function phoneAddresses(appPort: number) {
  const host = Object.values(networkInterfaces())
    .flat()
    .find((network) => network?.family === 'IPv4' && !network.internal)?.address;
  return host
    ? `http://${host}:${appPort} in a browser, or exp://${host}:${appPort} in Expo Go on Android`
    : 'connect this computer to a network first';
}

const testLogins = () => [
  `Test logins, each with the PIN ${TEST_PIN}. Amaka has the most to see, and Kemi sells.`,
  ...Object.values(TEST_LOGINS).map(
    ({ phone, name, tier }) =>
      `  ${formatPhone(phone)}  ${name.padEnd(14)}${tier ? `tier ${tier}` : 'not verified'}`,
  ),
];

/** Everything that a newcomer needs in order to use the app. */
export function welcome(
  ports: { appPort: number; port: number; consolePort: number },
  seeded: boolean,
) {
  return [
    '',
    'Zagaye is running. The first page load builds the app, so give it a minute. Ctrl-C stops it all.',
    `  App         http://localhost:${ports.appPort}`,
    `  On a phone  ${phoneAddresses(ports.appPort)}`,
    `  Console     http://localhost:${ports.consolePort}`,
    `  API         http://localhost:${ports.port}`,
    '',
    ...(seeded ? testLogins() : ['This database already had accounts, so it has no test logins.']),
    '',
    'Any Nigerian mobile number can sign up. No SMS is sent and no real money moves:',
    '  Sign-in code  read it in the console, under "SMS".',
    '  BVN and NIN   make a pair in the console, under "Practice BVN and NIN".',
    '  Money         send some to the account number in Wallet, under "Add money".',
    '',
  ].join('\n');
}
