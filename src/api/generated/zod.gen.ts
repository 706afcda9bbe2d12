// Generated from server/openapi.json. Do not edit.
// @ts-nocheck

import * as z from 'zod';

/**
 * AlertLevel
 */
export const zAlertLevel = z.enum(['major', 'closure']);

/**
 * Alert
 *
 * An active closure or major report, with what its notification shows.
 */
export const zAlert = z.object({
    key: z.string(),
    reportId: z.string(),
    level: zAlertLevel,
    beachId: z.string(),
    beachName: z.string(),
    type: z.string(),
    note: z.string(),
    reportedAt: z.iso.datetime({ offset: true }),
    expiresAt: z.iso.datetime({ offset: true }).nullable()
});

/**
 * AlertMessage
 *
 * A followed beach has a new alert.
 */
export const zAlertMessage = z.object({
    type: z.literal('alert').default('alert'),
    alert: zAlert
});

/**
 * AlertWithdrawnMessage
 *
 * The report was lifted or changed level: remove the notification for `key`.
 */
export const zAlertWithdrawnMessage = z.object({
    type: z.literal('alertWithdrawn').default('alertWithdrawn'),
    key: z.string(),
    reportId: z.string(),
    beachId: z.string()
});

/**
 * BeachChangedMessage
 *
 * A watched beach's profile, patrols or reports changed: request it again.
 */
export const zBeachChangedMessage = z.object({
    type: z.literal('beachChanged').default('beachChanged'),
    beachId: z.string()
});

/**
 * CatchUpMessage
 *
 * Messages may have been missed: read `/alerts`. It also acknowledges each `hello`.
 */
export const zCatchUpMessage = z.object({
    type: z.literal('catchUp').default('catchUp')
});

/**
 * HeartbeatMessage
 *
 * Sent every 30 seconds. The client reads `/alerts`.
 */
export const zHeartbeatMessage = z.object({
    type: z.literal('heartbeat').default('heartbeat')
});

/**
 * HelloMessage
 *
 * The client's first message. A later one replaces both fields.
 */
export const zHelloMessage = z.object({
    type: z.literal('hello'),
    pushId: z.string().min(32).max(128).regex(/^[A-Za-z0-9_-]+$/).nullable(),
    beachIds: z.array(z.string().min(1).max(200).regex(/^[^\x00]*$/)).max(500)
});

/**
 * ServerMessage
 *
 * A JSON text frame that the server sends on `/events`.
 */
export const zServerMessage = z.union([
    z.object({
        type: z.literal('alert')
    }).and(zAlertMessage),
    z.object({
        type: z.literal('alertWithdrawn')
    }).and(zAlertWithdrawnMessage),
    z.object({
        type: z.literal('beachChanged')
    }).and(zBeachChangedMessage),
    z.object({
        type: z.literal('catchUp')
    }).and(zCatchUpMessage),
    z.object({
        type: z.literal('heartbeat')
    }).and(zHeartbeatMessage)
]);

/**
 * WatchMessage
 *
 * Replaces the set of beaches for which the client receives `beachChanged`.
 */
export const zWatchMessage = z.object({
    type: z.literal('watch'),
    beachIds: z.array(z.string().min(1).max(200).regex(/^[^\x00]*$/)).max(500)
});

/**
 * ClientMessage
 *
 * A JSON text frame that the client sends on `/events`.
 */
export const zClientMessage = z.union([
    z.object({
        type: z.literal('hello')
    }).and(zHelloMessage),
    z.object({
        type: z.literal('watch')
    }).and(zWatchMessage)
]);

/**
 * AlertList
 */
export const zAlertList = z.object({
    alerts: z.array(zAlert)
});

/**
 * Body_attach_report_photo
 */
export const zBodyAttachReportPhoto = z.object({
    photo: z.string()
});

/**
 * Credit
 *
 * An attribution that must be shown with the data.
 */
export const zCredit = z.object({
    text: z.string(),
    url: z.string().nullable()
});

/**
 * ErrorBlock
 *
 * The provider failed and no earlier data covers the period. A retry may succeed.
 */
export const zErrorBlock = z.object({
    status: z.literal('error').default('error')
});

/**
 * FacilityType
 */
export const zFacilityType = z.enum([
    'toilets',
    'showers',
    'parking',
    'picnic',
    'dogsAllowed',
    'kiosk',
    'accessibleRamp',
    'drinkingWater'
]);

/**
 * FieldError
 */
export const zFieldError = z.object({
    name: z.string(),
    message: z.string()
});

/**
 * ErrorDetail
 */
export const zErrorDetail = z.object({
    code: z.string(),
    message: z.string(),
    fields: z.array(zFieldError).optional()
});

/**
 * ErrorResponse
 */
export const zErrorResponse = z.object({
    error: zErrorDetail
});

/**
 * ForecastPoint
 *
 * The weather at `time`. Symbol, rain, gusts and UV cover the hour that starts at `time`.
 */
export const zForecastPoint = z.object({
    time: z.iso.datetime({ offset: true }),
    airTempC: z.number().nullable(),
    feelsLikeC: z.number().nullable(),
    windSpeedMs: z.number().nullable(),
    windGustMs: z.number().nullable(),
    windFromDeg: z.int().nullable(),
    symbol: z.string(),
    precipMm: z.number().nullable(),
    precipChancePercent: z.int().nullable(),
    uvIndex: z.number().nullable(),
    isDay: z.boolean().nullable()
});

/**
 * ForecastBlock
 */
export const zForecastBlock = z.object({
    status: z.literal('ok').default('ok'),
    fetchedAt: z.iso.datetime({ offset: true }),
    credit: zCredit.nullable(),
    items: z.array(zForecastPoint)
});

/**
 * GuideArticle
 */
export const zGuideArticle = z.object({
    id: z.string().regex(/^[a-z0-9-]{1,60}$/),
    version: z.int().gte(1).lte(1000000000),
    topic: z.string().regex(/^[a-z0-9-]{1,60}$/),
    title: z.string().min(1).max(60),
    summary: z.string().min(1).max(200),
    body: z.string().min(1),
    images: z.array(z.string().regex(/^[a-z0-9-]{1,60}\.svg$/)).max(20),
    order: z.int().gte(1).lte(1000000000)
});

/**
 * GuideArticleVersion
 */
export const zGuideArticleVersion = z.object({
    id: z.string().regex(/^[a-z0-9-]{1,60}$/),
    version: z.int().gte(1).lte(1000000000)
});

/**
 * GuideArticleVersions
 */
export const zGuideArticleVersions = z.object({
    articles: z.array(zGuideArticleVersion)
});

/**
 * HazardLabel
 */
export const zHazardLabel = z.enum([
    'low',
    'moderate',
    'high',
    'extreme'
]);

/**
 * HazardSeverity
 */
export const zHazardSeverity = z.enum(['info', 'major']);

/**
 * HazardReport
 */
export const zHazardReport = z.object({
    id: z.string(),
    beachId: z.string(),
    type: z.string(),
    severity: zHazardSeverity,
    note: z.string(),
    reportedAt: z.iso.datetime({ offset: true }),
    expiresAt: z.iso.datetime({ offset: true }).nullable(),
    photoUrl: z.string().nullable()
});

/**
 * HazardType
 */
export const zHazardType = z.enum([
    'rip',
    'stinger',
    'shark',
    'closure',
    'other'
]);

/**
 * Health
 */
export const zHealth = z.object({
    status: z.literal('ok').default('ok')
});

/**
 * OffsetPeriod
 *
 * A UTC offset that applies from `starts_at` until the next period starts.
 */
export const zOffsetPeriod = z.object({
    startsAt: z.iso.datetime({ offset: true }),
    offsetMinutes: z.int(),
    abbreviation: z.string()
});

/**
 * PatrolProvider
 */
export const zPatrolProvider = z.enum(['volunteerLifesavers', 'paidLifeguards']);

/**
 * PatrolSession
 *
 * A patrol that includes its start and excludes its end.
 */
export const zPatrolSession = z.object({
    beachId: z.string(),
    provider: zPatrolProvider,
    start: z.iso.datetime({ offset: true }),
    end: z.iso.datetime({ offset: true }),
    timezone: z.string()
});

/**
 * BeachDetail
 */
export const zBeachDetail = z.object({
    id: z.string(),
    name: z.string(),
    area: z.string(),
    state: z.string(),
    lat: z.number(),
    lng: z.number(),
    timezone: z.string(),
    hazardRating: z.int().gte(1).lte(10).nullable(),
    rosterEndDate: z.iso.date().nullable(),
    patrolSource: z.string().nullable(),
    patrolSessions: z.array(zPatrolSession),
    nextPatrolSession: zPatrolSession.nullable(),
    activeReports: z.array(zHazardReport),
    hazardRatingSource: z.string().nullable(),
    summary: z.string().nullable(),
    summarySwimming: z.string().nullable(),
    summarySurfing: z.string().nullable(),
    summaryFishing: z.string().nullable(),
    summarySource: z.string().nullable(),
    summaryReviewedOn: z.iso.date().nullable(),
    standingHazards: z.array(z.string()),
    facilities: z.array(z.string()).nullable(),
    imageUrl: z.string().nullable(),
    facingDeg: z.int().nullable(),
    isSheltered: z.boolean().nullable(),
    reopenedAt: z.iso.datetime({ offset: true }).nullable(),
    updatedAt: z.iso.datetime({ offset: true }),
    hazardLabel: zHazardLabel.nullable()
});

/**
 * BeachListItem
 */
export const zBeachListItem = z.object({
    id: z.string(),
    name: z.string(),
    area: z.string(),
    state: z.string(),
    lat: z.number(),
    lng: z.number(),
    timezone: z.string(),
    hazardRating: z.int().gte(1).lte(10).nullable(),
    rosterEndDate: z.iso.date().nullable(),
    patrolSource: z.string().nullable(),
    patrolSessions: z.array(zPatrolSession),
    nextPatrolSession: zPatrolSession.nullable(),
    activeReports: z.array(zHazardReport),
    hazardLabel: zHazardLabel.nullable()
});

/**
 * BeachDetailResponse
 */
export const zBeachDetailResponse = z.object({
    beach: zBeachDetail,
    nearestPatrolledBeach: zBeachListItem.nullable(),
    timezones: z.record(z.string(), z.array(zOffsetPeriod))
});

/**
 * BeachesById
 */
export const zBeachesById = z.object({
    beaches: z.array(zBeachListItem),
    mergedIds: z.record(z.string(), z.string()),
    timezones: z.record(z.string(), z.array(zOffsetPeriod))
});

/**
 * NearbyBeaches
 */
export const zNearbyBeaches = z.object({
    beaches: z.array(zBeachListItem),
    nearestPatrolledBeach: zBeachListItem.nullable(),
    timezones: z.record(z.string(), z.array(zOffsetPeriod))
});

/**
 * PinReport
 */
export const zPinReport = z.object({
    type: z.string(),
    severity: zHazardSeverity,
    expiresAt: z.iso.datetime({ offset: true }).nullable()
});

/**
 * PinSession
 */
export const zPinSession = z.object({
    provider: zPatrolProvider,
    start: z.iso.datetime({ offset: true }),
    end: z.iso.datetime({ offset: true })
});

/**
 * BeachPin
 *
 * The fields of a `BeachListItem` that a pin and its card need.
 */
export const zBeachPin = z.object({
    id: z.string(),
    name: z.string(),
    area: z.string(),
    state: z.string(),
    lat: z.number(),
    lng: z.number(),
    timezone: z.string(),
    hazardRating: z.int().gte(1).lte(10).nullable(),
    rosterEndDate: z.iso.date().nullable(),
    patrolSource: z.string().nullable(),
    patrolSessions: z.array(zPinSession),
    activeReports: z.array(zPinReport),
    hazardLabel: zHazardLabel.nullable()
});

/**
 * BeachPins
 */
export const zBeachPins = z.object({
    beaches: z.array(zBeachPin),
    totalCount: z.int(),
    timezones: z.record(z.string(), z.array(zOffsetPeriod))
});

/**
 * PlaceKind
 */
export const zPlaceKind = z.enum([
    'town',
    'city',
    'region'
]);

/**
 * Place
 */
export const zPlace = z.object({
    id: z.string(),
    name: z.string(),
    kind: zPlaceKind,
    state: z.string(),
    lat: z.number(),
    lng: z.number()
});

/**
 * PlaceBeaches
 */
export const zPlaceBeaches = z.object({
    beaches: z.array(zBeachListItem),
    totalCount: z.int(),
    unpublishedCount: z.int(),
    timezones: z.record(z.string(), z.array(zOffsetPeriod)),
    place: zPlace
});

/**
 * PublishedBeach
 */
export const zPublishedBeach = z.object({
    beachId: z.string(),
    isChanged: z.boolean()
});

/**
 * PublishedReport
 *
 * The stored report after a write, whether or not the write changed it.
 */
export const zPublishedReport = z.object({
    id: z.string(),
    beachId: z.string(),
    type: z.string(),
    severity: zHazardSeverity,
    note: z.string(),
    reportedAt: z.iso.datetime({ offset: true }),
    expiresAt: z.iso.datetime({ offset: true }).nullable(),
    photoUrl: z.string().nullable(),
    revision: z.int(),
    liftedAt: z.iso.datetime({ offset: true }).nullable()
});

/**
 * PublishedRoster
 */
export const zPublishedRoster = z.object({
    beachId: z.string(),
    isChanged: z.boolean(),
    addedCount: z.int(),
    removedCount: z.int()
});

/**
 * ReportLift
 */
export const zReportLift = z.object({
    revision: z.int().gte(1).lte(9007199254740991)
});

/**
 * ReportPublication
 */
export const zReportPublication = z.object({
    revision: z.int().gte(1).lte(9007199254740991),
    beachId: z.string().min(1).max(200).regex(/^[^\x00]*$/),
    type: zHazardType,
    severity: zHazardSeverity,
    note: z.string().max(1000).regex(/^[^\x00]*$/),
    reportedAt: z.iso.datetime({ offset: true }),
    expiresAt: z.iso.datetime({ offset: true }).nullish()
});

/**
 * RosterSession
 *
 * A time without an offset is in the beach's timezone.
 */
export const zRosterSession = z.object({
    start: z.iso.datetime({ offset: true }),
    end: z.iso.datetime({ offset: true })
});

/**
 * PatrolRosterFields
 *
 * Replaces the provider's sessions that start in the range of beach-local dates.
 */
export const zPatrolRosterFields = z.object({
    provider: zPatrolProvider,
    startDate: z.iso.date(),
    endDate: z.iso.date(),
    source: z.string().max(200).nullish(),
    sessions: z.array(zRosterSession).max(5000)
});

/**
 * SearchResults
 */
export const zSearchResults = z.object({
    beaches: z.array(zBeachListItem),
    totalCount: z.int(),
    unpublishedCount: z.int(),
    timezones: z.record(z.string(), z.array(zOffsetPeriod)),
    places: z.array(zPlace)
});

/**
 * StandingHazard
 */
export const zStandingHazard = z.enum([
    'rips',
    'rocks',
    'shoreBreak',
    'largeWaves',
    'tidalCurrents',
    'deepWater',
    'stingers',
    'crocodiles',
    'sharks',
    'boats',
    'cliffs',
    'remote'
]);

/**
 * State
 */
export const zState = z.enum([
    'ACT',
    'NSW',
    'NT',
    'QLD',
    'SA',
    'TAS',
    'VIC',
    'WA',
    'CC',
    'CX',
    'JBT',
    'NF'
]);

/**
 * BeachProfileFields
 *
 * An omitted field keeps its stored value, and null clears it.
 *
 * A new beach needs name, lat and lng. Its area, state and timezone are derived from the
 * position when they are omitted or null.
 */
export const zBeachProfileFields = z.object({
    name: z.string().max(200).nullish(),
    area: z.string().max(200).nullish(),
    state: zState.nullish(),
    lat: z.number().gte(-45).lte(-9).nullish(),
    lng: z.number().gte(96).lte(169).nullish(),
    timezone: z.string().nullish(),
    facingDeg: z.int().gte(0).lte(360).nullish(),
    isSheltered: z.boolean().nullish(),
    hazardRating: z.int().gte(1).lte(10).nullish(),
    hazardRatingSource: z.string().max(200).nullish(),
    standingHazards: z.array(zStandingHazard).max(50).nullish(),
    facilities: z.array(zFacilityType).max(50).nullish(),
    summary: z.string().max(5000).nullish(),
    summarySwimming: z.string().max(5000).nullish(),
    summarySurfing: z.string().max(5000).nullish(),
    summaryFishing: z.string().max(5000).nullish(),
    summarySource: z.string().max(200).nullish(),
    summaryReviewedOn: z.iso.date().nullish(),
    imageUrl: z.string().max(2000).nullish(),
    tideStationOverride: z.string().max(200).nullish()
});

/**
 * SunTimes
 */
export const zSunTimes = z.object({
    date: z.iso.date(),
    sunrise: z.iso.datetime({ offset: true }),
    sunset: z.iso.datetime({ offset: true })
});

/**
 * SunBlock
 */
export const zSunBlock = z.object({
    status: z.literal('ok').default('ok'),
    fetchedAt: z.iso.datetime({ offset: true }),
    items: z.array(zSunTimes)
});

/**
 * SwellPoint
 *
 * The offshore sea state at `time`. Heights are significant heights, not breaker heights.
 */
export const zSwellPoint = z.object({
    time: z.iso.datetime({ offset: true }),
    heightM: z.number(),
    periodS: z.number().nullable(),
    fromDeg: z.int().nullable(),
    waveHeightM: z.number().nullable(),
    waterTempC: z.number().nullable()
});

/**
 * SwellBlock
 */
export const zSwellBlock = z.object({
    status: z.literal('ok').default('ok'),
    fetchedAt: z.iso.datetime({ offset: true }),
    credit: zCredit.nullable(),
    items: z.array(zSwellPoint)
});

/**
 * TideCurve
 *
 * Heights at regular intervals. A null is a gap.
 */
export const zTideCurve = z.object({
    startsAt: z.iso.datetime({ offset: true }),
    stepMinutes: z.int(),
    heightsM: z.array(z.union([z.number(), z.null()]))
});

/**
 * TideEvent
 */
export const zTideEvent = z.object({
    time: z.iso.datetime({ offset: true }),
    kind: z.enum(['high', 'low']),
    heightM: z.number()
});

/**
 * TideSource
 */
export const zTideSource = z.object({
    kind: z.enum(['station', 'estimate']),
    stationName: z.string().nullable(),
    distanceKm: z.number().nullable(),
    datum: z.enum([
        'chartDatum',
        'approximateChartDatum',
        'meanSeaLevel'
    ])
});

/**
 * TideBlock
 */
export const zTideBlock = z.object({
    status: z.literal('ok').default('ok'),
    fetchedAt: z.iso.datetime({ offset: true }),
    credit: zCredit.nullable(),
    source: zTideSource,
    curve: zTideCurve,
    items: z.array(zTideEvent)
});

/**
 * UnavailableBlock
 *
 * No source has this data for the beach.
 */
export const zUnavailableBlock = z.object({
    status: z.literal('unavailable').default('unavailable')
});

/**
 * BeachConditions
 *
 * Four independent blocks, each for seven local days from the start of the beach's today.
 */
export const zBeachConditions = z.object({
    forecast: z.union([
        z.object({
            status: z.literal('ok')
        }).and(zForecastBlock),
        z.object({
            status: z.literal('unavailable')
        }).and(zUnavailableBlock),
        z.object({
            status: z.literal('error')
        }).and(zErrorBlock)
    ]),
    swell: z.union([
        z.object({
            status: z.literal('ok')
        }).and(zSwellBlock),
        z.object({
            status: z.literal('unavailable')
        }).and(zUnavailableBlock),
        z.object({
            status: z.literal('error')
        }).and(zErrorBlock)
    ]),
    tide: z.union([
        z.object({
            status: z.literal('ok')
        }).and(zTideBlock),
        z.object({
            status: z.literal('unavailable')
        }).and(zUnavailableBlock),
        z.object({
            status: z.literal('error')
        }).and(zErrorBlock)
    ]),
    sun: z.union([
        z.object({
            status: z.literal('ok')
        }).and(zSunBlock),
        z.object({
            status: z.literal('unavailable')
        }).and(zUnavailableBlock),
        z.object({
            status: z.literal('error')
        }).and(zErrorBlock)
    ])
});

/**
 * BeachDetail
 */
export const zBeachDetailWritable = z.object({
    id: z.string(),
    name: z.string(),
    area: z.string(),
    state: z.string(),
    lat: z.number(),
    lng: z.number(),
    timezone: z.string(),
    hazardRating: z.int().gte(1).lte(10).nullable(),
    rosterEndDate: z.iso.date().nullable(),
    patrolSource: z.string().nullable(),
    patrolSessions: z.array(zPatrolSession),
    nextPatrolSession: zPatrolSession.nullable(),
    activeReports: z.array(zHazardReport),
    hazardRatingSource: z.string().nullable(),
    summary: z.string().nullable(),
    summarySwimming: z.string().nullable(),
    summarySurfing: z.string().nullable(),
    summaryFishing: z.string().nullable(),
    summarySource: z.string().nullable(),
    summaryReviewedOn: z.iso.date().nullable(),
    standingHazards: z.array(z.string()),
    facilities: z.array(z.string()).nullable(),
    imageUrl: z.string().nullable(),
    facingDeg: z.int().nullable(),
    isSheltered: z.boolean().nullable(),
    reopenedAt: z.iso.datetime({ offset: true }).nullable(),
    updatedAt: z.iso.datetime({ offset: true })
});

/**
 * BeachListItem
 */
export const zBeachListItemWritable = z.object({
    id: z.string(),
    name: z.string(),
    area: z.string(),
    state: z.string(),
    lat: z.number(),
    lng: z.number(),
    timezone: z.string(),
    hazardRating: z.int().gte(1).lte(10).nullable(),
    rosterEndDate: z.iso.date().nullable(),
    patrolSource: z.string().nullable(),
    patrolSessions: z.array(zPatrolSession),
    nextPatrolSession: zPatrolSession.nullable(),
    activeReports: z.array(zHazardReport)
});

/**
 * BeachDetailResponse
 */
export const zBeachDetailResponseWritable = z.object({
    beach: zBeachDetailWritable,
    nearestPatrolledBeach: zBeachListItemWritable.nullable(),
    timezones: z.record(z.string(), z.array(zOffsetPeriod))
});

/**
 * BeachPin
 *
 * The fields of a `BeachListItem` that a pin and its card need.
 */
export const zBeachPinWritable = z.object({
    id: z.string(),
    name: z.string(),
    area: z.string(),
    state: z.string(),
    lat: z.number(),
    lng: z.number(),
    timezone: z.string(),
    hazardRating: z.int().gte(1).lte(10).nullable(),
    rosterEndDate: z.iso.date().nullable(),
    patrolSource: z.string().nullable(),
    patrolSessions: z.array(zPinSession),
    activeReports: z.array(zPinReport)
});

/**
 * BeachPins
 */
export const zBeachPinsWritable = z.object({
    beaches: z.array(zBeachPinWritable),
    totalCount: z.int(),
    timezones: z.record(z.string(), z.array(zOffsetPeriod))
});

/**
 * BeachesById
 */
export const zBeachesByIdWritable = z.object({
    beaches: z.array(zBeachListItemWritable),
    mergedIds: z.record(z.string(), z.string()),
    timezones: z.record(z.string(), z.array(zOffsetPeriod))
});

/**
 * NearbyBeaches
 */
export const zNearbyBeachesWritable = z.object({
    beaches: z.array(zBeachListItemWritable),
    nearestPatrolledBeach: zBeachListItemWritable.nullable(),
    timezones: z.record(z.string(), z.array(zOffsetPeriod))
});

/**
 * PlaceBeaches
 */
export const zPlaceBeachesWritable = z.object({
    beaches: z.array(zBeachListItemWritable),
    totalCount: z.int(),
    unpublishedCount: z.int(),
    timezones: z.record(z.string(), z.array(zOffsetPeriod)),
    place: zPlace
});

/**
 * SearchResults
 */
export const zSearchResultsWritable = z.object({
    beaches: z.array(zBeachListItemWritable),
    totalCount: z.int(),
    unpublishedCount: z.int(),
    timezones: z.record(z.string(), z.array(zOffsetPeriod)),
    places: z.array(zPlace)
});

export const zListBeachPinsQuery = z.object({
    south: z.number().gte(-90).lte(90),
    west: z.number().gte(-3600).lte(3600),
    north: z.number().gte(-90).lte(90),
    east: z.number().gte(-3600).lte(3600)
});

/**
 * Successful Response
 */
export const zListBeachPinsResponse = zBeachPins;

export const zListNearbyBeachesQuery = z.object({
    lat: z.number().gte(-90).lte(90),
    lng: z.number().gte(-180).lte(180),
    patrolledOnly: z.boolean().optional().default(false)
});

/**
 * Successful Response
 */
export const zListNearbyBeachesResponse = zNearbyBeaches;

export const zListBeachesByIdQuery = z.object({
    ids: z.array(z.string().min(1).max(200).regex(/^[^\x00]*$/)).min(1).max(200)
});

/**
 * Successful Response
 */
export const zListBeachesByIdResponse = zBeachesById;

export const zGetBeachPath = z.object({
    beachId: z.string().min(1).max(200).regex(/^[^\x00]*$/)
});

export const zGetBeachQuery = z.object({
    date: z.iso.date().nullish()
});

/**
 * Successful Response
 */
export const zGetBeachResponse = zBeachDetailResponse;

export const zGetBeachConditionsPath = z.object({
    beachId: z.string().min(1).max(200).regex(/^[^\x00]*$/)
});

/**
 * Successful Response
 */
export const zGetBeachConditionsResponse = zBeachConditions;

export const zSearchBeachesAndPlacesQuery = z.object({
    query: z.string().min(2).max(100),
    date: z.iso.date().nullish(),
    time: z.string().regex(/^([01][0-9]|2[0-3]):[0-5][0-9]$/).nullish()
});

/**
 * Successful Response
 */
export const zSearchBeachesAndPlacesResponse = zSearchResults;

export const zListPlaceBeachesPath = z.object({
    placeId: z.string().min(1).max(200).regex(/^[^\x00]*$/)
});

export const zListPlaceBeachesQuery = z.object({
    date: z.iso.date().nullish(),
    time: z.string().regex(/^([01][0-9]|2[0-3]):[0-5][0-9]$/).nullish()
});

/**
 * Successful Response
 */
export const zListPlaceBeachesResponse = zPlaceBeaches;

export const zUnfollowBeachHeaders = z.object({
    'X-Push-Id': z.string().min(32).max(128).regex(/^[A-Za-z0-9_-]+$/)
});

export const zUnfollowBeachPath = z.object({
    beachId: z.string().min(1).max(200).regex(/^[^\x00]*$/)
});

/**
 * Successful Response
 */
export const zUnfollowBeachResponse = z.void();

export const zFollowBeachHeaders = z.object({
    'X-Push-Id': z.string().min(32).max(128).regex(/^[A-Za-z0-9_-]+$/)
});

export const zFollowBeachPath = z.object({
    beachId: z.string().min(1).max(200).regex(/^[^\x00]*$/)
});

/**
 * Successful Response
 */
export const zFollowBeachResponse = z.void();

export const zListAlertsHeaders = z.object({
    'X-Push-Id': z.string().min(32).max(128).regex(/^[A-Za-z0-9_-]+$/)
});

/**
 * Successful Response
 */
export const zListAlertsResponse = zAlertList;

/**
 * Successful Response
 */
export const zListGuideArticlesResponse = zGuideArticleVersions;

export const zGetGuideArticlePath = z.object({
    articleId: z.string().regex(/^[a-z0-9-]{1,60}$/)
});

/**
 * Successful Response
 */
export const zGetGuideArticleResponse = zGuideArticle;

export const zGetGuideImagePath = z.object({
    name: z.string().regex(/^[a-z0-9-]{1,60}\.svg$/)
});

/**
 * The illustration.
 */
export const zGetGuideImageResponse = z.string();

export const zGetReportPhotoPath = z.object({
    fileName: z.string().regex(/^[0-9a-f]{64}\.jpg$/)
});

export const zPublishBeachProfileBody = zBeachProfileFields;

export const zPublishBeachProfilePath = z.object({
    beachId: z.string().max(150).regex(/^[A-Za-z0-9][A-Za-z0-9._:-]*$/)
});

/**
 * Successful Response
 */
export const zPublishBeachProfileResponse = zPublishedBeach;

export const zPublishPatrolSessionsBody = zPatrolRosterFields;

export const zPublishPatrolSessionsPath = z.object({
    beachId: z.string().min(1).max(200).regex(/^[^\x00]*$/)
});

/**
 * Successful Response
 */
export const zPublishPatrolSessionsResponse = zPublishedRoster;

export const zPublishReportBody = zReportPublication;

export const zPublishReportPath = z.object({
    reportId: z.string().max(150).regex(/^[A-Za-z0-9][A-Za-z0-9._:-]*$/)
});

/**
 * Successful Response
 */
export const zPublishReportResponse = zPublishedReport;

export const zLiftReportBody = zReportLift;

export const zLiftReportPath = z.object({
    reportId: z.string().max(150).regex(/^[A-Za-z0-9][A-Za-z0-9._:-]*$/)
});

/**
 * Successful Response
 */
export const zLiftReportResponse = zPublishedReport;

export const zRemoveReportPhotoPath = z.object({
    reportId: z.string().max(150).regex(/^[A-Za-z0-9][A-Za-z0-9._:-]*$/)
});

/**
 * Successful Response
 */
export const zRemoveReportPhotoResponse = zPublishedReport;

export const zAttachReportPhotoBody = zBodyAttachReportPhoto;

export const zAttachReportPhotoPath = z.object({
    reportId: z.string().max(150).regex(/^[A-Za-z0-9][A-Za-z0-9._:-]*$/)
});

/**
 * Successful Response
 */
export const zAttachReportPhotoResponse = zPublishedReport;

/**
 * Successful Response
 */
export const zCheckHealthResponse = zHealth;
