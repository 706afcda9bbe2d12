// Generated from server/openapi.json. Do not edit.
// @ts-nocheck

import { type Client, formDataBodySerializer, type Options as Options2, type TDataShape } from './client';
import type { AttachReportPhotoData, AttachReportPhotoErrors, AttachReportPhotoResponses, CheckHealthData, CheckHealthErrors, CheckHealthResponses, FollowBeachData, FollowBeachErrors, FollowBeachResponses, GetBeachConditionsData, GetBeachConditionsErrors, GetBeachConditionsResponses, GetBeachData, GetBeachErrors, GetBeachResponses, GetGuideArticleData, GetGuideArticleErrors, GetGuideArticleResponses, GetGuideImageData, GetGuideImageErrors, GetGuideImageResponses, GetReportPhotoData, GetReportPhotoErrors, GetReportPhotoResponses, LiftReportData, LiftReportErrors, LiftReportResponses, ListAlertsData, ListAlertsErrors, ListAlertsResponses, ListBeachesByIdData, ListBeachesByIdErrors, ListBeachesByIdResponses, ListBeachPinsData, ListBeachPinsErrors, ListBeachPinsResponses, ListGuideArticlesData, ListGuideArticlesErrors, ListGuideArticlesResponses, ListNearbyBeachesData, ListNearbyBeachesErrors, ListNearbyBeachesResponses, ListPlaceBeachesData, ListPlaceBeachesErrors, ListPlaceBeachesResponses, PublishBeachProfileData, PublishBeachProfileErrors, PublishBeachProfileResponses, PublishPatrolSessionsData, PublishPatrolSessionsErrors, PublishPatrolSessionsResponses, PublishReportData, PublishReportErrors, PublishReportResponses, RemoveReportPhotoData, RemoveReportPhotoErrors, RemoveReportPhotoResponses, SearchBeachesAndPlacesData, SearchBeachesAndPlacesErrors, SearchBeachesAndPlacesResponses, UnfollowBeachData, UnfollowBeachErrors, UnfollowBeachResponses } from './types.gen';
import { zAttachReportPhotoResponse, zCheckHealthResponse, zFollowBeachResponse, zGetBeachConditionsResponse, zGetBeachResponse, zGetGuideArticleResponse, zGetGuideImageResponse, zLiftReportResponse, zListAlertsResponse, zListBeachesByIdResponse, zListBeachPinsResponse, zListGuideArticlesResponse, zListNearbyBeachesResponse, zListPlaceBeachesResponse, zPublishBeachProfileResponse, zPublishPatrolSessionsResponse, zPublishReportResponse, zRemoveReportPhotoResponse, zSearchBeachesAndPlacesResponse, zUnfollowBeachResponse } from './zod.gen';

export type Options<TData extends TDataShape = TDataShape, ThrowOnError extends boolean = boolean, TResponse = unknown> = Options2<TData, ThrowOnError, TResponse> & {
    /**
     * You can provide a client instance returned by `createClient()` instead of
     * individual options. This might be also useful if you want to implement a
     * custom client.
     */
    client: Client;
    /**
     * You can pass arbitrary values through the `meta` object. This can be
     * used to access values that aren't defined as part of the SDK function.
     */
    meta?: Record<string, unknown>;
};

/**
 * List Beach Pins
 *
 * List up to 200 map pins, by id. For a view across 180°, `east` can be -170 or 190.
 *
 * Above 200 beaches, the pins are a stable set spread over the view, closed and patrolled first.
 */
export const listBeachPins = <ThrowOnError extends boolean = false>(options: Options<ListBeachPinsData, ThrowOnError>) => options.client.get<ListBeachPinsResponses, ListBeachPinsErrors, ThrowOnError>({
    responseValidator: async (data) => await zListBeachPinsResponse.parseAsync(data),
    url: '/beaches/in-bounds',
    ...options
});

/**
 * List Nearby Beaches
 *
 * List up to 20 beaches within 100 km, nearest first.
 *
 * `patrolledOnly` keeps the open beaches that are patrolled now or later in their local day.
 */
export const listNearbyBeaches = <ThrowOnError extends boolean = false>(options: Options<ListNearbyBeachesData, ThrowOnError>) => options.client.get<ListNearbyBeachesResponses, ListNearbyBeachesErrors, ThrowOnError>({
    responseValidator: async (data) => await zListNearbyBeachesResponse.parseAsync(data),
    url: '/beaches/nearby',
    ...options
});

/**
 * List Beaches By Id
 *
 * List the beaches with these ids, by name. An unknown id is left out.
 */
export const listBeachesById = <ThrowOnError extends boolean = false>(options: Options<ListBeachesByIdData, ThrowOnError>) => options.client.get<ListBeachesByIdResponses, ListBeachesByIdErrors, ThrowOnError>({
    responseValidator: async (data) => await zListBeachesByIdResponse.parseAsync(data),
    url: '/beaches',
    ...options
});

/**
 * Get Beach
 *
 * Get a beach's profile, patrols and reports. `date` adds that local date's sessions.
 */
export const getBeach = <ThrowOnError extends boolean = false>(options: Options<GetBeachData, ThrowOnError>) => options.client.get<GetBeachResponses, GetBeachErrors, ThrowOnError>({
    responseValidator: async (data) => await zGetBeachResponse.parseAsync(data),
    url: '/beaches/{beachId}',
    ...options
});

/**
 * Get Beach Conditions
 *
 * Get seven days of weather, swell, tides and sun times. Each block has its own status.
 */
export const getBeachConditions = <ThrowOnError extends boolean = false>(options: Options<GetBeachConditionsData, ThrowOnError>) => options.client.get<GetBeachConditionsResponses, GetBeachConditionsErrors, ThrowOnError>({
    responseValidator: async (data) => await zGetBeachConditionsResponse.parseAsync(data),
    url: '/beaches/{beachId}/conditions',
    ...options
});

/**
 * Search Beaches And Places
 *
 * Find up to 20 beaches, by name or area, and up to 3 places, best match first.
 */
export const searchBeachesAndPlaces = <ThrowOnError extends boolean = false>(options: Options<SearchBeachesAndPlacesData, ThrowOnError>) => options.client.get<SearchBeachesAndPlacesResponses, SearchBeachesAndPlacesErrors, ThrowOnError>({
    responseValidator: async (data) => await zSearchBeachesAndPlacesResponse.parseAsync(data),
    url: '/search',
    ...options
});

/**
 * List Place Beaches
 *
 * List up to 200 beaches within 25 km of a place's centre, nearest first.
 */
export const listPlaceBeaches = <ThrowOnError extends boolean = false>(options: Options<ListPlaceBeachesData, ThrowOnError>) => options.client.get<ListPlaceBeachesResponses, ListPlaceBeachesErrors, ThrowOnError>({
    responseValidator: async (data) => await zListPlaceBeachesResponse.parseAsync(data),
    url: '/places/{placeId}/beaches',
    ...options
});

/**
 * Unfollow Beach
 *
 * Stop following a beach. This succeeds for a beach that is unknown or not followed.
 */
export const unfollowBeach = <ThrowOnError extends boolean = false>(options: Options<UnfollowBeachData, ThrowOnError>) => options.client.delete<UnfollowBeachResponses, UnfollowBeachErrors, ThrowOnError>({
    responseValidator: async (data) => await zUnfollowBeachResponse.parseAsync(data),
    url: '/follows/{beachId}',
    ...options
});

/**
 * Follow Beach
 *
 * Follow a beach. A repeat changes nothing. A device can follow 200 beaches.
 */
export const followBeach = <ThrowOnError extends boolean = false>(options: Options<FollowBeachData, ThrowOnError>) => options.client.put<FollowBeachResponses, FollowBeachErrors, ThrowOnError>({
    responseValidator: async (data) => await zFollowBeachResponse.parseAsync(data),
    url: '/follows/{beachId}',
    ...options
});

/**
 * List Alerts
 *
 * List every active alert for the followed beaches, oldest first.
 */
export const listAlerts = <ThrowOnError extends boolean = false>(options: Options<ListAlertsData, ThrowOnError>) => options.client.get<ListAlertsResponses, ListAlertsErrors, ThrowOnError>({
    responseValidator: async (data) => await zListAlertsResponse.parseAsync(data),
    url: '/alerts',
    ...options
});

/**
 * List Guide Articles
 *
 * List the version of each safety article.
 */
export const listGuideArticles = <ThrowOnError extends boolean = false>(options: Options<ListGuideArticlesData, ThrowOnError>) => options.client.get<ListGuideArticlesResponses, ListGuideArticlesErrors, ThrowOnError>({
    responseValidator: async (data) => await zListGuideArticlesResponse.parseAsync(data),
    url: '/guide/articles',
    ...options
});

/**
 * Get Guide Article
 *
 * Get the current version of a safety article.
 */
export const getGuideArticle = <ThrowOnError extends boolean = false>(options: Options<GetGuideArticleData, ThrowOnError>) => options.client.get<GetGuideArticleResponses, GetGuideArticleErrors, ThrowOnError>({
    responseValidator: async (data) => await zGetGuideArticleResponse.parseAsync(data),
    url: '/guide/articles/{articleId}',
    ...options
});

/**
 * Get Guide Image
 *
 * Get one of an article's `images`.
 */
export const getGuideImage = <ThrowOnError extends boolean = false>(options: Options<GetGuideImageData, ThrowOnError>) => options.client.get<GetGuideImageResponses, GetGuideImageErrors, ThrowOnError>({
    responseValidator: async (data) => await zGetGuideImageResponse.parseAsync(data),
    url: '/guide/images/{name}',
    ...options
});

/**
 * Get Report Photo
 *
 * Get the image at an active report's `photoUrl`.
 */
export const getReportPhoto = <ThrowOnError extends boolean = false>(options: Options<GetReportPhotoData, ThrowOnError>) => options.client.get<GetReportPhotoResponses, GetReportPhotoErrors, ThrowOnError>({ url: '/hazard-photos/{fileName}', ...options });

/**
 * Publish Beach Profile
 *
 * Create or update a beach. A new id for a beach that is already stored becomes its alias.
 */
export const publishBeachProfile = <ThrowOnError extends boolean = false>(options: Options<PublishBeachProfileData, ThrowOnError>) => options.client.put<PublishBeachProfileResponses, PublishBeachProfileErrors, ThrowOnError>({
    responseValidator: async (data) => await zPublishBeachProfileResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/publishing/beaches/{beachId}',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Publish Patrol Sessions
 *
 * Replace one provider's sessions at a beach over a range of local dates.
 */
export const publishPatrolSessions = <ThrowOnError extends boolean = false>(options: Options<PublishPatrolSessionsData, ThrowOnError>) => options.client.put<PublishPatrolSessionsResponses, PublishPatrolSessionsErrors, ThrowOnError>({
    responseValidator: async (data) => await zPublishPatrolSessionsResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/publishing/beaches/{beachId}/patrol-sessions',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Publish Report
 *
 * Publish or update a report. A lower `revision` than the stored one changes nothing.
 */
export const publishReport = <ThrowOnError extends boolean = false>(options: Options<PublishReportData, ThrowOnError>) => options.client.put<PublishReportResponses, PublishReportErrors, ThrowOnError>({
    responseValidator: async (data) => await zPublishReportResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/publishing/reports/{reportId}',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Lift Report
 *
 * End a report and withdraw its alert. A lifted report cannot be published again.
 */
export const liftReport = <ThrowOnError extends boolean = false>(options: Options<LiftReportData, ThrowOnError>) => options.client.post<LiftReportResponses, LiftReportErrors, ThrowOnError>({
    responseValidator: async (data) => await zLiftReportResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/publishing/reports/{reportId}/lift',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Remove Report Photo
 *
 * Remove the report's photo, if it has one.
 */
export const removeReportPhoto = <ThrowOnError extends boolean = false>(options: Options<RemoveReportPhotoData, ThrowOnError>) => options.client.delete<RemoveReportPhotoResponses, RemoveReportPhotoErrors, ThrowOnError>({
    responseValidator: async (data) => await zRemoveReportPhotoResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/publishing/reports/{reportId}/photo',
    ...options
});

/**
 * Attach Report Photo
 *
 * Set the report's photo from a JPEG, PNG or WebP of up to 10 MB. Metadata is removed.
 */
export const attachReportPhoto = <ThrowOnError extends boolean = false>(options: Options<AttachReportPhotoData, ThrowOnError>) => options.client.put<AttachReportPhotoResponses, AttachReportPhotoErrors, ThrowOnError>({
    ...formDataBodySerializer,
    responseValidator: async (data) => await zAttachReportPhotoResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/publishing/reports/{reportId}/photo',
    ...options,
    headers: {
        'Content-Type': null,
        ...options.headers
    }
});

/**
 * Check Health
 *
 * Answer 200 when beaches can be read. Reads do not need Redis, so it is not checked.
 */
export const checkHealth = <ThrowOnError extends boolean = false>(options: Options<CheckHealthData, ThrowOnError>) => options.client.get<CheckHealthResponses, CheckHealthErrors, ThrowOnError>({
    responseValidator: async (data) => await zCheckHealthResponse.parseAsync(data),
    url: '/health',
    ...options
});
