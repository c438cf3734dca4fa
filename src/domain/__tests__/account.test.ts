import {
  canReuseChallenge,
  type Challenge,
  getResendDelaySeconds,
  parseLinkToken,
} from '@/src/domain/account';

const REQUESTED_AT_MS = Date.parse('2027-01-13T09:00:00+07:00');
const CHALLENGE: Challenge = {
  challengeId: 'challenge-1',
  method: 'email',
  identifier: 'lan@example.com',
  requestedAtMs: REQUESTED_AT_MS,
};

test.each([
  ['vaoca://sign-in?linkToken=a-B_1', 'a-B_1'],
  ['vaoca://sign-in/?utm_source=zalo&linkToken=abc#top', 'abc'],
  ['exp://192.168.1.5:8081/--/sign-in?linkToken=abc', 'abc'],
  ['vaoca://sign-in?linkToken=', null],
  ['vaoca://sign-in', null],
  ['vaoca://review?linkToken=abc', null],
  ['exp://192.168.1.5:8081', null],
])('the link token of %s is %s', (url, expectedToken) => {
  expect(parseLinkToken(url)).toBe(expectedToken);
});

test.each([
  { elapsedMs: 0, expectedSeconds: 60 },
  { elapsedMs: 59_001, expectedSeconds: 1 },
  { elapsedMs: 90_000, expectedSeconds: 0 },
])(
  'the resend delay after $elapsedMs ms is $expectedSeconds s',
  ({ elapsedMs, expectedSeconds }) => {
    expect(getResendDelaySeconds(CHALLENGE, REQUESTED_AT_MS + elapsedMs)).toBe(expectedSeconds);
  },
);

test('a clock that was set back does not delay a resend', () => {
  expect(getResendDelaySeconds(CHALLENGE, REQUESTED_AT_MS - 3_600_000)).toBe(0);
});

test('a challenge is not reused once a new code may be sent', () => {
  expect(canReuseChallenge(CHALLENGE, CHALLENGE.identifier, REQUESTED_AT_MS + 60_000)).toBe(false);
});
