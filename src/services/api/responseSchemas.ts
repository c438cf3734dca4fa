import { z } from 'zod';

import { recordSetSchema } from '@/src/domain/records';
import type { ApiSchemas } from '@/src/services/api/api';

type ResponseSchema<Name extends keyof ApiSchemas> = z.ZodType<ApiSchemas[Name]>;

const revision = z.int().nonnegative();

export const authMethodsSchema: ResponseSchema<'AuthMethods'> = z.object({
  emailEnabled: z.boolean(),
  phoneEnabled: z.boolean(),
});

export const createdChallengeSchema: ResponseSchema<'Challenge'> = z.object({
  challengeId: z.string(),
});

export const accountRevisionSchema: ResponseSchema<'AccountRevision'> = z.object({ revision });

export const pullResponseSchema: ResponseSchema<'PullResponse'> = recordSetSchema.extend({
  revision,
});

export const emptyBodySchema = z.literal('');

export const errorSchema: ResponseSchema<'Error'> = z.object({
  code: z.enum([
    'invalid_request',
    'invalid_email',
    'invalid_phone',
    'invalid_code',
    'challenge_expired',
    'too_many_guesses',
    'method_disabled',
    'rate_limited',
    'unauthorized',
    'stale_revision',
    'invalid_records',
    'quota_exceeded',
    'payload_too_large',
    'not_found',
    'service_unavailable',
    'internal_error',
  ]),
  message: z.string(),
  invalidRecords: z.array(z.object({ type: recordSetSchema.keyof(), id: z.string() })).optional(),
});
