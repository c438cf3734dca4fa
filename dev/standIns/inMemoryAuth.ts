import { randomInt } from 'es-toolkit';

import { CHALLENGE_LIFETIME_MS, type Session } from '@/src/domain/account';
import type { ApiSchemas } from '@/src/services/api/api';
import { ApiError } from '@/src/services/api/apiError';

const MAX_GUESS_COUNT = 5;

type SignInMessage = { recipient: string; code: string; linkToken: string };

type StoredChallenge = SignInMessage & { expiresAtMs: number; guessCount: number };

export function normalizeEmail(email: string): string {
  const address = email.trim().toLowerCase();
  if (/^[^\s@]+@[^\s@]+\.[^\s@]+$/.test(address)) return address;
  throw new ApiError('invalid_email', `email is not an address: ${email}`);
}

/** Accepts Vietnamese mobile numbers only. */
export function normalizePhone(phone: string): string {
  const nationalNumber = /^(?:\+?84)?0?([35789]\d{8})$/.exec(phone.replace(/[\s.()-]/g, ''))?.[1];
  if (nationalNumber) return `+84${nationalNumber}`;
  throw new ApiError('invalid_phone', `phone is not a mobile number: ${phone}`);
}

/** The challenges, users and session tokens of the in-memory server. */
export function createInMemoryAuth() {
  const challenges = new Map<string, StoredChallenge>();
  const userIdsByRecipient = new Map<string, string>();
  const userIdsByToken = new Map<string, string>();
  let lastMessage: SignInMessage | undefined;
  let idCount = 0;

  function createId(prefix: string): string {
    idCount += 1;
    return `${prefix}-${idCount}`;
  }

  function createSession(recipient: string): Session {
    const userId = userIdsByRecipient.get(recipient) ?? createId('user');
    const sessionToken = createId('token');
    userIdsByRecipient.set(recipient, userId);
    userIdsByToken.set(sessionToken, userId);
    return { sessionToken, userId };
  }

  return {
    createChallenge(recipient: string): ApiSchemas['Challenge'] {
      const challengeId = createId('challenge');
      const expiresAtMs = Date.now() + CHALLENGE_LIFETIME_MS;
      lastMessage = {
        recipient,
        code: String(randomInt(200_000, 900_000)),
        linkToken: createId('link'),
      };
      challenges.set(challengeId, { ...lastMessage, expiresAtMs, guessCount: 0 });
      return { challengeId };
    },

    verifyChallenge({ challengeId, code, linkToken }: ApiSchemas['EmailLinkVerifyRequest']) {
      const challenge = challenges.get(challengeId);
      if (!challenge || challenge.expiresAtMs <= Date.now()) {
        throw new ApiError('challenge_expired', `${challengeId} is expired, used or unknown`);
      }
      challenge.guessCount += 1;
      if (challenge.guessCount > MAX_GUESS_COUNT) {
        throw new ApiError('too_many_guesses', `${challengeId} had ${MAX_GUESS_COUNT} guesses`);
      }
      if (code !== challenge.code && linkToken !== challenge.linkToken) {
        throw new ApiError('invalid_code', `wrong code or linkToken for ${challengeId}`);
      }
      challenges.delete(challengeId);
      return createSession(challenge.recipient);
    },

    getLastMessage(): SignInMessage {
      if (!lastMessage) throw new Error('no sign-in code has been requested');
      return lastMessage;
    },

    findUserId: (sessionToken: string) => userIdsByToken.get(sessionToken),
    revokeSession: (sessionToken: string) => userIdsByToken.delete(sessionToken),
    revokeAllSessions: () => userIdsByToken.clear(),

    deleteUser(userId: string) {
      for (const userIds of [userIdsByRecipient, userIdsByToken]) {
        for (const [key, candidateId] of userIds) {
          if (candidateId === userId) userIds.delete(key);
        }
      }
    },
  };
}
