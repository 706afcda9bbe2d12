import { makeAutoObservable } from 'mobx';
import { getBeachConditions, type BeachConditions } from '../api/generated';
import { zBeachConditions } from '../api/generated/zod.gen';
import {
  getConditionsBlocks,
  type ConditionsBlocks,
} from '../domain/conditions/blocks';
import type { CoreStores } from './CoreStores';
import { Resource } from './Resource';

/** One beach's forecast, swell, tide and sun, cached on the device for 24 hours. */
export class ConditionsStore {
  readonly resource: Resource<BeachConditions>;

  constructor(
    core: CoreStores,
    readonly beachId: string,
  ) {
    this.resource = new Resource(
      core,
      core.cache.getEntry(`conditions/${beachId}`, zBeachConditions),
    );
    makeAutoObservable(this);
  }

  /** Null until a response has been fetched or restored. */
  get blocks(): ConditionsBlocks | null {
    const { data, isLoading } = this.resource;
    return data && getConditionsBlocks(data, isLoading);
  }

  load(): Promise<void> {
    return this.resource.load((options) =>
      getBeachConditions({ ...options, path: { beachId: this.beachId } }),
    );
  }
}
