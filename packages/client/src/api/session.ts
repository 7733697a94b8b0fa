import {
  type CityName,
  type Endpoint,
  type Language,
  type Me,
  Refusal,
  type Role,
  type Tokens,
  authApi,
  errorTexts,
  samplesApi,
} from '@fleet/contracts';
import { createStore } from 'zustand/vanilla';
import type { Http } from './http';
import type { SavedSignIn, SignInStore } from './sign-in-store';

export type SessionState =
  { status: 'restoring' | 'signedOut'; user: null } | { status: 'signedIn'; user: Me };

const signedOut = (): Refusal =>
  new Refusal({ status: 401, code: 'signedOut', message: errorTexts.signedOut.en });

export const isSignedOut = (error: unknown): boolean =>
  error instanceof Refusal && error.status === 401;

/** Who is signed in, and their tokens. Only a refusal signs them out, never a timeout or a 5xx. */
export class Session {
  readonly state = createStore<SessionState>(() => ({ status: 'restoring', user: null }));
  private saved: SavedSignIn | null = null;
  private accessToken?: string;
  private restoring?: Promise<void>;
  private refreshing?: Promise<string>;

  constructor(
    private readonly http: Http,
    private readonly store: SignInStore,
  ) {}

  /** Picks up the saved sign-in without touching the network. Safe to call again. */
  restore(): Promise<void> {
    this.restoring ??= this.store.load().then(
      (saved) => {
        if (!this.saved) this.show(saved);
      },
      () => {
        // A locked keychain is not a sign-out: the next call looks again.
        this.restoring = undefined;
        if (!this.saved) this.show(null);
      },
    );
    return this.restoring;
  }

  verifyCode(body: { contact: string; code: string; language?: Language }): Promise<Me> {
    return this.signIn(authApi.verifyCode, body);
  }

  enterAsSample(role: Role, city?: CityName): Promise<Me> {
    return this.signIn(samplesApi.signIn, { role, city });
  }

  /** This device forgets the sign-in even when the server cannot be told. */
  async signOut(): Promise<void> {
    await this.withToken((accessToken) =>
      this.http.send(authApi.signOut, undefined, { accessToken }),
    ).catch(() => null);
    await this.forget();
  }

  async setUser(user: Me): Promise<void> {
    if (this.saved?.user.id === user.id) await this.keep({ ...this.saved, user });
  }

  /** Runs `send` with an access token, and once more with a fresh one if that is refused. */
  async withToken<Result>(send: (accessToken: string) => Promise<Result>): Promise<Result> {
    await this.restore();
    const deviceId = this.saved?.deviceId;
    const token = await this.getToken();
    try {
      return await send(token);
    } catch (error) {
      // One person's call is never repeated under another's sign-in.
      if (!isSignedOut(error) || this.saved?.deviceId !== deviceId) throw error;
      this.discardToken(token);
      return send(await this.getToken());
    }
  }

  /** Callers that need a new token at the same time share one refresh. */
  async getToken(): Promise<string> {
    if (this.accessToken) return this.accessToken;
    this.refreshing ??= this.refresh().finally(() => (this.refreshing = undefined));
    return this.refreshing;
  }

  discardToken(refused: string): void {
    if (this.accessToken === refused) this.accessToken = undefined;
  }

  private async signIn(endpoint: Endpoint, proof: object): Promise<Me> {
    const device = { deviceId: this.store.newDeviceId(), useCookie: this.store.usesCookie };
    const tokens = (await this.http.send(endpoint, { body: { ...proof, ...device } })) as Tokens;
    await this.adopt(device.deviceId, tokens);
    return tokens.user;
  }

  private async refresh(): Promise<string> {
    if (!this.saved) throw signedOut();
    const { deviceId, refreshToken } = this.saved;
    const isCurrent = (): boolean => this.saved?.deviceId === deviceId;
    try {
      const tokens = (await this.http.send(authApi.refresh, {
        body: { deviceId, refreshToken },
      })) as Tokens;
      if (!isCurrent()) throw signedOut();
      await this.adopt(deviceId, tokens);
      return tokens.accessToken;
    } catch (error) {
      if (isSignedOut(error) && isCurrent()) await this.forget();
      throw error;
    }
  }

  private async adopt(
    deviceId: string,
    { accessToken, refreshToken, user }: Tokens,
  ): Promise<void> {
    this.accessToken = accessToken;
    await this.keep({ deviceId, refreshToken, user });
  }

  private async keep(saved: SavedSignIn): Promise<void> {
    this.show(saved);
    await this.store.save(saved);
  }

  private async forget(): Promise<void> {
    this.accessToken = undefined;
    this.show(null);
    await this.store.clear();
  }

  private show(saved: SavedSignIn | null): void {
    this.saved = saved;
    this.state.setState(
      saved ? { status: 'signedIn', user: saved.user } : { status: 'signedOut', user: null },
    );
  }
}
