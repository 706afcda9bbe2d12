import {
  compareStructural,
  computedStruct,
  makeAutoObservable,
  observableRef,
} from 'mobx';
import {
  listPlaceBeaches,
  searchBeachesAndPlaces,
  type Place,
  type PlaceBeaches,
  type SearchResults,
} from '../api/generated';
import type { ListedBeach } from '../domain/beach';
import type { FuturePatrol } from '../domain/futurePatrol';
import type { CoreStores } from './CoreStores';
import { FuturePatrolStore } from './FuturePatrolStore';
import { Resource } from './Resource';

const MIN_QUERY_LENGTH = 2;
export const MAX_QUERY_LENGTH = 100;
export const TYPING_DELAY_MS = 300;
export const PLACE_RADIUS_KM = 25;

export type ChosenPlace = Pick<Place, 'id' | 'name'>;

export interface SearchCriteria {
  /** The typed text, or the place whose beaches are listed. */
  subject: string | ChosenPlace;
  futurePatrol: FuturePatrol | null;
}

export type SearchResponse = SearchResults | PlaceBeaches;

export class SearchStore {
  /** What was typed. The text box shows the name of `place` instead. */
  text = '';
  place: ChosenPlace | null = null;
  readonly futurePatrol: FuturePatrolStore;
  readonly resource: Resource<SearchResponse>;
  /** `text` as it stood when typing last paused. */
  private settledText = '';
  private requestedCriteria: SearchCriteria | null = null;
  private typingTimeoutId: ReturnType<typeof setTimeout> | null = null;

  constructor(private readonly core: CoreStores) {
    this.futurePatrol = new FuturePatrolStore(core.clock);
    this.resource = new Resource(core);
    makeAutoObservable<this, 'core' | 'requestedCriteria' | 'typingTimeoutId'>(
      this,
      {
        core: false,
        typingTimeoutId: false,
        place: observableRef,
        requestedCriteria: observableRef,
        criteria: computedStruct,
      },
    );
  }

  /** Null while there is nothing to search for. */
  get criteria(): SearchCriteria | null {
    const isTextLongEnough = [...this.settledText].length >= MIN_QUERY_LENGTH;
    const subject = this.place ?? (isTextLongEnough ? this.settledText : null);
    return subject === null
      ? null
      : { subject, futurePatrol: this.futurePatrol.filter };
  }

  /** Null until the current `criteria` are answered. */
  get response(): SearchResponse | null {
    return compareStructural(this.criteria, this.requestedCriteria)
      ? this.resource.data
      : null;
  }

  get beaches(): ListedBeach[] {
    const { response } = this;
    return (
      response?.beaches.map((beach) =>
        this.core.clock.attachZone(beach, response.timezones),
      ) ?? []
    );
  }

  setText(text: string): void {
    this.text = text;
    if (this.typingTimeoutId !== null) {
      clearTimeout(this.typingTimeoutId);
    }
    this.typingTimeoutId = setTimeout(() => this.submitText(), TYPING_DELAY_MS);
    if (this.place !== null) {
      this.place = null;
      this.settledText = '';
    }
  }

  submitText(): void {
    this.settledText = this.text.trim();
  }

  clear(): void {
    this.setText('');
    this.submitText();
  }

  /** Null returns to the results of the typed text. */
  choosePlace(place: ChosenPlace | null): void {
    this.place = place && { id: place.id, name: place.name };
  }

  /** Requests `criteria`. Only a repeat of the last request keeps its results. */
  async load(criteria: SearchCriteria | null): Promise<void> {
    if (!compareStructural(criteria, this.requestedCriteria)) {
      this.requestedCriteria = criteria;
      this.resource.reset();
    }
    if (criteria === null) {
      return;
    }
    const { subject, futurePatrol } = criteria;
    await this.resource.load((options) =>
      typeof subject === 'string'
        ? searchBeachesAndPlaces({
            ...options,
            query: { query: subject, ...futurePatrol },
          })
        : listPlaceBeaches({
            ...options,
            path: { placeId: subject.id },
            query: { ...futurePatrol },
          }),
    );
  }
}
