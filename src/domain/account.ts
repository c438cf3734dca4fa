import { z } from 'zod';

import { MINUTE_MS, timestampSchema } from '@/src/domain/timestamp';

export const SIGN_IN_CODE_LENGTH = 6;
export const RESEND_DELAY_MS = MINUTE_MS;
export const CHALLENGE_LIFETIME_MS = 10 * MINUTE_MS;

export const sessionSchema = z.object({ sessionToken: z.string(), userId: z.string() });
export type Session = z.infer<typeof sessionSchema>;

/** A sign-in that waits for its code or link. */
export const challengeSchema = z.object({
  challengeId: z.string(),
  method: z.enum(['email', 'phone']),
  /** The email address or phone number, as typed. */
  identifier: z.string(),
  requestedAtMs: z.number(),
});
export type Challenge = z.infer<typeof challengeSchema>;
export type SignInMethod = Challenge['method'];

/** How far the local progress has followed the account. */
export const syncCursorSchema = z.object({
  /** Null until a full pull has been merged. Nothing is pushed before that. */
  revision: z.int().nullable(),
  /** Whether the account's settings replace the local ones at the next pull, even newer ones. */
  prefersAccountSettings: z.boolean(),
  lastSyncedAt: timestampSchema.nullable(),
});
export type SyncCursor = z.infer<typeof syncCursorSchema>;

export const INITIAL_SYNC_CURSOR: SyncCursor = {
  revision: null,
  prefersAccountSettings: false,
  lastSyncedAt: null,
};

/** Returns the digits of a typed or pasted code, such as `123 456`. */
export function normalizeSignInCode(text: string): string {
  return text.normalize('NFKC').replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH);
}

export function getSignInMethod(identifier: string): SignInMethod {
  return identifier.includes('@') ? 'email' : 'phone';
}

/** Returns the seconds until another code may be requested, or 0. */
export function getResendDelaySeconds({ requestedAtMs }: Challenge, nowMs: number): number {
  const elapsedMs = nowMs - requestedAtMs;
  // A clock that was set back must not block the button. The server still enforces its limit.
  if (elapsedMs < 0) return 0;
  return Math.max(0, Math.ceil((RESEND_DELAY_MS - elapsedMs) / 1000));
}

/** Whether `identifier` got a code so recently that the server would refuse to send another. */
export function canReuseChallenge(
  challenge: Challenge | null,
  identifier: string,
  nowMs: number,
): boolean {
  return challenge?.identifier === identifier.trim() && getResendDelaySeconds(challenge, nowMs) > 0;
}

/** Returns the token of `vaoca://sign-in?linkToken=…` or Expo Go's `exp://…/--/sign-in?linkToken=…`. */
export function parseLinkToken(url: string): string | null {
  const query = /\/sign-in\/?\?([^#]*)/.exec(url)?.[1];
  return new URLSearchParams(query).get('linkToken') || null;
}
