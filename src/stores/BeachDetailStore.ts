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
import type { LocalDate } from '../domain/localTime';
import type { CoreStores } from './CoreStores';
import { Resource } from './Resource';

function isFullReport(report: ReportLevel): report is HazardReport {
  return 'id' in report;
}

/** One beach's detail, cached on the device for 24 hours. */
export class BeachDetailStore {
  readonly resource: Resource<BeachDetailResponse>;
  /** The `date` of the latest successful load, whose sessions `beach` has. */
  loadedDate: LocalDate | undefined = undefined;
  /** The row or pin that was tapped, until a load succeeds. */
  private preview: BeachSummary | null = null;

  constructor(
    private readonly core: CoreStores,
    readonly beachId: string,
  ) {
    this.resource = new Resource(
      core,
      core.cache.getEntry(`beach/${beachId}`, zBeachDetailResponse),
    );
    makeAutoObservable<this, 'core' | 'preview'>(this, {
      core: false,
      preview: observableRef,
    });
  }

  get beach(): DetailedBeach | null {
    const { data } = this.resource;
    return data && this.core.clock.attachZone(data.beach, data.timezones);
  }

  /**
   * The best that is known so far. A cached detail can predate a closure that
   * the tapped row showed, so the reports of both count.
   */
  get summary(): BeachSummary | null {
    const { beach, preview } = this;
    if (beach === null || preview === null) {
      return beach ?? preview;
    }
    const activeReports = [...beach.activeReports, ...preview.activeReports];
    return { ...beach, activeReports };
  }

  /** The reports of `summary` that have their text, which a pin's do not. */
  get reports(): HazardReport[] {
    const reports = this.summary?.activeReports.filter(isFullReport) ?? [];
    return [...new Map(reports.map((report) => [report.id, report])).values()];
  }

  get nearestPatrolledBeach(): ListedBeach | null {
    const { data } = this.resource;
    return data?.nearestPatrolledBeach
      ? this.core.clock.attachZone(data.nearestPatrolledBeach, data.timezones)
      : null;
  }

  setPreview(preview: BeachSummary): void {
    this.preview = preview;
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
}
