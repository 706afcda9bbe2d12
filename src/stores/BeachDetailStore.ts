import { makeAutoObservable, observableRef, runInAction } from 'mobx';
import {
  getBeach,
  type BeachDetailResponse,
  type HazardReport,
} from '../api/generated';
import { zBeachDetailResponse } from '../api/generated/zod.gen';
import type {
  BeachSummary,
  DetailedBeach,
  ListedBeach,
  ReportLevel,
} from '../domain/beach';
import { findPatrolledBeach } from '../domain/beachStatus';
import type { LocalDate } from '../domain/localTime';
import { isSnapshotExpired, type Snapshot } from '../services/ResponseCache';
import type { CoreStores } from './CoreStores';
import { Resource } from './Resource';
import type { StoreRegistry } from './StoreRegistry';

function isFullReport(report: ReportLevel): report is HazardReport {
  return 'id' in report;
}

/** One beach's detail, cached on the device for 24 hours. */
export class BeachDetailStore {
  readonly resource: Resource<BeachDetailResponse>;
  /** The `date` of the latest successful load, whose sessions `beach` has. */
  loadedDate: LocalDate | undefined = undefined;
  /** The row or pin that was tapped, until a load succeeds. */
  private preview: Snapshot<BeachSummary> | null = null;

  constructor(
    private readonly core: CoreStores,
    private readonly details: StoreRegistry<BeachDetailStore>,
    readonly beachId: string,
  ) {
    this.resource = new Resource(
      core,
      core.cache.getEntry(`beach/${beachId}`, zBeachDetailResponse),
    );
    makeAutoObservable<this, 'core' | 'details' | 'preview'>(this, {
      core: false,
      details: false,
      preview: observableRef,
    });
  }

  get beach(): DetailedBeach | null {
    const { data } = this.resource;
    return data && this.core.clock.attachZone(data.beach, data.timezones);
  }

  /**
   * The best that is known so far. A cached detail can predate a cancelled
   * patrol or a closure, so the tapped row's patrols count, and the reports of
   * both.
   */
  get summary(): BeachSummary | null {
    const { beach, unexpiredPreview: preview } = this;
    if (beach === null || preview === null) {
      return beach ?? preview;
    }
    const activeReports = [...beach.activeReports, ...preview.activeReports];
    return { ...preview, activeReports };
  }

  /** The reports of `summary` that have their text, which a pin's do not. */
  get reports(): HazardReport[] {
    const reports = this.summary?.activeReports.filter(isFullReport) ?? [];
    return [...new Map(reports.map((report) => [report.id, report])).values()];
  }

  /** The server's choice, which may since have closed or ended its patrol. */
  get suggestedBeach(): ListedBeach | null {
    const { snapshot } = this.resource;
    if (!snapshot?.data.nearestPatrolledBeach) {
      return null;
    }
    const { nearestPatrolledBeach: item, timezones } = snapshot.data;
    const beach = this.core.clock.attachZone(item, timezones);
    return this.details
      .getStore(beach.id)
      .selectNewer(beach, snapshot.fetchedAtMs);
  }

  /** `suggestedBeach`, for as long as it still qualifies. */
  get nearestPatrolledBeach(): ListedBeach | null {
    const beaches = this.suggestedBeach ? [this.suggestedBeach] : [];
    return findPatrolledBeach(beaches, this.core.clock.nowMs) ?? null;
  }

  /** Returns the detail if it is newer than `beach`, from another response. */
  selectNewer(beach: ListedBeach, fetchedAtMs: number): ListedBeach {
    const detailFetchedAtMs = this.resource.snapshot?.fetchedAtMs ?? 0;
    return this.beach && detailFetchedAtMs > fetchedAtMs ? this.beach : beach;
  }

  setPreview(preview: BeachSummary): void {
    this.preview = { data: preview, fetchedAtMs: this.core.clock.nowMs };
  }

  /** `date` adds that day's patrol sessions to the week's. */
  async load(date?: LocalDate): Promise<void> {
    await this.resource.load((options) =>
      getBeach({
        ...options,
        path: { beachId: this.beachId },
        query: { date },
      }),
    );
    if (this.resource.failure === null && !this.resource.isLoading) {
      runInAction(() => {
        this.preview = null;
        this.loadedDate = date;
      });
    }
  }

  private get unexpiredPreview(): BeachSummary | null {
    const { preview } = this;
    return preview && !isSnapshotExpired(preview, this.core.clock.nowMs)
      ? preview.data
      : null;
  }
}
