import type { components } from '@/src/services/api/schema.gen';

export type ApiSchemas = components['schemas'];

export type RevisionListener = {
  onRevision(revision: number): void;
  onUnauthorized(): void;
};

/** The app's server. Every request rejects with an `ApiError`. */
export interface Api {
  getAuthMethods(): Promise<ApiSchemas['AuthMethods']>;
  requestEmailLink(request: ApiSchemas['EmailLinkRequest']): Promise<ApiSchemas['Challenge']>;
  verifyEmailLink(request: ApiSchemas['EmailLinkVerifyRequest']): Promise<ApiSchemas['Session']>;
  requestOtp(request: ApiSchemas['OtpRequest']): Promise<ApiSchemas['Challenge']>;
  verifyOtp(request: ApiSchemas['OtpVerifyRequest']): Promise<ApiSchemas['Session']>;
  deleteSession(sessionToken: string): Promise<void>;
  deleteAccount(sessionToken: string): Promise<void>;
  pullChanges(sessionToken: string, sinceRevision: number): Promise<ApiSchemas['PullResponse']>;
  pushChanges(
    sessionToken: string,
    request: ApiSchemas['PushRequest'],
  ): Promise<ApiSchemas['AccountRevision']>;
  /**
   * Reports the account's revision on each connection and each change. Reconnects by itself until
   * the returned function is called.
   */
  subscribeToRevisions(sessionToken: string, listener: RevisionListener): () => void;
}
