import { observable, reaction, runInAction } from 'mobx';
import type { Alert, ServerMessage } from '../api/generated';
import { EventConnection } from '../services/EventConnection';
import { logFailure } from '../services/logger';
import type { Unsubscribe } from '../services/Unsubscribe';
import type { AlertStore } from './AlertStore';
import type { CoreStores } from './CoreStores';
import type { SavedListStore } from './SavedListStore';

/** The server's limit for one socket. */
const MAX_WATCHED_BEACH_COUNT = 500;
/** A burst of changes within this interval causes one reload. */
const RELOAD_DELAY_MS = 200;
/** Joins the watchers that one render adds and removes into one message. */
const WATCH_DELAY_MS = 10;

interface Watcher {
  beachIds: readonly string[];
  onChange(): void;
}

/** Returns the beach of each alert that is in only one of the two lists. */
function listChangedBeachIds(first: Alert[], second: Alert[]): string[] {
  const isIn = (alerts: Alert[], { key }: Alert): boolean =>
    alerts.some((alert) => alert.key === key);
  return [...first, ...second]
    .filter((alert) => isIn(first, alert) !== isIn(second, alert))
    .map(({ beachId }) => beachId);
}

/** The `/events` socket: alerts, and changes to the beaches on screen. */
export class LiveUpdateStore {
  private readonly watchers = observable.set<Watcher>([], { deep: false });
  private readonly changedIds = observable.set<string>();
  private readonly connection: EventConnection;
  /** The server closes a socket whose first message is not the hello. */
  private isHelloSent = false;
  /**
   * Screens reload at `start`, and the server repeats a beach's recent change
   * when it is first watched, so the first socket's catch-up needs no reload.
   */
  private isFirstCatchUp = true;

  constructor(
    private readonly core: CoreStores,
    private readonly list: SavedListStore,
    private readonly alerts: AlertStore,
  ) {
    const { apiUrl, openSocket } = core.services;
    const url = `${apiUrl.replace(/^http/, 'ws')}/events`;
    this.connection = new EventConnection(url, openSocket, {
      onOpen: () => {
        this.isHelloSent = false;
        void this.sendHello();
      },
      onMessage: (message) => this.handleMessage(message),
      onRetry: () => {
        this.isFirstCatchUp = false;
        // Alerts still arrive on a network that blocks sockets.
        void alerts.check();
      },
    });
  }

  /** Keeps the socket connected until it is stopped. */
  start(): Unsubscribe {
    const stopReactions = [
      reaction(
        () => this.list.hasFollows,
        () => this.sendHello(),
      ),
      reaction(
        () => JSON.stringify(this.listWatchedIds()),
        () => this.sendWatch(),
        { delay: WATCH_DELAY_MS },
      ),
      // A check finds what the socket missed while it was blocked or Redis was down.
      reaction(
        () => this.alerts.listedAlerts,
        (alerts, previousAlerts) =>
          this.markChanged(listChangedBeachIds(alerts, previousAlerts)),
      ),
      reaction(
        () => [...this.changedIds],
        () => this.notifyWatchers(),
        { delay: RELOAD_DELAY_MS },
      ),
    ];
    this.isFirstCatchUp = true;
    this.connection.connect();
    return () => {
      stopReactions.forEach((stop) => stop());
      this.connection.disconnect();
      runInAction(() => this.changedIds.clear());
    };
  }

  /** Calls `onChange` when one of `beachIds` has changed, or may have. */
  watch(beachIds: readonly string[], onChange: () => void): Unsubscribe {
    const watcher = { beachIds, onChange };
    runInAction(() => this.watchers.add(watcher));
    return () => runInAction(() => this.watchers.delete(watcher));
  }

  private listWatchedIds(): string[] {
    const ids = [...this.watchers].flatMap(({ beachIds }) => beachIds);
    return [...new Set(ids)].slice(0, MAX_WATCHED_BEACH_COUNT);
  }

  /** A device that follows nothing does not identify itself. */
  private async sendHello(): Promise<void> {
    try {
      const { push } = this.core.services;
      const pushId = this.list.hasFollows ? await push.getPushId() : null;
      const beachIds = this.listWatchedIds();
      this.connection.send({ type: 'hello', pushId, beachIds });
      this.isHelloSent = true;
    } catch (error) {
      logFailure('Sending the hello message', error);
    }
  }

  private sendWatch(): void {
    if (this.isHelloSent) {
      this.connection.send({ type: 'watch', beachIds: this.listWatchedIds() });
    }
  }

  private handleMessage(message: ServerMessage): void {
    switch (message.type) {
      case 'alert':
        this.alerts.show(message.alert);
        break;
      case 'alertWithdrawn':
        this.alerts.withdraw(message);
        break;
      case 'beachChanged':
        this.markChanged([message.beachId]);
        break;
      case 'catchUp':
        if (!this.isFirstCatchUp) {
          this.markChanged(this.listWatchedIds());
        }
        this.isFirstCatchUp = false;
        void this.alerts.check();
        break;
      case 'heartbeat':
        void this.alerts.check();
        break;
    }
  }

  private markChanged(beachIds: string[]): void {
    runInAction(() => beachIds.forEach((id) => this.changedIds.add(id)));
  }

  private notifyWatchers(): void {
    const affectedWatchers = [...this.watchers].filter(({ beachIds }) =>
      beachIds.some((id) => this.changedIds.has(id)),
    );
    this.changedIds.clear();
    affectedWatchers.forEach(({ onChange }) => onChange());
  }
}
