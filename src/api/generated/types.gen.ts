// @ts-nocheck

export type ClientOptions = {
    baseURL: `${string}://${string}` | (string & {});
};

export type Error = {
    /**
     * The app translates known codes and shows `message` for the others.
     * 400: invalid_request, invalid_email, invalid_recipient, invalid_reset_code,
     * password_too_short, password_too_long, text_too_long, too_many_records.
     * 401: unauthorized (refresh and retry), invalid_credentials, session_expired.
     * 404: not_found. 409: email_taken, media_missing, no_recaps. 410: record_deleted.
     * 413: payload_too_large, image_too_large. 415: unsupported_media.
     * 429: too_many_attempts, processing_limit, summary_limit. 500: internal.
     * 503: unavailable.
     */
    code: string;
    /**
     * User-facing English text.
     */
    message: string;
    /**
     * With status 429, the earliest time at which the request can succeed.
     */
    retryAt?: string;
};

export type Health = {
    status: string;
};

export type Credentials = {
    email: string;
    password: string;
};

export type SignUpRequest = {
    email: string;
    password: string;
    /**
     * A BCP-47 tag. An absent or unsupported tag gives English.
     */
    preferredLanguage?: string;
};

export type RefreshTokenRequest = {
    refreshToken: string;
};

export type PasswordResetRequest = {
    email: string;
};

export type PasswordResetConfirmation = {
    email: string;
    code: string;
    password: string;
};

export type Session = {
    accessToken: string;
    refreshToken: string;
    user: User;
};

export type User = {
    id: string;
    email: string;
    preferredLanguage: string;
    defaultRecipient: string | null;
    currentEvent: string | null;
    createdAt: string;
    /**
     * Edit time of the settings.
     */
    updatedAt: string;
};

export type Settings = {
    preferredLanguage: string;
    defaultRecipient: string | null;
    currentEvent: string | null;
    updatedAt: string;
};

/**
 * The server never sends `uploading`; it is a state of the phone.
 */
export type RecapStatus = 'queued' | 'uploading' | 'transcribing' | 'translating' | 'extracting' | 'ready' | 'failed';

export type Recap = {
    id: string;
    recordedAt: string;
    /**
     * YYYY-MM-DD where the recap was recorded.
     */
    dayKey: string;
    /**
     * 480 for UTC+8.
     */
    utcOffsetMinutes: number;
    event: string | null;
    vendorName: string | null;
    booth: string | null;
    audioRemoteKey: string | null;
    durationSec: number;
    /**
     * Up to 128 loudness values from 0 to 100, evenly spaced over the audio.
     */
    waveformLevels: Array<number>;
    language: string;
    status: RecapStatus;
    /**
     * transcribing, translating or extracting.
     */
    failedStep: string | null;
    /**
     * no_speech, invalid_audio, timeout, model_unavailable, model_refused, invalid_output, interrupted, processing_limit or internal.
     */
    errorCode: string | null;
    errorMessage: string | null;
    transcriptOriginal: string | null;
    transcriptEnglish: string | null;
    /**
     * The user, not a model, wrote the current text.
     */
    transcriptOriginalEdited: boolean;
    /**
     * The user, not a model, wrote the current text.
     */
    transcriptEnglishEdited: boolean;
    cardIds: Array<string>;
    updatedAt: string;
    deleted: boolean;
};

export type HighlightKind = 'price' | 'moq' | 'product' | 'note';

export type Highlight = {
    id: string;
    recapId: string;
    /**
     * Sort key within the recap.
     */
    position: number;
    kind: HighlightKind;
    text: string;
    amount: number | null;
    /**
     * An ISO 4217 code.
     */
    currency: string | null;
    unit: string | null;
    /**
     * The phrase of the English transcript that states the amount, verbatim.
     */
    sourceQuote: string | null;
    /**
     * False only for an extracted price or MOQ whose amount the English transcript does not state. Any change that the user pushes for the highlight makes it true.
     */
    amountVerified: boolean;
    updatedAt: string;
    deleted: boolean;
};

export type ActionItem = {
    id: string;
    recapId: string;
    /**
     * Sort key within the recap.
     */
    position: number;
    text: string;
    dueHint: string | null;
    done: boolean;
    updatedAt: string;
    deleted: boolean;
};

/**
 * The server never sends `uploading`; it is a state of the phone.
 */
export type CardStatus = 'queued' | 'uploading' | 'reading' | 'ready' | 'failed';

export type Card = {
    id: string;
    imageRemoteKey: string | null;
    name: string | null;
    company: string | null;
    title: string | null;
    /**
     * Voice numbers as printed, separated by a semicolon and a space.
     */
    phone: string | null;
    email: string | null;
    website: string | null;
    savedToDevice: boolean;
    status: CardStatus;
    /**
     * invalid_image, timeout, model_unavailable, model_refused, invalid_output, interrupted or internal.
     */
    errorCode: string | null;
    errorMessage: string | null;
    createdAt: string;
    updatedAt: string;
    deleted: boolean;
};

export type ChangePage = {
    recaps: Array<Recap>;
    highlights: Array<Highlight>;
    actionItems: Array<ActionItem>;
    cards: Array<Card>;
    settings?: Settings;
    /**
     * An ISO 8601 time with microseconds. Store it as a string, unparsed.
     */
    cursor: string;
    hasMore: boolean;
    /**
     * Recaps on later pages.
     */
    remainingRecapCount: number;
    serverTime: string;
};

/**
 * A new recap needs recordedAt, dayKey, durationSec and language.
 */
export type RecapChange = {
    id: string;
    updatedAt: string;
    recordedAt?: string;
    dayKey?: string;
    /**
     * Defaults to the offset in recordedAt.
     */
    utcOffsetMinutes?: number;
    event?: string | null;
    vendorName?: string | null;
    booth?: string | null;
    durationSec?: number;
    waveformLevels?: Array<number>;
    language?: string;
    transcriptOriginal?: string | null;
    transcriptEnglish?: string | null;
    cardIds?: Array<string>;
    deleted?: boolean;
};

/**
 * A new highlight needs recapId, kind and text.
 */
export type HighlightChange = {
    id: string;
    updatedAt: string;
    recapId?: string;
    position?: number;
    kind?: HighlightKind;
    text?: string;
    amount?: number | null;
    currency?: string | null;
    unit?: string | null;
    deleted?: boolean;
};

/**
 * A new action item needs recapId and text.
 */
export type ActionItemChange = {
    id: string;
    updatedAt: string;
    recapId?: string;
    position?: number;
    text?: string;
    dueHint?: string | null;
    done?: boolean;
    deleted?: boolean;
};

export type CardChange = {
    id: string;
    updatedAt: string;
    createdAt?: string;
    name?: string | null;
    company?: string | null;
    title?: string | null;
    phone?: string | null;
    email?: string | null;
    website?: string | null;
    savedToDevice?: boolean;
    deleted?: boolean;
};

export type SettingsChange = {
    updatedAt: string;
    preferredLanguage?: string;
    defaultRecipient?: string | null;
    currentEvent?: string | null;
};

export type PushRequest = {
    recaps?: Array<RecapChange>;
    highlights?: Array<HighlightChange>;
    actionItems?: Array<ActionItemChange>;
    cards?: Array<CardChange>;
    settings?: SettingsChange;
    /**
     * The records of this push that the server has returned before. If it lacks one, as after a restore, an edit is rejected with not_found instead of creating a partial record.
     */
    confirmedIds?: Array<string>;
};

export type PushOutcome = 'applied' | 'superseded' | 'rejected';

/**
 * `record` is the stored row, if there is one. `error` says why a change was rejected.
 */
export type RecapResult = {
    id: string;
    outcome: PushOutcome;
    record?: Recap;
    error?: Error;
};

export type HighlightResult = {
    id: string;
    outcome: PushOutcome;
    record?: Highlight;
    error?: Error;
};

export type ActionItemResult = {
    id: string;
    outcome: PushOutcome;
    record?: ActionItem;
    error?: Error;
};

export type CardResult = {
    id: string;
    outcome: PushOutcome;
    record?: Card;
    error?: Error;
};

export type SettingsResult = {
    outcome: PushOutcome;
    record: Settings;
    error?: Error;
};

export type PushResponse = {
    recaps: Array<RecapResult>;
    highlights: Array<HighlightResult>;
    actionItems: Array<ActionItemResult>;
    cards: Array<CardResult>;
    settings?: SettingsResult;
    serverTime: string;
};

export type StoredMedia = {
    /**
     * Stored size in bytes.
     */
    size: number;
};

export type SummaryRequest = {
    id: string;
    dayKey: string;
    recipient: string;
};

export type SummaryStatus = 'sending' | 'sent' | 'failed';

export type SummaryEmail = {
    id: string;
    dayKey: string;
    recipient: string;
    recapIds: Array<string>;
    status: SummaryStatus;
    sentAt: string | null;
};

/**
 * 1 to 64 characters of `A-Z`, `a-z`, `0-9`, `_` and `-`.
 */
export type RecordId = string;

export type SignUpData = {
    body: SignUpRequest;
    path?: never;
    query?: never;
    url: '/auth/sign-up';
};

export type SignUpErrors = {
    /**
     * The request failed
     */
    default: Error;
};

export type SignUpError = SignUpErrors[keyof SignUpErrors];

export type SignUpResponses = {
    /**
     * The session's tokens and its user
     */
    200: Session;
};

export type SignUpResponse = SignUpResponses[keyof SignUpResponses];

export type SignInData = {
    body: Credentials;
    path?: never;
    query?: never;
    url: '/auth/sign-in';
};

export type SignInErrors = {
    /**
     * The request failed
     */
    default: Error;
};

export type SignInError = SignInErrors[keyof SignInErrors];

export type SignInResponses = {
    /**
     * The session's tokens and its user
     */
    200: Session;
};

export type SignInResponse = SignInResponses[keyof SignInResponses];

export type RefreshSessionData = {
    body: RefreshTokenRequest;
    path?: never;
    query?: never;
    url: '/auth/refresh';
};

export type RefreshSessionErrors = {
    /**
     * The request failed
     */
    default: Error;
};

export type RefreshSessionError = RefreshSessionErrors[keyof RefreshSessionErrors];

export type RefreshSessionResponses = {
    /**
     * The session's tokens and its user
     */
    200: Session;
};

export type RefreshSessionResponse = RefreshSessionResponses[keyof RefreshSessionResponses];

export type SignOutData = {
    body: RefreshTokenRequest;
    path?: never;
    query?: never;
    url: '/auth/sign-out';
};

export type SignOutErrors = {
    /**
     * The request failed
     */
    default: Error;
};

export type SignOutError = SignOutErrors[keyof SignOutErrors];

export type SignOutResponses = {
    /**
     * The session is revoked or was unknown
     */
    204: void;
};

export type SignOutResponse = SignOutResponses[keyof SignOutResponses];

export type RequestPasswordResetData = {
    body: PasswordResetRequest;
    path?: never;
    query?: never;
    url: '/auth/password-reset';
};

export type RequestPasswordResetErrors = {
    /**
     * The request failed
     */
    default: Error;
};

export type RequestPasswordResetError = RequestPasswordResetErrors[keyof RequestPasswordResetErrors];

export type RequestPasswordResetResponses = {
    /**
     * Accepted. The answer is the same whether or not the account exists
     */
    204: void;
};

export type RequestPasswordResetResponse = RequestPasswordResetResponses[keyof RequestPasswordResetResponses];

export type ConfirmPasswordResetData = {
    body: PasswordResetConfirmation;
    path?: never;
    query?: never;
    url: '/auth/password-reset/confirm';
};

export type ConfirmPasswordResetErrors = {
    /**
     * The request failed
     */
    default: Error;
};

export type ConfirmPasswordResetError = ConfirmPasswordResetErrors[keyof ConfirmPasswordResetErrors];

export type ConfirmPasswordResetResponses = {
    /**
     * The session's tokens and its user
     */
    200: Session;
};

export type ConfirmPasswordResetResponse = ConfirmPasswordResetResponses[keyof ConfirmPasswordResetResponses];

export type DeleteAccountData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/account';
};

export type DeleteAccountErrors = {
    /**
     * The request failed
     */
    default: Error;
};

export type DeleteAccountError = DeleteAccountErrors[keyof DeleteAccountErrors];

export type DeleteAccountResponses = {
    /**
     * The account is removed
     */
    204: void;
};

export type DeleteAccountResponse = DeleteAccountResponses[keyof DeleteAccountResponses];

export type PullChangesData = {
    body?: never;
    path?: never;
    query?: {
        /**
         * The `cursor` of the previous page. Omit it to start from the beginning.
         */
        since?: string;
    };
    url: '/sync';
};

export type PullChangesErrors = {
    /**
     * The request failed
     */
    default: Error;
};

export type PullChangesError = PullChangesErrors[keyof PullChangesErrors];

export type PullChangesResponses = {
    /**
     * One page
     */
    200: ChangePage;
};

export type PullChangesResponse = PullChangesResponses[keyof PullChangesResponses];

export type PushChangesData = {
    body: PushRequest;
    path?: never;
    query?: never;
    url: '/sync';
};

export type PushChangesErrors = {
    /**
     * The request failed
     */
    default: Error;
};

export type PushChangesError = PushChangesErrors[keyof PushChangesErrors];

export type PushChangesResponses = {
    /**
     * One result per change, in request order
     */
    200: PushResponse;
};

export type PushChangesResponse = PushChangesResponses[keyof PushChangesResponses];

export type DownloadMediaData = {
    body?: never;
    path: {
        /**
         * `<record id>.<extension>`: aac, m4a or mp4 for a recap; jpg, jpeg or png for a card.
         */
        key: string;
    };
    query?: never;
    url: '/media/{key}';
};

export type DownloadMediaErrors = {
    /**
     * The request failed
     */
    default: Error;
};

export type DownloadMediaError = DownloadMediaErrors[keyof DownloadMediaErrors];

export type DownloadMediaResponses = {
    /**
     * The file
     */
    200: Blob | File;
};

export type DownloadMediaResponse = DownloadMediaResponses[keyof DownloadMediaResponses];

export type UploadMediaData = {
    body: Blob | File;
    path: {
        /**
         * `<record id>.<extension>`: aac, m4a or mp4 for a recap; jpg, jpeg or png for a card.
         */
        key: string;
    };
    query?: never;
    url: '/media/{key}';
};

export type UploadMediaErrors = {
    /**
     * The request failed
     */
    default: Error;
};

export type UploadMediaError = UploadMediaErrors[keyof UploadMediaErrors];

export type UploadMediaResponses = {
    /**
     * The file is stored
     */
    200: StoredMedia;
};

export type UploadMediaResponse = UploadMediaResponses[keyof UploadMediaResponses];

export type GetRecapData = {
    body?: never;
    path: {
        /**
         * 1 to 64 characters of `A-Z`, `a-z`, `0-9`, `_` and `-`.
         */
        id: string;
    };
    query?: never;
    url: '/recaps/{id}';
};

export type GetRecapErrors = {
    /**
     * The request failed
     */
    default: Error;
};

export type GetRecapError = GetRecapErrors[keyof GetRecapErrors];

export type GetRecapResponses = {
    /**
     * The recap
     */
    200: Recap;
};

export type GetRecapResponse = GetRecapResponses[keyof GetRecapResponses];

export type ProcessRecapData = {
    body?: never;
    path: {
        /**
         * 1 to 64 characters of `A-Z`, `a-z`, `0-9`, `_` and `-`.
         */
        id: string;
    };
    query?: never;
    url: '/recaps/{id}/process';
};

export type ProcessRecapErrors = {
    /**
     * The request failed
     */
    default: Error;
};

export type ProcessRecapError = ProcessRecapErrors[keyof ProcessRecapErrors];

export type ProcessRecapResponses = {
    /**
     * The recap after the request
     */
    202: Recap;
};

export type ProcessRecapResponse = ProcessRecapResponses[keyof ProcessRecapResponses];

export type ProcessCardData = {
    body?: never;
    path: {
        /**
         * 1 to 64 characters of `A-Z`, `a-z`, `0-9`, `_` and `-`.
         */
        id: string;
    };
    query?: never;
    url: '/cards/{id}/process';
};

export type ProcessCardErrors = {
    /**
     * The request failed
     */
    default: Error;
};

export type ProcessCardError = ProcessCardErrors[keyof ProcessCardErrors];

export type ProcessCardResponses = {
    /**
     * The card after the request
     */
    202: Card;
};

export type ProcessCardResponse = ProcessCardResponses[keyof ProcessCardResponses];

export type SendSummaryData = {
    body: SummaryRequest;
    path?: never;
    query?: never;
    url: '/summaries';
};

export type SendSummaryErrors = {
    /**
     * The request failed
     */
    default: Error;
};

export type SendSummaryError = SendSummaryErrors[keyof SendSummaryErrors];

export type SendSummaryResponses = {
    /**
     * The summary
     */
    202: SummaryEmail;
};

export type SendSummaryResponse = SendSummaryResponses[keyof SendSummaryResponses];

export type GetSummaryData = {
    body?: never;
    path: {
        /**
         * 1 to 64 characters of `A-Z`, `a-z`, `0-9`, `_` and `-`.
         */
        id: string;
    };
    query?: never;
    url: '/summaries/{id}';
};

export type GetSummaryErrors = {
    /**
     * The request failed
     */
    default: Error;
};

export type GetSummaryError = GetSummaryErrors[keyof GetSummaryErrors];

export type GetSummaryResponses = {
    /**
     * The summary
     */
    200: SummaryEmail;
};

export type GetSummaryResponse = GetSummaryResponses[keyof GetSummaryResponses];

export type ExportDataData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/export';
};

export type ExportDataErrors = {
    /**
     * The request failed
     */
    default: Error;
};

export type ExportDataError = ExportDataErrors[keyof ExportDataErrors];

export type ExportDataResponses = {
    /**
     * A ZIP archive
     */
    200: Blob | File;
};

export type ExportDataResponse = ExportDataResponses[keyof ExportDataResponses];

export type OpenNotificationsData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/notifications';
};

export type OpenNotificationsErrors = {
    /**
     * The request failed
     */
    default: Error;
};

export type OpenNotificationsError = OpenNotificationsErrors[keyof OpenNotificationsErrors];

export type OpenNotificationsResponses = {
    /**
     * The request failed
     */
    default: Error;
};

export type OpenNotificationsResponse = OpenNotificationsResponses[keyof OpenNotificationsResponses];

export type CheckHealthData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/healthz';
};

export type CheckHealthErrors = {
    /**
     * The request failed
     */
    default: Error;
};

export type CheckHealthError = CheckHealthErrors[keyof CheckHealthErrors];

export type CheckHealthResponses = {
    /**
     * The server is healthy
     */
    200: Health;
};

export type CheckHealthResponse = CheckHealthResponses[keyof CheckHealthResponses];

export type CheckReachabilityData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/healthz';
};

export type CheckReachabilityResponses = {
    /**
     * The server is reachable
     */
    204: void;
};

export type CheckReachabilityResponse = CheckReachabilityResponses[keyof CheckReachabilityResponses];
