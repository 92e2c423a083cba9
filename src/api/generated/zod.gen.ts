// @ts-nocheck

import * as z from 'zod';

export const zError = z.object({
    code: z.string(),
    message: z.string(),
    retryAt: z.iso.datetime({ offset: true }).optional()
});

export const zHealth = z.object({
    status: z.string()
});

export const zCredentials = z.object({
    email: z.string(),
    password: z.string()
});

export const zSignUpRequest = z.object({
    email: z.string(),
    password: z.string(),
    preferredLanguage: z.string().optional()
});

export const zRefreshTokenRequest = z.object({
    refreshToken: z.string()
});

export const zPasswordResetRequest = z.object({
    email: z.string()
});

export const zPasswordResetConfirmation = z.object({
    email: z.string(),
    code: z.string(),
    password: z.string()
});

export const zUser = z.object({
    id: z.string(),
    email: z.string(),
    preferredLanguage: z.string(),
    defaultRecipient: z.string().nullable(),
    currentEvent: z.string().nullable(),
    createdAt: z.iso.datetime({ offset: true }),
    updatedAt: z.iso.datetime({ offset: true })
});

export const zSession = z.object({
    accessToken: z.string(),
    refreshToken: z.string(),
    user: zUser
});

export const zSettings = z.object({
    preferredLanguage: z.string(),
    defaultRecipient: z.string().nullable(),
    currentEvent: z.string().nullable(),
    updatedAt: z.iso.datetime({ offset: true })
});

/**
 * The server never sends `uploading`; it is a state of the phone.
 */
export const zRecapStatus = z.enum([
    'queued',
    'uploading',
    'transcribing',
    'translating',
    'extracting',
    'ready',
    'failed'
]);

export const zRecap = z.object({
    id: z.string(),
    recordedAt: z.iso.datetime({ offset: true }),
    dayKey: z.string(),
    utcOffsetMinutes: z.int(),
    event: z.string().nullable(),
    vendorName: z.string().nullable(),
    booth: z.string().nullable(),
    audioRemoteKey: z.string().nullable(),
    durationSec: z.int(),
    waveformLevels: z.array(z.int()),
    language: z.string(),
    status: zRecapStatus,
    failedStep: z.string().nullable(),
    errorCode: z.string().nullable(),
    errorMessage: z.string().nullable(),
    transcriptOriginal: z.string().nullable(),
    transcriptEnglish: z.string().nullable(),
    transcriptOriginalEdited: z.boolean(),
    transcriptEnglishEdited: z.boolean(),
    cardIds: z.array(z.string()),
    updatedAt: z.iso.datetime({ offset: true }),
    deleted: z.boolean()
});

export const zHighlightKind = z.enum([
    'price',
    'moq',
    'product',
    'note'
]);

export const zHighlight = z.object({
    id: z.string(),
    recapId: z.string(),
    position: z.int(),
    kind: zHighlightKind,
    text: z.string(),
    amount: z.number().nullable(),
    currency: z.string().nullable(),
    unit: z.string().nullable(),
    sourceQuote: z.string().nullable(),
    amountVerified: z.boolean(),
    updatedAt: z.iso.datetime({ offset: true }),
    deleted: z.boolean()
});

export const zActionItem = z.object({
    id: z.string(),
    recapId: z.string(),
    position: z.int(),
    text: z.string(),
    dueHint: z.string().nullable(),
    done: z.boolean(),
    updatedAt: z.iso.datetime({ offset: true }),
    deleted: z.boolean()
});

/**
 * The server never sends `uploading`; it is a state of the phone.
 */
export const zCardStatus = z.enum([
    'queued',
    'uploading',
    'reading',
    'ready',
    'failed'
]);

export const zCard = z.object({
    id: z.string(),
    imageRemoteKey: z.string().nullable(),
    name: z.string().nullable(),
    company: z.string().nullable(),
    title: z.string().nullable(),
    phone: z.string().nullable(),
    email: z.string().nullable(),
    website: z.string().nullable(),
    savedToDevice: z.boolean(),
    status: zCardStatus,
    errorCode: z.string().nullable(),
    errorMessage: z.string().nullable(),
    createdAt: z.iso.datetime({ offset: true }),
    updatedAt: z.iso.datetime({ offset: true }),
    deleted: z.boolean()
});

export const zChangePage = z.object({
    recaps: z.array(zRecap),
    highlights: z.array(zHighlight),
    actionItems: z.array(zActionItem),
    cards: z.array(zCard),
    settings: zSettings.optional(),
    cursor: z.string(),
    hasMore: z.boolean(),
    remainingRecapCount: z.int(),
    serverTime: z.iso.datetime({ offset: true })
});

/**
 * A new recap needs recordedAt, dayKey, durationSec and language.
 */
export const zRecapChange = z.object({
    id: z.string(),
    updatedAt: z.iso.datetime({ offset: true }),
    recordedAt: z.iso.datetime({ offset: true }).optional(),
    dayKey: z.string().optional(),
    utcOffsetMinutes: z.int().optional(),
    event: z.string().nullish(),
    vendorName: z.string().nullish(),
    booth: z.string().nullish(),
    durationSec: z.int().optional(),
    waveformLevels: z.array(z.int()).optional(),
    language: z.string().optional(),
    transcriptOriginal: z.string().nullish(),
    transcriptEnglish: z.string().nullish(),
    cardIds: z.array(z.string()).optional(),
    deleted: z.boolean().optional()
});

/**
 * A new highlight needs recapId, kind and text.
 */
export const zHighlightChange = z.object({
    id: z.string(),
    updatedAt: z.iso.datetime({ offset: true }),
    recapId: z.string().optional(),
    position: z.int().optional(),
    kind: zHighlightKind.optional(),
    text: z.string().optional(),
    amount: z.number().nullish(),
    currency: z.string().nullish(),
    unit: z.string().nullish(),
    deleted: z.boolean().optional()
});

/**
 * A new action item needs recapId and text.
 */
export const zActionItemChange = z.object({
    id: z.string(),
    updatedAt: z.iso.datetime({ offset: true }),
    recapId: z.string().optional(),
    position: z.int().optional(),
    text: z.string().optional(),
    dueHint: z.string().nullish(),
    done: z.boolean().optional(),
    deleted: z.boolean().optional()
});

export const zCardChange = z.object({
    id: z.string(),
    updatedAt: z.iso.datetime({ offset: true }),
    createdAt: z.iso.datetime({ offset: true }).optional(),
    name: z.string().nullish(),
    company: z.string().nullish(),
    title: z.string().nullish(),
    phone: z.string().nullish(),
    email: z.string().nullish(),
    website: z.string().nullish(),
    savedToDevice: z.boolean().optional(),
    deleted: z.boolean().optional()
});

export const zSettingsChange = z.object({
    updatedAt: z.iso.datetime({ offset: true }),
    preferredLanguage: z.string().optional(),
    defaultRecipient: z.string().nullish(),
    currentEvent: z.string().nullish()
});

export const zPushRequest = z.object({
    recaps: z.array(zRecapChange).optional(),
    highlights: z.array(zHighlightChange).optional(),
    actionItems: z.array(zActionItemChange).optional(),
    cards: z.array(zCardChange).optional(),
    settings: zSettingsChange.optional(),
    confirmedIds: z.array(z.string()).optional()
});

export const zPushOutcome = z.enum([
    'applied',
    'superseded',
    'rejected'
]);

/**
 * `record` is the stored row, if there is one. `error` says why a change was rejected.
 */
export const zRecapResult = z.object({
    id: z.string(),
    outcome: zPushOutcome,
    record: zRecap.optional(),
    error: zError.optional()
});

export const zHighlightResult = z.object({
    id: z.string(),
    outcome: zPushOutcome,
    record: zHighlight.optional(),
    error: zError.optional()
});

export const zActionItemResult = z.object({
    id: z.string(),
    outcome: zPushOutcome,
    record: zActionItem.optional(),
    error: zError.optional()
});

export const zCardResult = z.object({
    id: z.string(),
    outcome: zPushOutcome,
    record: zCard.optional(),
    error: zError.optional()
});

export const zSettingsResult = z.object({
    outcome: zPushOutcome,
    record: zSettings,
    error: zError.optional()
});

export const zPushResponse = z.object({
    recaps: z.array(zRecapResult),
    highlights: z.array(zHighlightResult),
    actionItems: z.array(zActionItemResult),
    cards: z.array(zCardResult),
    settings: zSettingsResult.optional(),
    serverTime: z.iso.datetime({ offset: true })
});

export const zStoredMedia = z.object({
    size: z.int()
});

export const zSummaryRequest = z.object({
    id: z.string(),
    dayKey: z.string(),
    recipient: z.string()
});

export const zSummaryStatus = z.enum([
    'sending',
    'sent',
    'failed'
]);

export const zSummaryEmail = z.object({
    id: z.string(),
    dayKey: z.string(),
    recipient: z.string(),
    recapIds: z.array(z.string()),
    status: zSummaryStatus,
    sentAt: z.iso.datetime({ offset: true }).nullable()
});

/**
 * 1 to 64 characters of `A-Z`, `a-z`, `0-9`, `_` and `-`.
 */
export const zRecordId = z.string();

export const zSignUpBody = zSignUpRequest;

/**
 * The session's tokens and its user
 */
export const zSignUpResponse = zSession;

export const zSignInBody = zCredentials;

/**
 * The session's tokens and its user
 */
export const zSignInResponse = zSession;

export const zRefreshSessionBody = zRefreshTokenRequest;

/**
 * The session's tokens and its user
 */
export const zRefreshSessionResponse = zSession;

export const zSignOutBody = zRefreshTokenRequest;

/**
 * The session is revoked or was unknown
 */
export const zSignOutResponse = z.void();

export const zRequestPasswordResetBody = zPasswordResetRequest;

/**
 * Accepted. The answer is the same whether or not the account exists
 */
export const zRequestPasswordResetResponse = z.void();

export const zConfirmPasswordResetBody = zPasswordResetConfirmation;

/**
 * The session's tokens and its user
 */
export const zConfirmPasswordResetResponse = zSession;

/**
 * The account is removed
 */
export const zDeleteAccountResponse = z.void();

export const zPullChangesQuery = z.object({
    since: z.string().optional()
});

/**
 * One page
 */
export const zPullChangesResponse = zChangePage;

export const zPushChangesBody = zPushRequest;

/**
 * One result per change, in request order
 */
export const zPushChangesResponse = zPushResponse;

export const zDownloadMediaPath = z.object({
    key: z.string()
});

/**
 * The file
 */
export const zDownloadMediaResponse = z.string();

export const zUploadMediaBody = z.string();

export const zUploadMediaPath = z.object({
    key: z.string()
});

/**
 * The file is stored
 */
export const zUploadMediaResponse = zStoredMedia;

export const zGetRecapPath = z.object({
    id: z.string()
});

/**
 * The recap
 */
export const zGetRecapResponse = zRecap;

export const zProcessRecapPath = z.object({
    id: z.string()
});

/**
 * The recap after the request
 */
export const zProcessRecapResponse = zRecap;

export const zProcessCardPath = z.object({
    id: z.string()
});

/**
 * The card after the request
 */
export const zProcessCardResponse = zCard;

export const zSendSummaryBody = zSummaryRequest;

/**
 * The summary
 */
export const zSendSummaryResponse = zSummaryEmail;

export const zGetSummaryPath = z.object({
    id: z.string()
});

/**
 * The summary
 */
export const zGetSummaryResponse = zSummaryEmail;

/**
 * A ZIP archive
 */
export const zExportDataResponse = z.string();

/**
 * The request failed
 */
export const zOpenNotificationsResponse = zError;

/**
 * The server is healthy
 */
export const zCheckHealthResponse = zHealth;

/**
 * The server is reachable
 */
export const zCheckReachabilityResponse = z.void();
