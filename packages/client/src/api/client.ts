import {
  type Endpoint,
  type FileReply,
  type InputArgs,
  type Language,
  type Me,
  Refusal,
  type ResultOf,
  catchUpCommand,
  evictedEvent,
  inboxApi,
  meApi,
  noticeEvent,
  staleEvent,
} from '@fleet/contracts';
import { QueryClient } from '@tanstack/react-query';
import type { Socket } from 'socket.io-client';
import { type StoreApi, createStore } from 'zustand/vanilla';
import { Http, type SendOptions } from './http';
import { LiveLink, openSocket } from './live-link';
import { Session } from './session';
import type { SignInStore } from './sign-in-store';

export interface ClientOptions {
  /** Such as `https://fleet.example`. Empty for the page's own origin. */
  serverUrl: string;
  store: SignInStore;
  language: Language;
  /** For tests. */
  socket?: Socket;
}

/** A route's place in the query cache. */
export const queryKeyOf = (endpoint: Endpoint, input?: object): unknown[] => [
  endpoint.path,
  input ?? {},
];

/** Everything that an app needs to talk to the server. It works outside React too. */
export class FleetClient {
  readonly session: Session;
  readonly live: LiveLink;
  readonly language: StoreApi<Language>;
  readonly queries = new QueryClient({
    defaultOptions: {
      // The device's idea of being online is often wrong, so calls are always tried.
      mutations: { networkMode: 'always' },
      queries: {
        networkMode: 'always',
        staleTime: 5000,
        retry: (failures, error) => failures < 1 && error instanceof Refusal && error.status >= 500,
      },
    },
  });
  private readonly http: Http;
  /** Paths that are being fetched again, and whether they went stale once more meanwhile. */
  private readonly refreshing = new Map<string, boolean>();
  private awaySinceMs?: number;
  private catchingUp?: ReturnType<typeof setTimeout>;

  constructor({ serverUrl, store, language, socket }: ClientOptions) {
    this.http = new Http(serverUrl);
    this.session = new Session(this.http, store);
    this.live = new LiveLink(socket ?? openSocket(serverUrl), this.session);
    this.language = createStore(() => language);

    this.session.state.subscribe(({ user }, before) => {
      if (user?.id !== before.user?.id) this.onUserChanged(user, before.user);
    });
    this.live.status.subscribe((status) => {
      clearTimeout(this.catchingUp);
      if (status === 'online') void this.catchUp();
      else this.awaySinceMs ??= Date.now();
    });
    this.live.on(staleEvent, ({ paths }) => paths.forEach((path) => void this.refresh(path)));
    this.live.on(evictedEvent, () => this.refetch());
    this.live.on(noticeEvent, () => this.refetch([inboxApi.list.path]));
  }

  /** Throws a `Refusal`, with the code `unreachable` when there is no answer. */
  async call<E extends Endpoint>(endpoint: E, ...[input]: InputArgs<E>): Promise<ResultOf<E>> {
    const result = await this.send(endpoint, input);
    if (Object.is(endpoint, meApi.get) || Object.is(endpoint, meApi.update)) {
      await this.session.setUser(result as Me);
    }
    return result;
  }

  download<E extends Endpoint>(endpoint: E, ...[input]: InputArgs<E>): Promise<FileReply> {
    return this.send(endpoint, input, { asFile: true }) as Promise<FileReply>;
  }

  /** Switches at once, and tells the server so that codes and push alerts follow. */
  setLanguage(language: Language): void {
    this.language.setState(language);
    if (!this.session.state.getState().user) return;
    this.call(meApi.update, { body: { language } }).catch(() => null);
  }

  /** Fetches again what is on screen from routes that start with these paths, or from all. */
  refetch(paths = ['/']): void {
    void this.invalidate(paths);
  }

  /** The server spaces out phones that connect together, or their fetches would swamp it. */
  private async catchUp(): Promise<void> {
    const goneS = Math.round((Date.now() - (this.awaySinceMs ?? Date.now())) / 1000);
    this.awaySinceMs = undefined;
    const awayS = Math.max(0, Math.min(3600, goneS));
    const turn = await this.live.send(catchUpCommand, { awayS }).catch(() => null);
    if (this.live.status.getState() !== 'online') return;
    if (turn?.waitMs) this.catchingUp = setTimeout(() => this.refetch(), turn.waitMs);
    else this.refetch();
  }

  /** One fetch at a time: a large fleet's board goes stale faster than it arrives. */
  private async refresh(path: string): Promise<void> {
    if (this.refreshing.has(path)) return void this.refreshing.set(path, true);
    do {
      this.refreshing.set(path, false);
      await this.invalidate([path]);
    } while (this.refreshing.get(path));
    this.refreshing.delete(path);
  }

  private invalidate(paths: string[]): Promise<void> {
    const isStale = (path: unknown): boolean =>
      paths.some((start) => String(path).startsWith(start));
    // Offline, the saved profile stands until the next connection.
    if (isStale(meApi.get.path) && this.session.state.getState().user)
      this.call(meApi.get).catch(() => null);
    return this.queries.invalidateQueries({ predicate: ({ queryKey }) => isStale(queryKey[0]) });
  }

  private send(
    endpoint: Endpoint,
    input: object | undefined,
    options: SendOptions = {},
  ): Promise<unknown> {
    if (endpoint.access === 'public') return this.http.send(endpoint, input, options);
    return this.session.withToken((accessToken) =>
      this.http.send(endpoint, input, { ...options, accessToken }),
    );
  }

  private onUserChanged(user: Me | null, before: Me | null): void {
    this.live.close();
    clearTimeout(this.catchingUp);
    if (before) this.queries.clear();
    if (user) this.live.open();
  }
}

export const createClient = (options: ClientOptions): FleetClient => new FleetClient(options);
