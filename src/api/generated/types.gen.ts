// Generated from server/openapi.json. Do not edit.
// @ts-nocheck

export type ClientOptions = {
    baseUrl: `${string}://${string}` | (string & {});
};

/**
 * Alert
 *
 * An active closure or major report, with what its notification shows.
 */
export type Alert = {
    /**
     * Key
     *
     * Changes when the report alerts again. Show each key once.
     */
    key: string;
    /**
     * Reportid
     */
    reportId: string;
    level: AlertLevel;
    /**
     * Beachid
     */
    beachId: string;
    /**
     * Beachname
     */
    beachName: string;
    /**
     * Type
     *
     * The report's type. More may be added.
     */
    type: string;
    /**
     * Note
     */
    note: string;
    /**
     * Reportedat
     */
    reportedAt: string;
    /**
     * Expiresat
     */
    expiresAt: string | null;
};

/**
 * AlertLevel
 */
export type AlertLevel = 'major' | 'closure';

/**
 * AlertMessage
 *
 * A followed beach has a new alert.
 */
export type AlertMessage = {
    /**
     * Type
     */
    type: 'alert';
    alert: Alert;
};

/**
 * AlertWithdrawnMessage
 *
 * The report was lifted or changed level: remove the notification for `key`.
 */
export type AlertWithdrawnMessage = {
    /**
     * Type
     */
    type: 'alertWithdrawn';
    /**
     * Key
     */
    key: string;
    /**
     * Reportid
     */
    reportId: string;
    /**
     * Beachid
     */
    beachId: string;
};

/**
 * BeachChangedMessage
 *
 * A watched beach's profile, patrols or reports changed: request it again.
 */
export type BeachChangedMessage = {
    /**
     * Type
     */
    type: 'beachChanged';
    /**
     * Beachid
     *
     * The id as the client sent it, even if it is an alias.
     */
    beachId: string;
};

/**
 * CatchUpMessage
 *
 * Messages may have been missed: read `/alerts`. It also acknowledges each `hello`.
 */
export type CatchUpMessage = {
    /**
     * Type
     */
    type: 'catchUp';
};

/**
 * ClientMessage
 *
 * A JSON text frame that the client sends on `/events`.
 */
export type ClientMessage = ({
    type: 'hello';
} & HelloMessage) | ({
    type: 'watch';
} & WatchMessage);

/**
 * HeartbeatMessage
 *
 * Sent every 30 seconds. The client reads `/alerts`.
 */
export type HeartbeatMessage = {
    /**
     * Type
     */
    type: 'heartbeat';
};

/**
 * HelloMessage
 *
 * The client's first message. A later one replaces both fields.
 */
export type HelloMessage = {
    /**
     * Type
     */
    type: 'hello';
    /**
     * Pushid
     */
    pushId: string | null;
    /**
     * Beachids
     *
     * The beaches on screen.
     */
    beachIds: Array<string>;
};

/**
 * ServerMessage
 *
 * A JSON text frame that the server sends on `/events`.
 */
export type ServerMessage = ({
    type: 'alert';
} & AlertMessage) | ({
    type: 'alertWithdrawn';
} & AlertWithdrawnMessage) | ({
    type: 'beachChanged';
} & BeachChangedMessage) | ({
    type: 'catchUp';
} & CatchUpMessage) | ({
    type: 'heartbeat';
} & HeartbeatMessage);

/**
 * WatchMessage
 *
 * Replaces the set of beaches for which the client receives `beachChanged`.
 */
export type WatchMessage = {
    /**
     * Type
     */
    type: 'watch';
    /**
     * Beachids
     *
     * The beaches on screen.
     */
    beachIds: Array<string>;
};

/**
 * AlertList
 */
export type AlertList = {
    /**
     * Alerts
     */
    alerts: Array<Alert>;
};

/**
 * BeachConditions
 *
 * Four independent blocks, each for seven local days from the start of the beach's today.
 */
export type BeachConditions = {
    /**
     * Forecast
     */
    forecast: ({
        status: 'ok';
    } & ForecastBlock) | ({
        status: 'unavailable';
    } & UnavailableBlock) | ({
        status: 'error';
    } & ErrorBlock);
    /**
     * Swell
     */
    swell: ({
        status: 'ok';
    } & SwellBlock) | ({
        status: 'unavailable';
    } & UnavailableBlock) | ({
        status: 'error';
    } & ErrorBlock);
    /**
     * Tide
     */
    tide: ({
        status: 'ok';
    } & TideBlock) | ({
        status: 'unavailable';
    } & UnavailableBlock) | ({
        status: 'error';
    } & ErrorBlock);
    /**
     * Sun
     */
    sun: ({
        status: 'ok';
    } & SunBlock) | ({
        status: 'unavailable';
    } & UnavailableBlock) | ({
        status: 'error';
    } & ErrorBlock);
};

/**
 * BeachDetail
 */
export type BeachDetail = {
    /**
     * Id
     */
    id: string;
    /**
     * Name
     */
    name: string;
    /**
     * Area
     */
    area: string;
    /**
     * State
     */
    state: string;
    /**
     * Lat
     */
    lat: number;
    /**
     * Lng
     */
    lng: number;
    /**
     * Timezone
     */
    timezone: string;
    /**
     * Hazardrating
     */
    hazardRating: number | null;
    /**
     * Rosterenddate
     *
     * Patrol times after it are not published.
     */
    rosterEndDate: string | null;
    /**
     * Patrolsource
     */
    patrolSource: string | null;
    /**
     * Patrolsessions
     *
     * The sessions of 8 local dates from today, and of the requested date.
     */
    patrolSessions: Array<PatrolSession>;
    /**
     * The first to start after now.
     */
    nextPatrolSession: PatrolSession | null;
    /**
     * Activereports
     */
    activeReports: Array<HazardReport>;
    /**
     * Hazardratingsource
     */
    hazardRatingSource: string | null;
    /**
     * Summary
     */
    summary: string | null;
    /**
     * Summaryswimming
     */
    summarySwimming: string | null;
    /**
     * Summarysurfing
     */
    summarySurfing: string | null;
    /**
     * Summaryfishing
     */
    summaryFishing: string | null;
    /**
     * Summarysource
     */
    summarySource: string | null;
    /**
     * Summaryreviewedon
     */
    summaryReviewedOn: string | null;
    /**
     * Standinghazards
     */
    standingHazards: Array<string>;
    /**
     * Facilities
     *
     * Null means unknown.
     */
    facilities: Array<string> | null;
    /**
     * Imageurl
     */
    imageUrl: string | null;
    /**
     * Facingdeg
     */
    facingDeg: number | null;
    /**
     * Issheltered
     */
    isSheltered: boolean | null;
    /**
     * Reopenedat
     *
     * The latest end of a closure in the last 24 hours. Null while closed.
     */
    reopenedAt: string | null;
    /**
     * Updatedat
     */
    updatedAt: string;
    readonly hazardLabel: HazardLabel | null;
};

/**
 * BeachDetailResponse
 */
export type BeachDetailResponse = {
    beach: BeachDetail;
    nearestPatrolledBeach: BeachListItem | null;
    /**
     * Timezones
     */
    timezones: {
        [key: string]: Array<OffsetPeriod>;
    };
};

/**
 * BeachListItem
 */
export type BeachListItem = {
    /**
     * Id
     */
    id: string;
    /**
     * Name
     */
    name: string;
    /**
     * Area
     */
    area: string;
    /**
     * State
     */
    state: string;
    /**
     * Lat
     */
    lat: number;
    /**
     * Lng
     */
    lng: number;
    /**
     * Timezone
     */
    timezone: string;
    /**
     * Hazardrating
     */
    hazardRating: number | null;
    /**
     * Rosterenddate
     *
     * Patrol times after it are not published.
     */
    rosterEndDate: string | null;
    /**
     * Patrolsource
     */
    patrolSource: string | null;
    /**
     * Patrolsessions
     *
     * The sessions that have not ended and start within 48 hours.
     */
    patrolSessions: Array<PatrolSession>;
    /**
     * The first to start after now.
     */
    nextPatrolSession: PatrolSession | null;
    /**
     * Activereports
     */
    activeReports: Array<HazardReport>;
    readonly hazardLabel: HazardLabel | null;
};

/**
 * BeachPin
 *
 * The fields of a `BeachListItem` that a pin and its card need.
 */
export type BeachPin = {
    /**
     * Id
     */
    id: string;
    /**
     * Name
     */
    name: string;
    /**
     * Area
     */
    area: string;
    /**
     * State
     */
    state: string;
    /**
     * Lat
     */
    lat: number;
    /**
     * Lng
     */
    lng: number;
    /**
     * Timezone
     */
    timezone: string;
    /**
     * Hazardrating
     */
    hazardRating: number | null;
    /**
     * Rosterenddate
     *
     * Patrol times after it are not published.
     */
    rosterEndDate: string | null;
    /**
     * Patrolsource
     */
    patrolSource: string | null;
    /**
     * Patrolsessions
     *
     * The sessions that have not ended and start within 24 hours.
     */
    patrolSessions: Array<PinSession>;
    /**
     * Activereports
     */
    activeReports: Array<PinReport>;
    readonly hazardLabel: HazardLabel | null;
};

/**
 * BeachPins
 */
export type BeachPins = {
    /**
     * Beaches
     */
    beaches: Array<BeachPin>;
    /**
     * Totalcount
     *
     * The number of beaches in the bounds.
     */
    totalCount: number;
    /**
     * Timezones
     */
    timezones: {
        [key: string]: Array<OffsetPeriod>;
    };
};

/**
 * BeachProfileFields
 *
 * An omitted field keeps its stored value, and null clears it.
 *
 * A new beach needs name, lat and lng. Its area, state and timezone are derived from the
 * position when they are omitted or null.
 */
export type BeachProfileFields = {
    /**
     * Name
     */
    name?: string | null;
    /**
     * Area
     */
    area?: string | null;
    state?: State | null;
    /**
     * Lat
     */
    lat?: number | null;
    /**
     * Lng
     */
    lng?: number | null;
    /**
     * Timezone
     */
    timezone?: string | null;
    /**
     * Facingdeg
     */
    facingDeg?: number | null;
    /**
     * Issheltered
     */
    isSheltered?: boolean | null;
    /**
     * Hazardrating
     */
    hazardRating?: number | null;
    /**
     * Hazardratingsource
     */
    hazardRatingSource?: string | null;
    /**
     * Standinghazards
     */
    standingHazards?: Array<StandingHazard> | null;
    /**
     * Facilities
     */
    facilities?: Array<FacilityType> | null;
    /**
     * Summary
     */
    summary?: string | null;
    /**
     * Summaryswimming
     */
    summarySwimming?: string | null;
    /**
     * Summarysurfing
     */
    summarySurfing?: string | null;
    /**
     * Summaryfishing
     */
    summaryFishing?: string | null;
    /**
     * Summarysource
     */
    summarySource?: string | null;
    /**
     * Summaryreviewedon
     */
    summaryReviewedOn?: string | null;
    /**
     * Imageurl
     */
    imageUrl?: string | null;
    /**
     * Tidestationoverride
     */
    tideStationOverride?: string | null;
};

/**
 * BeachesById
 */
export type BeachesById = {
    /**
     * Beaches
     */
    beaches: Array<BeachListItem>;
    /**
     * Mergedids
     *
     * The current id for each requested old id.
     */
    mergedIds: {
        [key: string]: string;
    };
    /**
     * Timezones
     */
    timezones: {
        [key: string]: Array<OffsetPeriod>;
    };
};

/**
 * Body_attach_report_photo
 */
export type BodyAttachReportPhoto = {
    /**
     * Photo
     */
    photo: Blob | File;
};

/**
 * Credit
 *
 * An attribution that must be shown with the data.
 */
export type Credit = {
    /**
     * Text
     */
    text: string;
    /**
     * Url
     */
    url: string | null;
};

/**
 * ErrorBlock
 *
 * The provider failed and no earlier data covers the period. A retry may succeed.
 */
export type ErrorBlock = {
    /**
     * Status
     */
    status: 'error';
};

/**
 * ErrorDetail
 */
export type ErrorDetail = {
    /**
     * Code
     */
    code: string;
    /**
     * Message
     */
    message: string;
    /**
     * Fields
     */
    fields?: Array<FieldError>;
};

/**
 * ErrorResponse
 */
export type ErrorResponse = {
    error: ErrorDetail;
};

/**
 * FacilityType
 */
export type FacilityType = 'toilets' | 'showers' | 'parking' | 'picnic' | 'dogsAllowed' | 'kiosk' | 'accessibleRamp' | 'drinkingWater';

/**
 * FieldError
 */
export type FieldError = {
    /**
     * Name
     */
    name: string;
    /**
     * Message
     */
    message: string;
};

/**
 * ForecastBlock
 */
export type ForecastBlock = {
    /**
     * Status
     */
    status: 'ok';
    /**
     * Fetchedat
     *
     * When the data was fetched or computed.
     */
    fetchedAt: string;
    credit: Credit | null;
    /**
     * Items
     *
     * Hourly. An hour without data is left out.
     */
    items: Array<ForecastPoint>;
};

/**
 * ForecastPoint
 *
 * The weather at `time`. Symbol, rain, gusts and UV cover the hour that starts at `time`.
 */
export type ForecastPoint = {
    /**
     * Time
     */
    time: string;
    /**
     * Airtempc
     */
    airTempC: number | null;
    /**
     * Feelslikec
     */
    feelsLikeC: number | null;
    /**
     * Windspeedms
     */
    windSpeedMs: number | null;
    /**
     * Windgustms
     */
    windGustMs: number | null;
    /**
     * Windfromdeg
     *
     * The bearing that the wind comes from, 0 to 359.
     */
    windFromDeg: number | null;
    /**
     * Symbol
     *
     * One of clear, mostlyClear, partlyCloudy, overcast, fog, drizzle, rain, heavyRain, showers, heavyShowers, snow, thunderstorm and unknown. Later versions may add values.
     */
    symbol: string;
    /**
     * Precipmm
     */
    precipMm: number | null;
    /**
     * Precipchancepercent
     */
    precipChancePercent: number | null;
    /**
     * Uvindex
     *
     * The UV index under a clear sky.
     */
    uvIndex: number | null;
    /**
     * Isday
     */
    isDay: boolean | null;
};

/**
 * GuideArticle
 */
export type GuideArticle = {
    /**
     * Id
     */
    id: string;
    /**
     * Version
     */
    version: number;
    /**
     * Topic
     */
    topic: string;
    /**
     * Title
     */
    title: string;
    /**
     * Summary
     */
    summary: string;
    /**
     * Body
     *
     * CommonMark.
     */
    body: string;
    /**
     * Images
     *
     * The images that `body` shows.
     */
    images: Array<string>;
    /**
     * Order
     */
    order: number;
};

/**
 * GuideArticleVersion
 */
export type GuideArticleVersion = {
    /**
     * Id
     */
    id: string;
    /**
     * Version
     */
    version: number;
};

/**
 * GuideArticleVersions
 */
export type GuideArticleVersions = {
    /**
     * Articles
     */
    articles: Array<GuideArticleVersion>;
};

/**
 * HazardLabel
 */
export type HazardLabel = 'low' | 'moderate' | 'high' | 'extreme';

/**
 * HazardReport
 */
export type HazardReport = {
    /**
     * Id
     */
    id: string;
    /**
     * Beachid
     */
    beachId: string;
    /**
     * Type
     *
     * rip, stinger, shark, closure or other. More may be added.
     */
    type: string;
    severity: HazardSeverity;
    /**
     * Note
     */
    note: string;
    /**
     * Reportedat
     */
    reportedAt: string;
    /**
     * Expiresat
     */
    expiresAt: string | null;
    /**
     * Photourl
     *
     * A path on this API.
     */
    photoUrl: string | null;
};

/**
 * HazardSeverity
 */
export type HazardSeverity = 'info' | 'major';

/**
 * HazardType
 */
export type HazardType = 'rip' | 'stinger' | 'shark' | 'closure' | 'other';

/**
 * Health
 */
export type Health = {
    /**
     * Status
     */
    status: 'ok';
};

/**
 * NearbyBeaches
 */
export type NearbyBeaches = {
    /**
     * Beaches
     */
    beaches: Array<BeachListItem>;
    nearestPatrolledBeach: BeachListItem | null;
    /**
     * Timezones
     */
    timezones: {
        [key: string]: Array<OffsetPeriod>;
    };
};

/**
 * OffsetPeriod
 *
 * A UTC offset that applies from `starts_at` until the next period starts.
 */
export type OffsetPeriod = {
    /**
     * Startsat
     */
    startsAt: string;
    /**
     * Offsetminutes
     */
    offsetMinutes: number;
    /**
     * Abbreviation
     */
    abbreviation: string;
};

/**
 * PatrolProvider
 */
export type PatrolProvider = 'volunteerLifesavers' | 'paidLifeguards';

/**
 * PatrolRosterFields
 *
 * Replaces the provider's sessions that start in the range of beach-local dates.
 */
export type PatrolRosterFields = {
    provider: PatrolProvider;
    /**
     * Startdate
     */
    startDate: string;
    /**
     * Enddate
     *
     * Inclusive.
     */
    endDate: string;
    /**
     * Source
     *
     * Null keeps the stored source.
     */
    source?: string | null;
    /**
     * Sessions
     */
    sessions: Array<RosterSession>;
};

/**
 * PatrolSession
 *
 * A patrol that includes its start and excludes its end.
 */
export type PatrolSession = {
    /**
     * Beachid
     */
    beachId: string;
    provider: PatrolProvider;
    /**
     * Start
     */
    start: string;
    /**
     * End
     */
    end: string;
    /**
     * Timezone
     */
    timezone: string;
};

/**
 * PinReport
 */
export type PinReport = {
    /**
     * Type
     */
    type: string;
    severity: HazardSeverity;
    /**
     * Expiresat
     */
    expiresAt: string | null;
};

/**
 * PinSession
 */
export type PinSession = {
    provider: PatrolProvider;
    /**
     * Start
     */
    start: string;
    /**
     * End
     */
    end: string;
};

/**
 * Place
 */
export type Place = {
    /**
     * Id
     */
    id: string;
    /**
     * Name
     */
    name: string;
    kind: PlaceKind;
    /**
     * State
     */
    state: string;
    /**
     * Lat
     */
    lat: number;
    /**
     * Lng
     */
    lng: number;
};

/**
 * PlaceBeaches
 */
export type PlaceBeaches = {
    /**
     * Beaches
     *
     * With `date`, each item's `patrolSessions` also has that local date's sessions.
     */
    beaches: Array<BeachListItem>;
    /**
     * Totalcount
     *
     * The number of results before the limit.
     */
    totalCount: number;
    /**
     * Unpublishedcount
     *
     * The number of matching beaches whose roster does not cover `date`. It is 0 without `date`.
     */
    unpublishedCount: number;
    /**
     * Timezones
     */
    timezones: {
        [key: string]: Array<OffsetPeriod>;
    };
    place: Place;
};

/**
 * PlaceKind
 */
export type PlaceKind = 'town' | 'city' | 'region';

/**
 * PublishedBeach
 */
export type PublishedBeach = {
    /**
     * Beachid
     *
     * The current id, which differs if the path held an alias.
     */
    beachId: string;
    /**
     * Ischanged
     */
    isChanged: boolean;
};

/**
 * PublishedReport
 *
 * The stored report after a write, whether or not the write changed it.
 */
export type PublishedReport = {
    /**
     * Id
     */
    id: string;
    /**
     * Beachid
     */
    beachId: string;
    /**
     * Type
     *
     * rip, stinger, shark, closure or other. More may be added.
     */
    type: string;
    severity: HazardSeverity;
    /**
     * Note
     */
    note: string;
    /**
     * Reportedat
     */
    reportedAt: string;
    /**
     * Expiresat
     */
    expiresAt: string | null;
    /**
     * Photourl
     *
     * A path on this API.
     */
    photoUrl: string | null;
    /**
     * Revision
     */
    revision: number;
    /**
     * Liftedat
     */
    liftedAt: string | null;
};

/**
 * PublishedRoster
 */
export type PublishedRoster = {
    /**
     * Beachid
     *
     * The current id, which differs if the path held an alias.
     */
    beachId: string;
    /**
     * Ischanged
     */
    isChanged: boolean;
    /**
     * Addedcount
     */
    addedCount: number;
    /**
     * Removedcount
     */
    removedCount: number;
};

/**
 * ReportLift
 */
export type ReportLift = {
    /**
     * Revision
     *
     * Increases with each change to the report.
     */
    revision: number;
};

/**
 * ReportPublication
 */
export type ReportPublication = {
    /**
     * Revision
     *
     * Increases with each change to the report.
     */
    revision: number;
    /**
     * Beachid
     */
    beachId: string;
    type: HazardType;
    severity: HazardSeverity;
    /**
     * Note
     */
    note: string;
    /**
     * Reportedat
     */
    reportedAt: string;
    /**
     * Expiresat
     */
    expiresAt?: string | null;
};

/**
 * RosterSession
 *
 * A time without an offset is in the beach's timezone.
 */
export type RosterSession = {
    /**
     * Start
     */
    start: string;
    /**
     * End
     */
    end: string;
};

/**
 * SearchResults
 */
export type SearchResults = {
    /**
     * Beaches
     *
     * With `date`, each item's `patrolSessions` also has that local date's sessions.
     */
    beaches: Array<BeachListItem>;
    /**
     * Totalcount
     *
     * The number of results before the limit.
     */
    totalCount: number;
    /**
     * Unpublishedcount
     *
     * The number of matching beaches whose roster does not cover `date`. It is 0 without `date`.
     */
    unpublishedCount: number;
    /**
     * Timezones
     */
    timezones: {
        [key: string]: Array<OffsetPeriod>;
    };
    /**
     * Places
     *
     * Up to 3, best first. `date` does not filter them.
     */
    places: Array<Place>;
};

/**
 * StandingHazard
 */
export type StandingHazard = 'rips' | 'rocks' | 'shoreBreak' | 'largeWaves' | 'tidalCurrents' | 'deepWater' | 'stingers' | 'crocodiles' | 'sharks' | 'boats' | 'cliffs' | 'remote';

/**
 * State
 */
export type State = 'ACT' | 'NSW' | 'NT' | 'QLD' | 'SA' | 'TAS' | 'VIC' | 'WA' | 'CC' | 'CX' | 'JBT' | 'NF';

/**
 * SunBlock
 */
export type SunBlock = {
    /**
     * Status
     */
    status: 'ok';
    /**
     * Fetchedat
     *
     * When the data was fetched or computed.
     */
    fetchedAt: string;
    /**
     * Items
     */
    items: Array<SunTimes>;
};

/**
 * SunTimes
 */
export type SunTimes = {
    /**
     * Date
     */
    date: string;
    /**
     * Sunrise
     */
    sunrise: string;
    /**
     * Sunset
     */
    sunset: string;
};

/**
 * SwellBlock
 */
export type SwellBlock = {
    /**
     * Status
     */
    status: 'ok';
    /**
     * Fetchedat
     *
     * When the data was fetched or computed.
     */
    fetchedAt: string;
    credit: Credit | null;
    /**
     * Items
     *
     * Hourly. An hour without data is left out.
     */
    items: Array<SwellPoint>;
};

/**
 * SwellPoint
 *
 * The offshore sea state at `time`. Heights are significant heights, not breaker heights.
 */
export type SwellPoint = {
    /**
     * Time
     */
    time: string;
    /**
     * Heightm
     *
     * The primary swell, or the total sea if that is unknown.
     */
    heightM: number;
    /**
     * Periods
     */
    periodS: number | null;
    /**
     * Fromdeg
     *
     * The bearing that the swell comes from, 0 to 359.
     */
    fromDeg: number | null;
    /**
     * Waveheightm
     *
     * The total sea: wind waves and all swells.
     */
    waveHeightM: number | null;
    /**
     * Watertempc
     */
    waterTempC: number | null;
};

/**
 * TideBlock
 */
export type TideBlock = {
    /**
     * Status
     */
    status: 'ok';
    /**
     * Fetchedat
     *
     * When the data was fetched or computed.
     */
    fetchedAt: string;
    credit: Credit | null;
    source: TideSource;
    curve: TideCurve;
    /**
     * Items
     *
     * The events of the seven days, with the one before and the one after.
     */
    items: Array<TideEvent>;
};

/**
 * TideCurve
 *
 * Heights at regular intervals. A null is a gap.
 */
export type TideCurve = {
    /**
     * Startsat
     */
    startsAt: string;
    /**
     * Stepminutes
     */
    stepMinutes: number;
    /**
     * Heightsm
     */
    heightsM: Array<number | null>;
};

/**
 * TideEvent
 */
export type TideEvent = {
    /**
     * Time
     */
    time: string;
    /**
     * Kind
     */
    kind: 'high' | 'low';
    /**
     * Heightm
     */
    heightM: number;
};

/**
 * TideSource
 */
export type TideSource = {
    /**
     * Kind
     *
     * A gauge's harmonic prediction, or the forecast provider's modelled sea level.
     */
    kind: 'station' | 'estimate';
    /**
     * Stationname
     */
    stationName: string | null;
    /**
     * Distancekm
     */
    distanceKm: number | null;
    /**
     * Datum
     *
     * The level that heights are measured from.
     */
    datum: 'chartDatum' | 'approximateChartDatum' | 'meanSeaLevel';
};

/**
 * UnavailableBlock
 *
 * No source has this data for the beach.
 */
export type UnavailableBlock = {
    /**
     * Status
     */
    status: 'unavailable';
};

/**
 * BeachDetail
 */
export type BeachDetailWritable = {
    /**
     * Id
     */
    id: string;
    /**
     * Name
     */
    name: string;
    /**
     * Area
     */
    area: string;
    /**
     * State
     */
    state: string;
    /**
     * Lat
     */
    lat: number;
    /**
     * Lng
     */
    lng: number;
    /**
     * Timezone
     */
    timezone: string;
    /**
     * Hazardrating
     */
    hazardRating: number | null;
    /**
     * Rosterenddate
     *
     * Patrol times after it are not published.
     */
    rosterEndDate: string | null;
    /**
     * Patrolsource
     */
    patrolSource: string | null;
    /**
     * Patrolsessions
     *
     * The sessions of 8 local dates from today, and of the requested date.
     */
    patrolSessions: Array<PatrolSession>;
    /**
     * The first to start after now.
     */
    nextPatrolSession: PatrolSession | null;
    /**
     * Activereports
     */
    activeReports: Array<HazardReport>;
    /**
     * Hazardratingsource
     */
    hazardRatingSource: string | null;
    /**
     * Summary
     */
    summary: string | null;
    /**
     * Summaryswimming
     */
    summarySwimming: string | null;
    /**
     * Summarysurfing
     */
    summarySurfing: string | null;
    /**
     * Summaryfishing
     */
    summaryFishing: string | null;
    /**
     * Summarysource
     */
    summarySource: string | null;
    /**
     * Summaryreviewedon
     */
    summaryReviewedOn: string | null;
    /**
     * Standinghazards
     */
    standingHazards: Array<string>;
    /**
     * Facilities
     *
     * Null means unknown.
     */
    facilities: Array<string> | null;
    /**
     * Imageurl
     */
    imageUrl: string | null;
    /**
     * Facingdeg
     */
    facingDeg: number | null;
    /**
     * Issheltered
     */
    isSheltered: boolean | null;
    /**
     * Reopenedat
     *
     * The latest end of a closure in the last 24 hours. Null while closed.
     */
    reopenedAt: string | null;
    /**
     * Updatedat
     */
    updatedAt: string;
};

/**
 * BeachDetailResponse
 */
export type BeachDetailResponseWritable = {
    beach: BeachDetailWritable;
    nearestPatrolledBeach: BeachListItemWritable | null;
    /**
     * Timezones
     */
    timezones: {
        [key: string]: Array<OffsetPeriod>;
    };
};

/**
 * BeachListItem
 */
export type BeachListItemWritable = {
    /**
     * Id
     */
    id: string;
    /**
     * Name
     */
    name: string;
    /**
     * Area
     */
    area: string;
    /**
     * State
     */
    state: string;
    /**
     * Lat
     */
    lat: number;
    /**
     * Lng
     */
    lng: number;
    /**
     * Timezone
     */
    timezone: string;
    /**
     * Hazardrating
     */
    hazardRating: number | null;
    /**
     * Rosterenddate
     *
     * Patrol times after it are not published.
     */
    rosterEndDate: string | null;
    /**
     * Patrolsource
     */
    patrolSource: string | null;
    /**
     * Patrolsessions
     *
     * The sessions that have not ended and start within 48 hours.
     */
    patrolSessions: Array<PatrolSession>;
    /**
     * The first to start after now.
     */
    nextPatrolSession: PatrolSession | null;
    /**
     * Activereports
     */
    activeReports: Array<HazardReport>;
};

/**
 * BeachPin
 *
 * The fields of a `BeachListItem` that a pin and its card need.
 */
export type BeachPinWritable = {
    /**
     * Id
     */
    id: string;
    /**
     * Name
     */
    name: string;
    /**
     * Area
     */
    area: string;
    /**
     * State
     */
    state: string;
    /**
     * Lat
     */
    lat: number;
    /**
     * Lng
     */
    lng: number;
    /**
     * Timezone
     */
    timezone: string;
    /**
     * Hazardrating
     */
    hazardRating: number | null;
    /**
     * Rosterenddate
     *
     * Patrol times after it are not published.
     */
    rosterEndDate: string | null;
    /**
     * Patrolsource
     */
    patrolSource: string | null;
    /**
     * Patrolsessions
     *
     * The sessions that have not ended and start within 24 hours.
     */
    patrolSessions: Array<PinSession>;
    /**
     * Activereports
     */
    activeReports: Array<PinReport>;
};

/**
 * BeachPins
 */
export type BeachPinsWritable = {
    /**
     * Beaches
     */
    beaches: Array<BeachPinWritable>;
    /**
     * Totalcount
     *
     * The number of beaches in the bounds.
     */
    totalCount: number;
    /**
     * Timezones
     */
    timezones: {
        [key: string]: Array<OffsetPeriod>;
    };
};

/**
 * BeachesById
 */
export type BeachesByIdWritable = {
    /**
     * Beaches
     */
    beaches: Array<BeachListItemWritable>;
    /**
     * Mergedids
     *
     * The current id for each requested old id.
     */
    mergedIds: {
        [key: string]: string;
    };
    /**
     * Timezones
     */
    timezones: {
        [key: string]: Array<OffsetPeriod>;
    };
};

/**
 * NearbyBeaches
 */
export type NearbyBeachesWritable = {
    /**
     * Beaches
     */
    beaches: Array<BeachListItemWritable>;
    nearestPatrolledBeach: BeachListItemWritable | null;
    /**
     * Timezones
     */
    timezones: {
        [key: string]: Array<OffsetPeriod>;
    };
};

/**
 * PlaceBeaches
 */
export type PlaceBeachesWritable = {
    /**
     * Beaches
     *
     * With `date`, each item's `patrolSessions` also has that local date's sessions.
     */
    beaches: Array<BeachListItemWritable>;
    /**
     * Totalcount
     *
     * The number of results before the limit.
     */
    totalCount: number;
    /**
     * Unpublishedcount
     *
     * The number of matching beaches whose roster does not cover `date`. It is 0 without `date`.
     */
    unpublishedCount: number;
    /**
     * Timezones
     */
    timezones: {
        [key: string]: Array<OffsetPeriod>;
    };
    place: Place;
};

/**
 * SearchResults
 */
export type SearchResultsWritable = {
    /**
     * Beaches
     *
     * With `date`, each item's `patrolSessions` also has that local date's sessions.
     */
    beaches: Array<BeachListItemWritable>;
    /**
     * Totalcount
     *
     * The number of results before the limit.
     */
    totalCount: number;
    /**
     * Unpublishedcount
     *
     * The number of matching beaches whose roster does not cover `date`. It is 0 without `date`.
     */
    unpublishedCount: number;
    /**
     * Timezones
     */
    timezones: {
        [key: string]: Array<OffsetPeriod>;
    };
    /**
     * Places
     *
     * Up to 3, best first. `date` does not filter them.
     */
    places: Array<Place>;
};

export type ListBeachPinsData = {
    body?: never;
    path?: never;
    query: {
        /**
         * South
         */
        south: number;
        /**
         * West
         */
        west: number;
        /**
         * North
         */
        north: number;
        /**
         * East
         */
        east: number;
    };
    url: '/beaches/in-bounds';
};

export type ListBeachPinsErrors = {
    /**
     * The request was refused.
     */
    '4XX': ErrorResponse;
    /**
     * The server failed or is unavailable.
     */
    '5XX': ErrorResponse;
};

export type ListBeachPinsError = ListBeachPinsErrors[keyof ListBeachPinsErrors];

export type ListBeachPinsResponses = {
    /**
     * Successful Response
     */
    200: BeachPins;
};

export type ListBeachPinsResponse = ListBeachPinsResponses[keyof ListBeachPinsResponses];

export type ListNearbyBeachesData = {
    body?: never;
    path?: never;
    query: {
        /**
         * Lat
         */
        lat: number;
        /**
         * Lng
         */
        lng: number;
        /**
         * Patrolledonly
         */
        patrolledOnly?: boolean;
    };
    url: '/beaches/nearby';
};

export type ListNearbyBeachesErrors = {
    /**
     * The request was refused.
     */
    '4XX': ErrorResponse;
    /**
     * The server failed or is unavailable.
     */
    '5XX': ErrorResponse;
};

export type ListNearbyBeachesError = ListNearbyBeachesErrors[keyof ListNearbyBeachesErrors];

export type ListNearbyBeachesResponses = {
    /**
     * Successful Response
     */
    200: NearbyBeaches;
};

export type ListNearbyBeachesResponse = ListNearbyBeachesResponses[keyof ListNearbyBeachesResponses];

export type ListBeachesByIdData = {
    body?: never;
    path?: never;
    query: {
        /**
         * Ids
         */
        ids: Array<string>;
    };
    url: '/beaches';
};

export type ListBeachesByIdErrors = {
    /**
     * The request was refused.
     */
    '4XX': ErrorResponse;
    /**
     * The server failed or is unavailable.
     */
    '5XX': ErrorResponse;
};

export type ListBeachesByIdError = ListBeachesByIdErrors[keyof ListBeachesByIdErrors];

export type ListBeachesByIdResponses = {
    /**
     * Successful Response
     */
    200: BeachesById;
};

export type ListBeachesByIdResponse = ListBeachesByIdResponses[keyof ListBeachesByIdResponses];

export type GetBeachData = {
    body?: never;
    path: {
        /**
         * Beachid
         */
        beachId: string;
    };
    query?: {
        /**
         * Date
         */
        date?: string | null;
    };
    url: '/beaches/{beachId}';
};

export type GetBeachErrors = {
    /**
     * The request was refused.
     */
    '4XX': ErrorResponse;
    /**
     * The server failed or is unavailable.
     */
    '5XX': ErrorResponse;
};

export type GetBeachError = GetBeachErrors[keyof GetBeachErrors];

export type GetBeachResponses = {
    /**
     * Successful Response
     */
    200: BeachDetailResponse;
};

export type GetBeachResponse = GetBeachResponses[keyof GetBeachResponses];

export type GetBeachConditionsData = {
    body?: never;
    path: {
        /**
         * Beachid
         */
        beachId: string;
    };
    query?: never;
    url: '/beaches/{beachId}/conditions';
};

export type GetBeachConditionsErrors = {
    /**
     * The request was refused.
     */
    '4XX': ErrorResponse;
    /**
     * The server failed or is unavailable.
     */
    '5XX': ErrorResponse;
};

export type GetBeachConditionsError = GetBeachConditionsErrors[keyof GetBeachConditionsErrors];

export type GetBeachConditionsResponses = {
    /**
     * Successful Response
     */
    200: BeachConditions;
};

export type GetBeachConditionsResponse = GetBeachConditionsResponses[keyof GetBeachConditionsResponses];

export type SearchBeachesAndPlacesData = {
    body?: never;
    path?: never;
    query: {
        /**
         * Query
         */
        query: string;
        /**
         * Date
         *
         * Keeps the beaches patrolled on this local date, up to 180 days ahead.
         */
        date?: string | null;
        /**
         * Time
         *
         * HH:MM, local to each beach. Requires `date`.
         */
        time?: string | null;
    };
    url: '/search';
};

export type SearchBeachesAndPlacesErrors = {
    /**
     * The request was refused.
     */
    '4XX': ErrorResponse;
    /**
     * The server failed or is unavailable.
     */
    '5XX': ErrorResponse;
};

export type SearchBeachesAndPlacesError = SearchBeachesAndPlacesErrors[keyof SearchBeachesAndPlacesErrors];

export type SearchBeachesAndPlacesResponses = {
    /**
     * Successful Response
     */
    200: SearchResults;
};

export type SearchBeachesAndPlacesResponse = SearchBeachesAndPlacesResponses[keyof SearchBeachesAndPlacesResponses];

export type ListPlaceBeachesData = {
    body?: never;
    path: {
        /**
         * Placeid
         */
        placeId: string;
    };
    query?: {
        /**
         * Date
         *
         * Keeps the beaches patrolled on this local date, up to 180 days ahead.
         */
        date?: string | null;
        /**
         * Time
         *
         * HH:MM, local to each beach. Requires `date`.
         */
        time?: string | null;
    };
    url: '/places/{placeId}/beaches';
};

export type ListPlaceBeachesErrors = {
    /**
     * The request was refused.
     */
    '4XX': ErrorResponse;
    /**
     * The server failed or is unavailable.
     */
    '5XX': ErrorResponse;
};

export type ListPlaceBeachesError = ListPlaceBeachesErrors[keyof ListPlaceBeachesErrors];

export type ListPlaceBeachesResponses = {
    /**
     * Successful Response
     */
    200: PlaceBeaches;
};

export type ListPlaceBeachesResponse = ListPlaceBeachesResponses[keyof ListPlaceBeachesResponses];

export type UnfollowBeachData = {
    body?: never;
    headers: {
        /**
         * X-Push-Id
         *
         * The device's secret, with at least 128 random bits.
         */
        'X-Push-Id': string;
    };
    path: {
        /**
         * Beachid
         */
        beachId: string;
    };
    query?: never;
    url: '/follows/{beachId}';
};

export type UnfollowBeachErrors = {
    /**
     * The request was refused.
     */
    '4XX': ErrorResponse;
    /**
     * The server failed or is unavailable.
     */
    '5XX': ErrorResponse;
};

export type UnfollowBeachError = UnfollowBeachErrors[keyof UnfollowBeachErrors];

export type UnfollowBeachResponses = {
    /**
     * Successful Response
     */
    204: void;
};

export type UnfollowBeachResponse = UnfollowBeachResponses[keyof UnfollowBeachResponses];

export type FollowBeachData = {
    body?: never;
    headers: {
        /**
         * X-Push-Id
         *
         * The device's secret, with at least 128 random bits.
         */
        'X-Push-Id': string;
    };
    path: {
        /**
         * Beachid
         */
        beachId: string;
    };
    query?: never;
    url: '/follows/{beachId}';
};

export type FollowBeachErrors = {
    /**
     * The request was refused.
     */
    '4XX': ErrorResponse;
    /**
     * The server failed or is unavailable.
     */
    '5XX': ErrorResponse;
};

export type FollowBeachError = FollowBeachErrors[keyof FollowBeachErrors];

export type FollowBeachResponses = {
    /**
     * Successful Response
     */
    204: void;
};

export type FollowBeachResponse = FollowBeachResponses[keyof FollowBeachResponses];

export type ListAlertsData = {
    body?: never;
    headers: {
        /**
         * X-Push-Id
         *
         * The device's secret, with at least 128 random bits.
         */
        'X-Push-Id': string;
    };
    path?: never;
    query?: never;
    url: '/alerts';
};

export type ListAlertsErrors = {
    /**
     * The request was refused.
     */
    '4XX': ErrorResponse;
    /**
     * The server failed or is unavailable.
     */
    '5XX': ErrorResponse;
};

export type ListAlertsError = ListAlertsErrors[keyof ListAlertsErrors];

export type ListAlertsResponses = {
    /**
     * Successful Response
     */
    200: AlertList;
};

export type ListAlertsResponse = ListAlertsResponses[keyof ListAlertsResponses];

export type ListGuideArticlesData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/guide/articles';
};

export type ListGuideArticlesErrors = {
    /**
     * The request was refused.
     */
    '4XX': ErrorResponse;
    /**
     * The server failed or is unavailable.
     */
    '5XX': ErrorResponse;
};

export type ListGuideArticlesError = ListGuideArticlesErrors[keyof ListGuideArticlesErrors];

export type ListGuideArticlesResponses = {
    /**
     * Successful Response
     */
    200: GuideArticleVersions;
};

export type ListGuideArticlesResponse = ListGuideArticlesResponses[keyof ListGuideArticlesResponses];

export type GetGuideArticleData = {
    body?: never;
    path: {
        /**
         * Articleid
         */
        articleId: string;
    };
    query?: never;
    url: '/guide/articles/{articleId}';
};

export type GetGuideArticleErrors = {
    /**
     * The request was refused.
     */
    '4XX': ErrorResponse;
    /**
     * The server failed or is unavailable.
     */
    '5XX': ErrorResponse;
};

export type GetGuideArticleError = GetGuideArticleErrors[keyof GetGuideArticleErrors];

export type GetGuideArticleResponses = {
    /**
     * Successful Response
     */
    200: GuideArticle;
};

export type GetGuideArticleResponse = GetGuideArticleResponses[keyof GetGuideArticleResponses];

export type GetGuideImageData = {
    body?: never;
    path: {
        /**
         * Name
         */
        name: string;
    };
    query?: never;
    url: '/guide/images/{name}';
};

export type GetGuideImageErrors = {
    /**
     * The request was refused.
     */
    '4XX': ErrorResponse;
    /**
     * The server failed or is unavailable.
     */
    '5XX': ErrorResponse;
};

export type GetGuideImageError = GetGuideImageErrors[keyof GetGuideImageErrors];

export type GetGuideImageResponses = {
    /**
     * The illustration.
     */
    200: Blob | File;
};

export type GetGuideImageResponse = GetGuideImageResponses[keyof GetGuideImageResponses];

export type GetReportPhotoData = {
    body?: never;
    path: {
        /**
         * Filename
         */
        fileName: string;
    };
    query?: never;
    url: '/hazard-photos/{fileName}';
};

export type GetReportPhotoErrors = {
    /**
     * The request was refused.
     */
    '4XX': ErrorResponse;
    /**
     * The server failed or is unavailable.
     */
    '5XX': ErrorResponse;
};

export type GetReportPhotoError = GetReportPhotoErrors[keyof GetReportPhotoErrors];

export type GetReportPhotoResponses = {
    /**
     * The photo.
     */
    200: unknown;
};

export type PublishBeachProfileData = {
    body: BeachProfileFields;
    path: {
        /**
         * Beachid
         */
        beachId: string;
    };
    query?: never;
    url: '/publishing/beaches/{beachId}';
};

export type PublishBeachProfileErrors = {
    /**
     * The request was refused.
     */
    '4XX': ErrorResponse;
    /**
     * The server failed or is unavailable.
     */
    '5XX': ErrorResponse;
};

export type PublishBeachProfileError = PublishBeachProfileErrors[keyof PublishBeachProfileErrors];

export type PublishBeachProfileResponses = {
    /**
     * Successful Response
     */
    200: PublishedBeach;
};

export type PublishBeachProfileResponse = PublishBeachProfileResponses[keyof PublishBeachProfileResponses];

export type PublishPatrolSessionsData = {
    body: PatrolRosterFields;
    path: {
        /**
         * Beachid
         */
        beachId: string;
    };
    query?: never;
    url: '/publishing/beaches/{beachId}/patrol-sessions';
};

export type PublishPatrolSessionsErrors = {
    /**
     * The request was refused.
     */
    '4XX': ErrorResponse;
    /**
     * The server failed or is unavailable.
     */
    '5XX': ErrorResponse;
};

export type PublishPatrolSessionsError = PublishPatrolSessionsErrors[keyof PublishPatrolSessionsErrors];

export type PublishPatrolSessionsResponses = {
    /**
     * Successful Response
     */
    200: PublishedRoster;
};

export type PublishPatrolSessionsResponse = PublishPatrolSessionsResponses[keyof PublishPatrolSessionsResponses];

export type PublishReportData = {
    body: ReportPublication;
    path: {
        /**
         * Reportid
         */
        reportId: string;
    };
    query?: never;
    url: '/publishing/reports/{reportId}';
};

export type PublishReportErrors = {
    /**
     * The request was refused.
     */
    '4XX': ErrorResponse;
    /**
     * The server failed or is unavailable.
     */
    '5XX': ErrorResponse;
};

export type PublishReportError = PublishReportErrors[keyof PublishReportErrors];

export type PublishReportResponses = {
    /**
     * Successful Response
     */
    200: PublishedReport;
};

export type PublishReportResponse = PublishReportResponses[keyof PublishReportResponses];

export type LiftReportData = {
    body: ReportLift;
    path: {
        /**
         * Reportid
         */
        reportId: string;
    };
    query?: never;
    url: '/publishing/reports/{reportId}/lift';
};

export type LiftReportErrors = {
    /**
     * The request was refused.
     */
    '4XX': ErrorResponse;
    /**
     * The server failed or is unavailable.
     */
    '5XX': ErrorResponse;
};

export type LiftReportError = LiftReportErrors[keyof LiftReportErrors];

export type LiftReportResponses = {
    /**
     * Successful Response
     */
    200: PublishedReport;
};

export type LiftReportResponse = LiftReportResponses[keyof LiftReportResponses];

export type RemoveReportPhotoData = {
    body?: never;
    path: {
        /**
         * Reportid
         */
        reportId: string;
    };
    query?: never;
    url: '/publishing/reports/{reportId}/photo';
};

export type RemoveReportPhotoErrors = {
    /**
     * The request was refused.
     */
    '4XX': ErrorResponse;
    /**
     * The server failed or is unavailable.
     */
    '5XX': ErrorResponse;
};

export type RemoveReportPhotoError = RemoveReportPhotoErrors[keyof RemoveReportPhotoErrors];

export type RemoveReportPhotoResponses = {
    /**
     * Successful Response
     */
    200: PublishedReport;
};

export type RemoveReportPhotoResponse = RemoveReportPhotoResponses[keyof RemoveReportPhotoResponses];

export type AttachReportPhotoData = {
    body: BodyAttachReportPhoto;
    path: {
        /**
         * Reportid
         */
        reportId: string;
    };
    query?: never;
    url: '/publishing/reports/{reportId}/photo';
};

export type AttachReportPhotoErrors = {
    /**
     * The request was refused.
     */
    '4XX': ErrorResponse;
    /**
     * The server failed or is unavailable.
     */
    '5XX': ErrorResponse;
};

export type AttachReportPhotoError = AttachReportPhotoErrors[keyof AttachReportPhotoErrors];

export type AttachReportPhotoResponses = {
    /**
     * Successful Response
     */
    200: PublishedReport;
};

export type AttachReportPhotoResponse = AttachReportPhotoResponses[keyof AttachReportPhotoResponses];

export type CheckHealthData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/health';
};

export type CheckHealthErrors = {
    /**
     * The request was refused.
     */
    '4XX': ErrorResponse;
    /**
     * The server failed or is unavailable.
     */
    '5XX': ErrorResponse;
};

export type CheckHealthError = CheckHealthErrors[keyof CheckHealthErrors];

export type CheckHealthResponses = {
    /**
     * Successful Response
     */
    200: Health;
};

export type CheckHealthResponse = CheckHealthResponses[keyof CheckHealthResponses];
