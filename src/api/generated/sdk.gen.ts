// @ts-nocheck

import type { Client, ClientMeta, Options as Options2, RequestResult, TDataShape } from './client';
import type { CheckHealthData, CheckHealthErrors, CheckHealthResponses, CheckReachabilityData, CheckReachabilityResponses, ConfirmPasswordResetData, ConfirmPasswordResetErrors, ConfirmPasswordResetResponses, DeleteAccountData, DeleteAccountErrors, DeleteAccountResponses, DownloadMediaData, DownloadMediaErrors, DownloadMediaResponses, ExportDataData, ExportDataErrors, ExportDataResponses, GetRecapData, GetRecapErrors, GetRecapResponses, GetSummaryData, GetSummaryErrors, GetSummaryResponses, OpenNotificationsData, OpenNotificationsErrors, OpenNotificationsResponses, ProcessCardData, ProcessCardErrors, ProcessCardResponses, ProcessRecapData, ProcessRecapErrors, ProcessRecapResponses, PullChangesData, PullChangesErrors, PullChangesResponses, PushChangesData, PushChangesErrors, PushChangesResponses, RefreshSessionData, RefreshSessionErrors, RefreshSessionResponses, RequestPasswordResetData, RequestPasswordResetErrors, RequestPasswordResetResponses, SendSummaryData, SendSummaryErrors, SendSummaryResponses, SignInData, SignInErrors, SignInResponses, SignOutData, SignOutErrors, SignOutResponses, SignUpData, SignUpErrors, SignUpResponses, UploadMediaData, UploadMediaErrors, UploadMediaResponses } from './types.gen';
import { zCheckHealthResponse, zCheckReachabilityResponse, zConfirmPasswordResetResponse, zDeleteAccountResponse, zDownloadMediaResponse, zExportDataResponse, zGetRecapResponse, zGetSummaryResponse, zOpenNotificationsResponse, zProcessCardResponse, zProcessRecapResponse, zPullChangesResponse, zPushChangesResponse, zRefreshSessionResponse, zRequestPasswordResetResponse, zSendSummaryResponse, zSignInResponse, zSignOutResponse, zSignUpResponse, zUploadMediaResponse } from './zod.gen';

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
    meta?: keyof ClientMeta extends never ? Record<string, unknown> : ClientMeta;
};

/**
 * Create an account and open a session
 */
export const signUp = <ThrowOnError extends boolean = true>(options: Options<SignUpData, ThrowOnError>): RequestResult<SignUpResponses, SignUpErrors, ThrowOnError> => options.client.post<SignUpResponses, SignUpErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zSignUpResponse.parseAsync(data),
    url: '/auth/sign-up',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Open a session
 */
export const signIn = <ThrowOnError extends boolean = true>(options: Options<SignInData, ThrowOnError>): RequestResult<SignInResponses, SignInErrors, ThrowOnError> => options.client.post<SignInResponses, SignInErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zSignInResponse.parseAsync(data),
    url: '/auth/sign-in',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Exchange a refresh token for new tokens
 *
 * The presented token stays valid until its successor is used.
 */
export const refreshSession = <ThrowOnError extends boolean = true>(options: Options<RefreshSessionData, ThrowOnError>): RequestResult<RefreshSessionResponses, RefreshSessionErrors, ThrowOnError> => options.client.post<RefreshSessionResponses, RefreshSessionErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zRefreshSessionResponse.parseAsync(data),
    url: '/auth/refresh',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Revoke the session of a refresh token
 */
export const signOut = <ThrowOnError extends boolean = true>(options: Options<SignOutData, ThrowOnError>): RequestResult<SignOutResponses, SignOutErrors, ThrowOnError> => options.client.post<SignOutResponses, SignOutErrors, ThrowOnError>({
    responseValidator: async (data) => await zSignOutResponse.parseAsync(data),
    url: '/auth/sign-out',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Email a six-digit reset code
 */
export const requestPasswordReset = <ThrowOnError extends boolean = true>(options: Options<RequestPasswordResetData, ThrowOnError>): RequestResult<RequestPasswordResetResponses, RequestPasswordResetErrors, ThrowOnError> => options.client.post<RequestPasswordResetResponses, RequestPasswordResetErrors, ThrowOnError>({
    responseValidator: async (data) => await zRequestPasswordResetResponse.parseAsync(data),
    url: '/auth/password-reset',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Set a new password, revoke every session and open a new one
 */
export const confirmPasswordReset = <ThrowOnError extends boolean = true>(options: Options<ConfirmPasswordResetData, ThrowOnError>): RequestResult<ConfirmPasswordResetResponses, ConfirmPasswordResetErrors, ThrowOnError> => options.client.post<ConfirmPasswordResetResponses, ConfirmPasswordResetErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zConfirmPasswordResetResponse.parseAsync(data),
    url: '/auth/password-reset/confirm',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Remove the account with all its rows and files
 */
export const deleteAccount = <ThrowOnError extends boolean = true>(options: Options<DeleteAccountData, ThrowOnError>): RequestResult<DeleteAccountResponses, DeleteAccountErrors, ThrowOnError> => options.client.delete<DeleteAccountResponses, DeleteAccountErrors, ThrowOnError>({
    responseValidator: async (data) => await zDeleteAccountResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/account',
    ...options
});

/**
 * Read one page of the records changed after a cursor
 */
export const pullChanges = <ThrowOnError extends boolean = true>(options: Options<PullChangesData, ThrowOnError>): RequestResult<PullChangesResponses, PullChangesErrors, ThrowOnError> => options.client.get<PullChangesResponses, PullChangesErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zPullChangesResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/sync',
    ...options
});

/**
 * Apply up to 100 changes, each judged on its own
 */
export const pushChanges = <ThrowOnError extends boolean = true>(options: Options<PushChangesData, ThrowOnError>): RequestResult<PushChangesResponses, PushChangesErrors, ThrowOnError> => options.client.post<PushChangesResponses, PushChangesErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zPushChangesResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/sync',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Read a stored file
 */
export const downloadMedia = <ThrowOnError extends boolean = true>(options: Options<DownloadMediaData, ThrowOnError>): RequestResult<DownloadMediaResponses, DownloadMediaErrors, ThrowOnError> => options.client.get<DownloadMediaResponses, DownloadMediaErrors, ThrowOnError>({
    responseValidator: async (data) => await zDownloadMediaResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/media/{key}',
    ...options
});

/**
 * Store the audio of a pushed recap or the image of a pushed card
 */
export const uploadMedia = <ThrowOnError extends boolean = true>(options: Options<UploadMediaData, ThrowOnError>): RequestResult<UploadMediaResponses, UploadMediaErrors, ThrowOnError> => options.client.put<UploadMediaResponses, UploadMediaErrors, ThrowOnError>({
    bodySerializer: null,
    responseType: 'json',
    responseValidator: async (data) => await zUploadMediaResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/media/{key}',
    ...options,
    headers: {
        'Content-Type': 'application/octet-stream',
        ...options.headers
    }
});

/**
 * Read a recap and its status
 */
export const getRecap = <ThrowOnError extends boolean = true>(options: Options<GetRecapData, ThrowOnError>): RequestResult<GetRecapResponses, GetRecapErrors, ThrowOnError> => options.client.get<GetRecapResponses, GetRecapErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zGetRecapResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/recaps/{id}',
    ...options
});

/**
 * Start the chain, or resume a failed recap from its failed step
 *
 * Has no effect on a recap that is running or ready.
 */
export const processRecap = <ThrowOnError extends boolean = true>(options: Options<ProcessRecapData, ThrowOnError>): RequestResult<ProcessRecapResponses, ProcessRecapErrors, ThrowOnError> => options.client.post<ProcessRecapResponses, ProcessRecapErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zProcessRecapResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/recaps/{id}/process',
    ...options
});

/**
 * Read a card's image, or retry a failed read
 *
 * Has no effect on a card that is being read or is ready.
 */
export const processCard = <ThrowOnError extends boolean = true>(options: Options<ProcessCardData, ThrowOnError>): RequestResult<ProcessCardResponses, ProcessCardErrors, ThrowOnError> => options.client.post<ProcessCardResponses, ProcessCardErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zProcessCardResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/cards/{id}/process',
    ...options
});

/**
 * Email one day's recaps
 *
 * Repeating an id sends nothing more and returns the stored summary.
 */
export const sendSummary = <ThrowOnError extends boolean = true>(options: Options<SendSummaryData, ThrowOnError>): RequestResult<SendSummaryResponses, SendSummaryErrors, ThrowOnError> => options.client.post<SendSummaryResponses, SendSummaryErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zSendSummaryResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/summaries',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Read a summary's status
 */
export const getSummary = <ThrowOnError extends boolean = true>(options: Options<GetSummaryData, ThrowOnError>): RequestResult<GetSummaryResponses, GetSummaryErrors, ThrowOnError> => options.client.get<GetSummaryResponses, GetSummaryErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zGetSummaryResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/summaries/{id}',
    ...options
});

/**
 * Download the account's records as CSV, vCard and JSON
 */
export const exportData = <ThrowOnError extends boolean = true>(options: Options<ExportDataData, ThrowOnError>): RequestResult<ExportDataResponses, ExportDataErrors, ThrowOnError> => options.client.get<ExportDataResponses, ExportDataErrors, ThrowOnError>({
    responseType: 'blob',
    responseValidator: async (data) => await zExportDataResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/export',
    ...options
});

/**
 * Open a WebSocket that announces changes
 *
 * The client's first message is `{"token": "<access token>"}`. The server answers `{"type": "changed"}` once it accepts the token and after every change to the account, and sends `{"type": "heartbeat"}` every 25 seconds. It closes with code 4401 when it refuses the token or the session ends.
 */
export const openNotifications = <ThrowOnError extends boolean = true>(options: Options<OpenNotificationsData, ThrowOnError>): RequestResult<OpenNotificationsResponses, OpenNotificationsErrors, ThrowOnError> => options.client.get<OpenNotificationsResponses, OpenNotificationsErrors, ThrowOnError>({
    responseValidator: async (data) => await zOpenNotificationsResponse.parseAsync(data),
    url: '/notifications',
    ...options
});

/**
 * Check that the server reaches its database
 */
export const checkHealth = <ThrowOnError extends boolean = true>(options: Options<CheckHealthData, ThrowOnError>): RequestResult<CheckHealthResponses, CheckHealthErrors, ThrowOnError> => options.client.get<CheckHealthResponses, CheckHealthErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zCheckHealthResponse.parseAsync(data),
    url: '/healthz',
    ...options
});

/**
 * Answer the app's connectivity probe
 */
export const checkReachability = <ThrowOnError extends boolean = true>(options: Options<CheckReachabilityData, ThrowOnError>): RequestResult<CheckReachabilityResponses, unknown, ThrowOnError> => options.client.head<CheckReachabilityResponses, unknown, ThrowOnError>({
    responseValidator: async (data) => await zCheckReachabilityResponse.parseAsync(data),
    url: '/healthz',
    ...options
});
