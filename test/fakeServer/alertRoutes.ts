import type {
  Alert,
  ClientMessage,
  HazardReport,
  ServerMessage,
} from '../../src/api/generated';
import { getReportRank, isReportActive } from '../../src/domain/hazardReports';
import type { EventSocketListeners } from '../../src/services/EventSocket';
import { TIMEZONES } from '../builders';
import { listServedBeaches } from './beachRoutes';
import { buildErrorResponse, type FakeServer } from './FakeServer';

const FOLLOW_PATH = /^\/follows\/([^/]+)$/;
const MAX_ID_COUNT = 200;
const CHANGE_RETENTION_MS = 60_000;

/** The server's end of one `/events` socket. */
export class FakeSocket {
  isOpen = true;
  pushId: string | null = null;
  beachIds: string[] = [];

  constructor(
    readonly listeners: EventSocketListeners,
    private readonly isRecentlyChanged: (beachId: string) => boolean,
  ) {}

  /** Receives `text` from the app. */
  send(text: string): void {
    const message: ClientMessage = JSON.parse(text);
    message.beachIds
      .filter((id) => !this.beachIds.includes(id) && this.isRecentlyChanged(id))
      .forEach((beachId) => this.emit({ type: 'beachChanged', beachId }));
    this.beachIds = message.beachIds;
    if (message.type === 'hello') {
      this.pushId = message.pushId;
      this.emit({ type: 'catchUp' });
    }
  }

  close(): void {
    if (this.isOpen) {
      this.isOpen = false;
      setTimeout(() => this.listeners.onClose(), 0);
    }
  }

  emit(message: ServerMessage): void {
    setTimeout(() => this.listeners.onMessage(JSON.stringify(message)), 0);
  }
}

/** Follows, alerts, merged ids and `/events`, for one device. */
export class FakeAlertServer {
  readonly followedIds = new Set<string>();
  /** Every socket that the app has opened, the oldest first. */
  readonly sockets: FakeSocket[] = [];
  readonly mergedIds: Record<string, string> = {};
  followLimit = 200;
  /** Follow requests take effect, but the app gets no reply. */
  dropsFollowResponses = false;
  refusesSockets = false;
  /** Reports are stored, but no socket hears of them, as when Redis is down. */
  dropsEvents = false;
  private readonly changeTimesMs = new Map<string, number>();

  constructor(private readonly server: FakeServer) {
    server.addRoute('PUT', FOLLOW_PATH, ({ pathParameters }) =>
      this.follow(this.resolveId(pathParameters[0])),
    );
    server.addRoute('DELETE', FOLLOW_PATH, ({ pathParameters }) => {
      this.followedIds.delete(this.resolveId(pathParameters[0]));
      return this.acknowledge();
    });
    server.addRoute('GET', /^\/alerts$/, () => ({ alerts: this.listAlerts() }));
    server.addRoute('GET', /^\/beaches$/, ({ url }) =>
      this.listBeaches(url.searchParams.getAll('ids')),
    );
    server.openSocket = (_url, listeners) => this.acceptSocket(listeners);
  }

  get openSockets(): FakeSocket[] {
    return this.sockets.filter(({ isOpen }) => isOpen);
  }

  /** Stores `report` and announces it, even if it is unchanged or expired. */
  publish(report: HazardReport): void {
    const beach = this.getBeach(report.beachId);
    beach.activeReports = beach.activeReports
      .filter(({ id }) => id !== report.id)
      .concat(report);
    const alert = this.buildAlert(report);
    this.announce(report.beachId, alert && { type: 'alert', alert });
  }

  lift(report: HazardReport): void {
    const { id: reportId, beachId } = report;
    const beach = this.getBeach(beachId);
    beach.activeReports = beach.activeReports.filter(
      ({ id }) => id !== reportId,
    );
    const key = `${reportId}:${getReportRank(report)}`;
    this.announce(beachId, { type: 'alertWithdrawn', key, reportId, beachId });
  }

  merge(oldId: string, currentId: string): void {
    this.mergedIds[oldId] = currentId;
    this.server.beaches = this.server.beaches.filter(({ id }) => id !== oldId);
    if (this.followedIds.delete(oldId)) {
      this.followedIds.add(currentId);
    }
  }

  private announce(beachId: string, followerMessage: ServerMessage | null) {
    if (this.dropsEvents) {
      return;
    }
    this.changeTimesMs.set(beachId, Date.now());
    for (const socket of this.openSockets) {
      if (followerMessage && socket.pushId && this.followedIds.has(beachId)) {
        socket.emit(followerMessage);
      }
      if (socket.beachIds.includes(beachId)) {
        socket.emit({ type: 'beachChanged', beachId });
      }
    }
  }

  private acceptSocket(listeners: EventSocketListeners): FakeSocket {
    const socket = new FakeSocket(
      listeners,
      (beachId) =>
        Date.now() - (this.changeTimesMs.get(beachId) ?? 0) <
        CHANGE_RETENTION_MS,
    );
    this.sockets.push(socket);
    if (this.refusesSockets) {
      socket.close();
    } else {
      setTimeout(() => listeners.onOpen(), 0);
    }
    return socket;
  }

  private follow(beachId: string): Response {
    if (!this.server.beaches.some(({ id }) => id === beachId)) {
      return buildErrorResponse(404, 'beach_not_found');
    }
    if (
      !this.followedIds.has(beachId) &&
      this.followedIds.size >= this.followLimit
    ) {
      return buildErrorResponse(409, 'follow_limit_exceeded');
    }
    this.followedIds.add(beachId);
    return this.acknowledge();
  }

  private acknowledge(): Response {
    if (this.dropsFollowResponses) {
      throw new TypeError('Network request failed');
    }
    return new Response(null, { status: 204 });
  }

  private listBeaches(ids: string[]) {
    if (ids.length > MAX_ID_COUNT) {
      return buildErrorResponse(422, 'invalid_request');
    }
    const currentIds = ids.map((id) => this.resolveId(id));
    return {
      beaches: listServedBeaches(this.server).filter(({ id }) =>
        currentIds.includes(id),
      ),
      mergedIds: Object.fromEntries(
        Object.entries(this.mergedIds).filter(([id]) => ids.includes(id)),
      ),
      timezones: TIMEZONES,
    };
  }

  private listAlerts(): Alert[] {
    return this.server.beaches
      .filter(({ id }) => this.followedIds.has(id))
      .flatMap(({ activeReports }) => activeReports)
      .filter((report) => isReportActive(report, Date.now()))
      .flatMap((report) => this.buildAlert(report) ?? []);
  }

  private buildAlert(report: HazardReport): Alert | null {
    const { id: reportId, beachId, type, note, reportedAt, expiresAt } = report;
    const level = getReportRank(report);
    if (level === 'info') {
      return null;
    }
    const key = `${reportId}:${level}`;
    const beachName = this.getBeach(beachId).name;
    return {
      key,
      reportId,
      level,
      beachId,
      beachName,
      type,
      note,
      reportedAt,
      expiresAt,
    };
  }

  private resolveId(beachId: string): string {
    return this.mergedIds[beachId] ?? beachId;
  }

  private getBeach(beachId: string) {
    const beach = this.server.beaches.find(({ id }) => id === beachId);
    if (!beach) {
      throw new Error(`The fake server has no beach with id=${beachId}`);
    }
    return beach;
  }
}
