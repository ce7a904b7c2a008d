// Generated from server/openapi.json by `npm run api:generate`. Do not edit.

export interface paths {
    "/me": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get the signed-in user */
        get: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["CurrentUser"];
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        /**
         * Delete the signed-in user's account
         * @description Deletes the profile, friendships, memberships, RSVPs, messages, highlights, images, devices and tokens, and cancels the user's future runs. In games the user becomes a player with `isDeletedUser`. A live game that the user hosts is deleted, or ends at its current score when another user has a highlight in it.
         */
        delete: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description No content */
                204: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content?: never;
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        options?: never;
        head?: never;
        /** Update the profile */
        patch: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        handle?: string;
                        displayName?: string;
                        sports?: components["schemas"]["SportInput"][];
                        avatarImageId?: string | null;
                        bannerColor?: components["schemas"]["BannerColorInput"] | null;
                    };
                };
            };
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["CurrentUser"];
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        trace?: never;
    };
    "/auth/start": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Email a sign-in code */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        email: string;
                    };
                };
            };
            responses: {
                /** @description No content */
                204: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content?: never;
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/verify": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Exchange a sign-in code for a bearer token */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        email: string;
                        /** @description Spaces and hyphens are ignored. */
                        code: string;
                    };
                };
            };
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Credentials"];
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/sign-out": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Revoke the bearer token */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description No content */
                204: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content?: never;
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/blocks": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List blocked users, newest first */
        get: {
            parameters: {
                query?: {
                    limit?: number;
                    /** @description The `nextCursor` of the previous page. */
                    cursor?: string;
                };
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            items: components["schemas"]["Block"][];
                            nextCursor: string | null;
                        };
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/blocks/{userId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Block a user, and end any friendship or friend request with them */
        put: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    userId: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description No content */
                204: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content?: never;
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        post?: never;
        /** Unblock a user */
        delete: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    userId: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description No content */
                204: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content?: never;
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/users/{id}/career": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get a user's overall record and splits by sport */
        get: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Career"];
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/users/{id}/insights": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get a user's streaks, personal bests, win percentage history and teammate records */
        get: {
            parameters: {
                query?: {
                    sport?: components["schemas"]["SportInput"];
                };
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["CareerInsights"];
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/devices": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Register this phone for notifications until the bearer token is revoked */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": components["schemas"]["DeviceInput"];
                };
            };
            responses: {
                /** @description No content */
                204: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content?: never;
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/games.csv": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Export the final games that the signed-in user played or hosted */
        get: {
            parameters: {
                query?: {
                    /** @description An IANA time zone name. A UTC offset such as GMT+05:30 is read as a zone that has this offset. */
                    timeZone?: string;
                };
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "text/csv": string;
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/friend-requests": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List incoming or outgoing friend requests, newest first */
        get: {
            parameters: {
                query: {
                    limit?: number;
                    /** @description The `nextCursor` of the previous page. */
                    cursor?: string;
                    direction: "incoming" | "outgoing";
                };
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            items: components["schemas"]["FriendRequest"][];
                            nextCursor: string | null;
                        };
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        put?: never;
        /** Send a friend request */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        /** Format: uuid */
                        userId: string;
                    };
                };
            };
            responses: {
                /** @description Default Response */
                201: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Friendship"];
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/friend-requests/{userId}/accept": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Accept the friend request from a user */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    userId: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description No content */
                204: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content?: never;
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/friend-requests/{userId}/decline": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Decline the friend request from a user */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    userId: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description No content */
                204: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content?: never;
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/friend-requests/{userId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Cancel the friend request to a user */
        delete: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    userId: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description No content */
                204: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content?: never;
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/friends": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List all friends by name */
        get: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            items: components["schemas"]["UserSummary"][];
                            nextCursor: string | null;
                        };
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/friends/leaderboard": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Rank the signed-in user and their friends by win percentage */
        get: {
            parameters: {
                query?: {
                    sport?: components["schemas"]["SportInput"];
                };
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            items: components["schemas"]["LeaderboardEntry"][];
                            nextCursor: string | null;
                        };
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/friends/{userId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Remove a friend */
        delete: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    userId: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description No content */
                204: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content?: never;
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/games": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List visible games, newest first
         * @description Without `userId`, `squadId`, `seasonId` and `runId` it lists the games that the viewer hosts or plays in, and with `status=live` also the live games of the viewer's squads.
         */
        get: {
            parameters: {
                query?: {
                    limit?: number;
                    /** @description The `nextCursor` of the previous page. */
                    cursor?: string;
                    /** @description Games that this user plays in. */
                    userId?: string;
                    squadId?: string;
                    seasonId?: string;
                    runId?: string;
                    sport?: components["schemas"]["SportInput"];
                    status?: components["schemas"]["GameStatusInput"];
                };
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            items: components["schemas"]["GameListItem"][];
                            nextCursor: string | null;
                        };
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        put?: never;
        /** Start a game */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        sport: components["schemas"]["SportInput"];
                        /**
                         * Format: date-time
                         * @description A future time is clamped.
                         */
                        startedAt: string;
                        /** @description Stored as null unless the host is a member or the game already has it. Defaults to the run's squad. */
                        squadId?: string | null;
                        /** @description Stored as null unless the run belongs to the game's squad. */
                        runId?: string | null;
                        targetScore?: number | null;
                        winByTwo?: boolean;
                        /** @description In draft order. */
                        players: {
                            /** Format: uuid */
                            id: string;
                            team: components["schemas"]["TeamInput"];
                            userId?: string | null;
                            /** @description Defaults to `id` for a player with a `guestName`. */
                            guestId?: string | null;
                            guestName?: string | null;
                        }[];
                        /** Format: uuid */
                        id: string;
                        /** @description By default the timer runs since `startedAt`. */
                        timer?: {
                            /** @description Rounded down. A negative value is stored as 0. */
                            accumulatedSec: number;
                            runningSince: string | null;
                        };
                    };
                };
            };
            responses: {
                /** @description Default Response */
                201: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Game"];
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/games/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get a game */
        get: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Game"];
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        /**
         * Replace a game's players, timer and settings
         * @description The events of a player who changes team follow that player. The scoring events of an omitted player become team events with the same ids, and their other events are deleted. `sport` is immutable.
         */
        put: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        sport: components["schemas"]["SportInput"];
                        /**
                         * Format: date-time
                         * @description A future time is clamped.
                         */
                        startedAt: string;
                        /** @description Stored as null unless the host is a member or the game already has it. Defaults to the run's squad. */
                        squadId?: string | null;
                        /** @description Stored as null unless the run belongs to the game's squad. */
                        runId?: string | null;
                        targetScore?: number | null;
                        winByTwo?: boolean;
                        /** @description In draft order. */
                        players: {
                            /** Format: uuid */
                            id: string;
                            team: components["schemas"]["TeamInput"];
                            userId?: string | null;
                            /** @description Defaults to `id` for a player with a `guestName`. */
                            guestId?: string | null;
                            guestName?: string | null;
                        }[];
                        /** @description A new game has revision 0. An update that does not raise it is ignored. */
                        revision: number;
                        /** @description The revision that the update was made from. When the game has another, the answer is `conflict`. */
                        baseRevision?: number;
                        /** @description Ignored for a final game. */
                        timer: {
                            /** @description Rounded down. A negative value is stored as 0. */
                            accumulatedSec: number;
                            runningSince: string | null;
                        };
                    };
                };
            };
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Game"];
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        post?: never;
        /**
         * Delete a game
         * @description Accepts an unknown id. The caller's later writes to the id answer game_deleted.
         */
        delete: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description No content */
                204: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content?: never;
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/games/{id}/events": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Add events to a game
         * @description An event whose id is stored or deleted is ignored. One invalid event rejects the whole request.
         */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        events: {
                            /** Format: uuid */
                            id: string;
                            sequenceNumber: number;
                            /** @description A player's `id`. Null for a team event. */
                            playerRef: string | null;
                            statKey: string;
                            /** @description Rounded down. A negative value is stored as 0. */
                            atSec: number;
                            team?: components["schemas"]["TeamInput"];
                            /** @description At least 1 for a team event, otherwise ignored. */
                            points?: number;
                        }[];
                    };
                };
            };
            responses: {
                /** @description No content */
                204: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content?: never;
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/games/{id}/events/{eventId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Delete an event */
        delete: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    id: string;
                    eventId: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description No content */
                204: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content?: never;
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/games/{id}/final": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** End a game */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        /**
                         * Format: date-time
                         * @description A future time is clamped.
                         */
                        endedAt: string;
                        /** @description Rounded down. A negative value is stored as 0. */
                        elapsedSec: number;
                    };
                };
            };
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Game"];
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/games/{id}/players/me": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Replace the signed-in user in a game with an unnamed guest */
        delete: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description No content */
                204: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content?: never;
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/guests": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the named guests of the games that the signed-in user hosted, most recent first */
        get: {
            parameters: {
                query?: {
                    limit?: number;
                    /** @description The `nextCursor` of the previous page. */
                    cursor?: string;
                };
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            items: components["schemas"]["Guest"][];
                            nextCursor: string | null;
                        };
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/guest-links": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List pending offers of guests' games, newest first
         * @description A `friends.updated` frame reports each change to both users of an offer.
         */
        get: {
            parameters: {
                query: {
                    limit?: number;
                    /** @description The `nextCursor` of the previous page. */
                    cursor?: string;
                    direction: "incoming" | "outgoing";
                };
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            items: components["schemas"]["GuestLink"][];
                            nextCursor: string | null;
                        };
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        put?: never;
        /**
         * Offer a guest's games to a friend or a squad member
         * @description It cancels the sender's pending offer of the same guest.
         */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        /** Format: uuid */
                        id: string;
                        /** Format: uuid */
                        guestId: string;
                        /** Format: uuid */
                        userId: string;
                    };
                };
            };
            responses: {
                /** @description Default Response */
                201: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["GuestLink"];
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/guest-links/{id}/accept": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Accept a guest's games
         * @description It moves the games that the sender hosted or that belong to the sender's squads, and skips those that already have the recipient.
         */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["GuestLink"];
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/guest-links/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Decline or withdraw an offer */
        delete: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description No content */
                204: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content?: never;
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/health": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Check that the database answers */
        get: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            /** @enum {string} */
                            status: "ok";
                        };
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/highlights": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Create a highlight as the game's host or a player, and get its upload URL
         * @description Send it before each upload attempt: a repeated request returns a fresh `uploadUrl`. Rejections: highlight_limit_reached, clip_too_long.
         */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        /** Format: uuid */
                        id: string;
                        /** Format: uuid */
                        gameId: string;
                        durationSec: number;
                        /** @description A user who is not a player of the game, or who blocked the uploader, is dropped. */
                        taggedUserIds: string[];
                        /**
                         * Format: date-time
                         * @description Defaults to the current time, and is clamped to it.
                         */
                        recordedAt?: string;
                    };
                };
            };
            responses: {
                /** @description Default Response */
                201: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["HighlightUpload"];
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/highlights/{id}/upload": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Upload the multipart file parts `clip` (MP4 or QuickTime) and `thumbnail` to a signed upload URL
         * @description Rejections: invalid_clip, invalid_image, clip_too_long, payload_too_large, highlight_limit_reached.
         */
        post: {
            parameters: {
                query: {
                    expires: number;
                    signature: string;
                };
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description No content */
                204: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content?: never;
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/highlights/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get a highlight */
        get: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Highlight"];
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        /** Delete a highlight that the signed-in user uploaded */
        delete: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description No content */
                204: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content?: never;
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/games/{id}/highlights": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List a game's highlights in the order of recording */
        get: {
            parameters: {
                query?: {
                    limit?: number;
                    /** @description The `nextCursor` of the previous page. */
                    cursor?: string;
                };
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            items: components["schemas"]["Highlight"][];
                            nextCursor: string | null;
                        };
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/users/{id}/highlights": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List a user's reel: the pins, then the other highlights, newest first
         * @description The first page holds every pin and at least one other highlight, also when `limit` is smaller.
         */
        get: {
            parameters: {
                query?: {
                    limit?: number;
                    /** @description The `nextCursor` of the previous page. */
                    cursor?: string;
                };
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            items: components["schemas"]["ReelHighlight"][];
                            nextCursor: string | null;
                        };
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/highlights/{id}/pin": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Pin a highlight of the signed-in user's reel */
        put: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description No content */
                204: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content?: never;
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        post?: never;
        /** Unpin a highlight */
        delete: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description No content */
                204: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content?: never;
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/highlights/{id}/tag": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Remove the signed-in user's tag from a highlight */
        delete: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description No content */
                204: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content?: never;
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/film-room": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the highlights that the signed-in Pro user uploaded or is tagged in, newest first */
        get: {
            parameters: {
                query?: {
                    limit?: number;
                    /** @description The `nextCursor` of the previous page. */
                    cursor?: string;
                    sport?: components["schemas"]["SportInput"];
                    gameId?: string;
                    taggedUserId?: string;
                };
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            items: components["schemas"]["Highlight"][];
                            nextCursor: string | null;
                        };
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/film-room/filters": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get the options of the Film Room's sport and tagged player filters, most highlights first */
        get: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["FilmRoomFilters"];
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/film-room/games": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the options of the Film Room's game filter, newest first */
        get: {
            parameters: {
                query?: {
                    limit?: number;
                    /** @description The `nextCursor` of the previous page. */
                    cursor?: string;
                    sport?: components["schemas"]["SportInput"];
                };
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            items: components["schemas"]["FilmRoomGame"][];
                            nextCursor: string | null;
                        };
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/images/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Upload an image as the multipart part `file` */
        post: {
            parameters: {
                query: {
                    /** @description An avatar is cropped to a square. A photo keeps its aspect ratio. */
                    kind: "avatar" | "photo";
                };
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                201: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Image"];
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/squads/{id}/invites": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List a squad's pending invites, newest first */
        get: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            items: components["schemas"]["SquadInvite"][];
                            nextCursor: string | null;
                        };
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        put?: never;
        /**
         * Invite a user by handle
         * @description Fails with `conflict` for a member, `user_unavailable` for a user who blocked the inviter, `removed_from_squad` when a non-admin invites a removed user, and `squad_full`.
         */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        handle: string;
                    };
                };
            };
            responses: {
                /** @description Default Response */
                201: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["SquadInvite"];
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/squads/{id}/invites/{userId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Revoke a pending invite, as its inviter or an admin */
        delete: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    id: string;
                    userId: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description No content */
                204: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content?: never;
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/invites": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the signed-in user's pending squad invites, newest first */
        get: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            items: components["schemas"]["ReceivedInvite"][];
                            nextCursor: string | null;
                        };
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/invites/{squadId}/accept": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Accept a squad invite */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    squadId: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Squad"];
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/invites/{squadId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Decline a squad invite */
        delete: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    squadId: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description No content */
                204: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content?: never;
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/league-interest": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get the Leagues notification setting */
        get: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["LeagueInterest"];
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        /** Set the Leagues notification setting */
        put: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": components["schemas"]["LeagueInterestInput"];
                };
            };
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["LeagueInterest"];
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/media/{tableName}/{id}/{fileName}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Download a file by its signed URL, with Range support */
        get: {
            parameters: {
                query: {
                    expires: number;
                    signature: string;
                };
                header?: never;
                path: {
                    tableName: "images" | "highlights";
                    id: string;
                    fileName: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/channels": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the chat channels of the user's squads */
        get: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            items: components["schemas"]["Channel"][];
                            nextCursor: string | null;
                        };
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/channels/{id}/read-position": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Mark a channel read up to a message, and clear its chat notification */
        put: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        sequenceNumber: number;
                    };
                };
            };
            responses: {
                /** @description No content */
                204: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content?: never;
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/channels/{id}/mute": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Mute or unmute a channel's notifications */
        put: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        isMuted: boolean;
                    };
                };
            };
            responses: {
                /** @description No content */
                204: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content?: never;
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/channels/{id}/messages": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List a page of a channel's messages, oldest first
         * @description Without `after` or `before` this is the latest page. Pass `nextCursor` as `after` to continue an `after` request, and as `before` otherwise.
         */
        get: {
            parameters: {
                query?: {
                    /** @description Returns the messages that follow this sequenceNumber. */
                    after?: number;
                    /** @description Returns the messages that precede this sequenceNumber. */
                    before?: number;
                    limit?: number;
                };
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["MessagePage"];
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        put?: never;
        /** Send a message without a WebSocket */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        /** Format: uuid */
                        id: string;
                        text: string;
                        imageId?: string | null;
                    };
                };
            };
            responses: {
                /** @description Default Response */
                201: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Message"];
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/messages/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Delete a message, as its sender or a squad admin */
        delete: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description No content */
                204: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content?: never;
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/notifications": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List notifications, newest first */
        get: {
            parameters: {
                query?: {
                    limit?: number;
                    /** @description The `nextCursor` of the previous page. */
                    cursor?: string;
                };
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            items: components["schemas"]["Notification"][];
                            nextCursor: string | null;
                        };
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/notifications/unread-count": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Count unread notifications */
        get: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            /** @description 100 means 100 or more. */
                            unreadCount: number;
                        };
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/notifications/read": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Mark notifications read */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        /** @description Omit it to mark all. */
                        ids?: string[];
                    };
                };
            };
            responses: {
                /** @description No content */
                204: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content?: never;
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/notifications/pending": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List the unread notifications that this device has not acknowledged, oldest first
         * @description Covers those created since the bearer token registered a device with `POST /devices`.
         */
        get: {
            parameters: {
                query?: {
                    limit?: number;
                    /** @description The `nextCursor` of the previous page. */
                    cursor?: string;
                };
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            items: components["schemas"]["Notification"][];
                            nextCursor: string | null;
                        };
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/notifications/acknowledge": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Record that this device has displayed notifications, which stay unread */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        ids: string[];
                    };
                };
            };
            responses: {
                /** @description No content */
                204: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content?: never;
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/notification-settings": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get the notification settings */
        get: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["NotificationSettings"];
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        /** Set the notification settings */
        put: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": components["schemas"]["NotificationSettingsInput"];
                };
            };
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["NotificationSettings"];
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/purchases/app-store-notifications": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Receive an App Store Server Notification (version 2) of a renewal, refund or revocation
         * @description Apple calls this route. Fails with `invalid_purchase` unless the App Store signed the payload.
         */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        signedPayload: string;
                    };
                };
            };
            responses: {
                /** @description No content */
                204: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content?: never;
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/reports": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Report a user, a message or a highlight to the operator */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        /** Format: uuid */
                        id: string;
                        subjectType: components["schemas"]["ReportSubjectTypeInput"];
                        /** Format: uuid */
                        subjectId: string;
                        reason: components["schemas"]["ReportReasonInput"];
                        note?: string;
                    };
                };
            };
            responses: {
                /** @description Default Response */
                201: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Report"];
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/roster": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * List the players that the signed-in user can draft
         * @description The viewer, friends, squad members, and the named guests among the last 300 guest appearances in each squad and with the viewer as host. The viewer comes first, then the players of the viewer's last 30 games, the most recent first. It does not page, and holds at most 1001 entries.
         */
        get: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            items: components["schemas"]["RosterEntry"][];
                            nextCursor: string | null;
                        };
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/runs": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the runs of the signed-in user's squads, or of one of them */
        get: {
            parameters: {
                query?: {
                    limit?: number;
                    /** @description The `nextCursor` of the previous page. */
                    cursor?: string;
                    filter?: components["schemas"]["RunFilterInput"];
                    squadId?: string;
                };
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            items: components["schemas"]["RunSummary"][];
                            nextCursor: string | null;
                        };
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        put?: never;
        /**
         * Schedule a run and broadcast it to its squad
         * @description The host starts as `going`. A run whose start has passed is stored and not broadcast.
         */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        sport: components["schemas"]["SportInput"];
                        /** Format: date-time */
                        startsAt: string;
                        locationText: string;
                        lat?: number | null;
                        lng?: number | null;
                        note?: string | null;
                        /** @description At least the headcount. Null is no limit. */
                        capacity?: number | null;
                        guestCount?: number;
                        /** Format: uuid */
                        id: string;
                        /** Format: uuid */
                        squadId: string;
                        repeatsWeekly?: boolean;
                    };
                };
            };
            responses: {
                /** @description Default Response */
                201: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Run"];
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/runs/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get a run with its RSVPs */
        get: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Run"];
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        /**
         * Edit a scheduled run, as its host or a squad admin
         * @description An absent field keeps its value, also in the later runs that `scope` covers.
         */
        patch: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        sport?: components["schemas"]["SportInput"];
                        /** Format: date-time */
                        startsAt?: string;
                        locationText?: string;
                        lat?: number | null;
                        lng?: number | null;
                        note?: string | null;
                        /** @description At least the headcount. Null is no limit. */
                        capacity?: number | null;
                        guestCount?: number;
                        /** @description Starts or stops the weekly series. Runs that are already open remain. The caller who starts it replaces a host who left the squad. */
                        repeatsWeekly?: boolean;
                        scope?: components["schemas"]["RunScopeInput"];
                    };
                };
            };
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Run"];
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        trace?: never;
    };
    "/runs/{id}/recap": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get a run's final games, each player's record and points, and the top scorers */
        get: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["RunRecap"];
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/runs/{id}/calendar.ics": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get a run as an iCalendar file with one event */
        get: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description An iCalendar file */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "text/calendar": string;
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/runs/{id}/cancel": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Cancel a run, as its host or a squad admin */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        scope?: components["schemas"]["RunScopeInput"];
                    };
                };
            };
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Run"];
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/runs/{id}/resolve": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Record whether a started run was played, as its host or a squad admin */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        /** @enum {string} */
                        status: "played";
                        /**
                         * Format: uuid
                         * @description A final game without a run, of the run's squad or hosted by the caller. It joins the run's squad.
                         */
                        gameId?: string;
                    } | {
                        /** @enum {string} */
                        status: "didnt_happen";
                    };
                };
            };
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Run"];
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/runs/{id}/rsvp": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /**
         * Answer a run until its start
         * @description On a full run, `going` joins the waitlist. From the start on, the request fails with `rsvp_closed`.
         */
        put: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        answer: components["schemas"]["RsvpAnswerInput"];
                    };
                };
            };
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Run"];
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/squads/{id}/seasons": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List a squad's seasons, the active one first and then the most recent */
        get: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            items: components["schemas"]["SeasonSummary"][];
                            nextCursor: string | null;
                        };
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/squads/{id}/active-season": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get a squad's active season with its standings, if it has one */
        get: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            season: components["schemas"]["Season"] | null;
                        };
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/seasons": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Start a season, as an admin
         * @description The squad's final games in the date range that have no season are added to it.
         */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        name: string;
                        /** @description Limits the season to one sport. With null, every sport counts. */
                        sport?: components["schemas"]["SportInput"] | null;
                        /** Format: date */
                        startsOn: string;
                        /**
                         * Format: date
                         * @description `startsOn` or a later date.
                         */
                        endsOn: string;
                        /** Format: uuid */
                        id: string;
                        /** Format: uuid */
                        squadId: string;
                    };
                };
            };
            responses: {
                /** @description Default Response */
                201: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Season"];
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/seasons/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get a season with its standings */
        get: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Season"];
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        /**
         * Change an active season's name, dates or sport, as an admin
         * @description Games that no longer fit leave the season. Final games that fit and have no season are added.
         */
        patch: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        name?: string;
                        /** @description Limits the season to one sport. With null, every sport counts. */
                        sport?: components["schemas"]["SportInput"] | null;
                        /** Format: date */
                        startsOn?: string;
                        /**
                         * Format: date
                         * @description `startsOn` or a later date.
                         */
                        endsOn?: string;
                    };
                };
            };
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Season"];
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        trace?: never;
    };
    "/seasons/{id}/end": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** End a season and store its standings and champion, as an admin */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        /** @description A user in the standings. Null only when the standings are empty. */
                        championUserId: string | null;
                    };
                };
            };
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Season"];
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/ws": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Open the WebSocket
         * @description Frames are JSON text: ClientFrame to the server, ServerFrame to the client. Close code 4401 means that the bearer token was revoked. After any other close, reconnect with backoff and fetch what was missed once `ready` arrives.
         */
        get: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                101: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ServerFrame"];
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/squads": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the signed-in user's squads by name */
        get: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            items: components["schemas"]["Squad"][];
                            nextCursor: string | null;
                        };
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        put?: never;
        /** Create a squad and become its admin */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        /** Format: uuid */
                        id: string;
                        name: string;
                        /** @description An IANA time zone name. A UTC offset such as GMT+05:30 is read as a zone that has this offset. */
                        timeZone: string;
                        /** @description An image that the signed-in user uploaded. */
                        photoImageId?: string | null;
                    };
                };
            };
            responses: {
                /** @description Default Response */
                201: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Squad"];
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/squads/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get a squad */
        get: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Squad"];
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        /**
         * Delete a squad with its chat, runs and seasons, as an admin
         * @description Its games are detached and stay in the careers of their players.
         */
        delete: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description No content */
                204: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content?: never;
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        options?: never;
        head?: never;
        /** Update a squad, as an admin */
        patch: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        name?: string;
                        /** @description An IANA time zone name. A UTC offset such as GMT+05:30 is read as a zone that has this offset. */
                        timeZone?: string;
                        /** @description An image that the signed-in user uploaded. */
                        photoImageId?: string | null;
                    };
                };
            };
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Squad"];
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        trace?: never;
    };
    "/squads/{id}/invite-code": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Replace a squad's invite code, as an admin */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Squad"];
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/squads/{id}/stats": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get a squad's totals and contributors, for one sport or for all */
        get: {
            parameters: {
                query?: {
                    sport?: components["schemas"]["SportInput"];
                };
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["SquadStats"];
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/squads/{id}/members": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List a squad's members, admins first and then by name */
        get: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            items: components["schemas"]["SquadMember"][];
                            nextCursor: string | null;
                        };
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/squads/{id}/members/{userId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /**
         * Leave a squad, or remove another member as an admin
         * @description The only admin gets `last_admin`, and must promote a member or delete the squad.
         */
        delete: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    id: string;
                    userId: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description No content */
                204: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content?: never;
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        options?: never;
        head?: never;
        /**
         * Promote or demote a member, as an admin
         * @description Demoting the only admin fails with `last_admin`.
         */
        patch: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    id: string;
                    userId: string;
                };
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        role: components["schemas"]["SquadRoleInput"];
                    };
                };
            };
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["SquadMember"];
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        trace?: never;
    };
    "/users": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Search users by handle prefix */
        get: {
            parameters: {
                query: {
                    /** @description A handle prefix. */
                    handle: string;
                };
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            items: components["schemas"]["UserSummary"][];
                            nextCursor: string | null;
                        };
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/users/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get a user's profile */
        get: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["UserProfile"];
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/squads/join": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Join a squad by its invite code */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        /** @description Case, spaces, hyphens and other punctuation are ignored. */
                        inviteCode: string;
                    };
                };
            };
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Squad"];
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/invite-codes/{code}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Preview the squad of an invite code */
        get: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    /** @description Case, spaces, hyphens and other punctuation are ignored. */
                    code: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["InvitePreview"];
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/invite/{code}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Show the HTML page of an invite link */
        get: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    /** @description Case, spaces, hyphens and other punctuation are ignored. */
                    code: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/fonts/{name}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Download a font of the invite page */
        get: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    name: "text" | "text-bold" | "display" | "wordmark";
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/purchases": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Verify a store's proof of purchase and update the Pro subscription
         * @description The proof of an expired or revoked subscription succeeds, with `isPro` false. Fails with `invalid_purchase`, `purchase_in_use`, or `store_unavailable`, which the client retries.
         */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        store: components["schemas"]["StoreInput"];
                        /** @description The App Store's signed transaction, or Google Play's purchase token. */
                        proof: string;
                    };
                };
            };
            responses: {
                /** @description Default Response */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["CurrentUser"];
                    };
                };
                /** @description Default Response */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ErrorResponse"];
                    };
                };
            };
        };
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
}
export type webhooks = Record<string, never>;
export interface components {
    schemas: {
        /** @enum {string} */
        ErrorCodeInput: "validation_failed" | "invalid_sign_in_code" | "invalid_image" | "invalid_clip" | "clip_too_long" | "invalid_purchase" | "unauthenticated" | "forbidden" | "profile_incomplete" | "admin_required" | "host_required" | "pro_required" | "removed_from_squad" | "user_unavailable" | "not_found" | "invalid_invite_code" | "conflict" | "id_in_use" | "handle_taken" | "edit_window_expired" | "event_limit_reached" | "friend_limit_reached" | "squad_full" | "last_admin" | "rsvp_closed" | "run_not_scheduled" | "season_already_active" | "season_ended" | "highlight_limit_reached" | "pin_limit_reached" | "purchase_in_use" | "game_deleted" | "payload_too_large" | "rate_limited" | "internal_error" | "service_unavailable" | "store_unavailable" | "storage_full";
        ErrorResponseInput: {
            code: components["schemas"]["ErrorCodeInput"];
            /** @description For developers. Clients choose the text that users see from `code`. */
            message: string;
            /** @description A message by dotted field path. */
            fieldErrors?: {
                [key: string]: string;
            };
        };
        /** @enum {string} */
        SportInput: "basketball" | "soccer" | "volleyball" | "pickleball" | "football" | "ultimate";
        /** @enum {string} */
        TeamInput: "A" | "B";
        /** @enum {string} */
        OutcomeInput: "win" | "loss" | "tie";
        WinLossRecordInput: {
            gameCount: number;
            winCount: number;
            lossCount: number;
            tieCount: number;
            /** @description Ties are excluded. Null without a win or a loss. */
            winPercentage: number | null;
        };
        UserSummaryInput: {
            /** Format: uuid */
            id: string;
            handle: string;
            displayName: string;
            avatarUrl: string | null;
        };
        /** @enum {string} */
        NotificationKindInput: "run_created" | "run_changed" | "run_cancelled" | "waitlist_promoted" | "friend_request" | "squad_invite" | "drafted" | "tagged" | "guest_link" | "champion" | "chat";
        NotificationInput: {
            /** Format: uuid */
            id: string;
            kind: components["schemas"]["NotificationKindInput"];
            isRead: boolean;
            /** Format: date-time */
            createdAt: string;
            /** @description Null when no user caused it, or that account was deleted. */
            actor: components["schemas"]["UserSummaryInput"] | null;
            squad: {
                /** Format: uuid */
                id: string;
                name: string;
            } | null;
            run: {
                /** Format: uuid */
                id: string;
                sport: components["schemas"]["SportInput"];
                /** Format: date-time */
                startsAt: string;
                locationText: string;
            } | null;
            game: {
                /** Format: uuid */
                id: string;
                sport: components["schemas"]["SportInput"];
            } | null;
            season: {
                /** Format: uuid */
                id: string;
                name: string;
                champion: components["schemas"]["UserSummaryInput"] | null;
            } | null;
        };
        NotificationSettingsInput: {
            disabledKinds: components["schemas"]["NotificationKindInput"][];
        };
        CredentialsInput: {
            token: string;
            /** Format: uuid */
            userId: string;
        };
        /** @enum {string} */
        BannerColorInput: "indigo" | "blue" | "teal" | "orange" | "rose" | "purple";
        CurrentUserInput: {
            /** Format: uuid */
            id: string;
            email: string;
            /** @description Null until profile setup is complete. */
            handle: string | null;
            displayName: string | null;
            avatarUrl: string | null;
            sports: components["schemas"]["SportInput"][];
            isPro: boolean;
            proExpiresAt: string | null;
            /** @description Null while `isPro` is false. */
            bannerColor: components["schemas"]["BannerColorInput"] | null;
            /** @description Oldest pin first, without the pins that Pro expiry hides. */
            pinnedHighlightIds: string[];
            /** Format: date-time */
            createdAt: string;
        };
        /**
         * @description From the side of the viewer: `blocked` means blocked by the viewer.
         * @enum {string}
         */
        RelationshipInput: "self" | "none" | "request_sent" | "request_received" | "friends" | "blocked";
        SeasonTitleInput: {
            /** @description Null when the season covered every sport. */
            sport: components["schemas"]["SportInput"] | null;
            /** Format: date */
            startsOn: string;
            /** Format: date */
            endsOn: string;
            /** @description Null unless the viewer is a member of the squad. */
            season: {
                /** Format: uuid */
                id: string;
                name: string;
                /** Format: uuid */
                squadId: string;
                squadName: string;
            } | null;
        };
        UserProfileInput: {
            /** Format: uuid */
            id: string;
            handle: string;
            displayName: string;
            avatarUrl: string | null;
            sports: components["schemas"]["SportInput"][];
            isPro: boolean;
            /** @description Null while `isPro` is false. */
            bannerColor: components["schemas"]["BannerColorInput"] | null;
            friendCount: number;
            relationship: components["schemas"]["RelationshipInput"];
            /** @description The seasons that have this user as champion, newest first. */
            titles: components["schemas"]["SeasonTitleInput"][];
        };
        BlockInput: {
            user: components["schemas"]["UserSummaryInput"];
            /** Format: date-time */
            createdAt: string;
        };
        CareerRecordInput: {
            gameCount: number;
            winCount: number;
            lossCount: number;
            tieCount: number;
            /** @description Ties are excluded. Null without a win or a loss. */
            winPercentage: number | null;
            /** @description The last 5, newest first. */
            recentOutcomes: components["schemas"]["OutcomeInput"][];
        };
        CareerSplitInput: {
            gameCount: number;
            winCount: number;
            lossCount: number;
            tieCount: number;
            /** @description Ties are excluded. Null without a win or a loss. */
            winPercentage: number | null;
            /** @description The last 5, newest first. */
            recentOutcomes: components["schemas"]["OutcomeInput"][];
            sport: components["schemas"]["SportInput"];
            /** @description Excludes games in which team events gave more than half of the points. */
            averagedGameCount: number;
            /** @description Null when `averagedGameCount` is 0. */
            pointsPerGame: number | null;
            /** @description The average for every statKey of the sport. Each is null when `averagedGameCount` is 0. */
            statsPerGame: {
                [key: string]: number | null;
            };
        };
        CareerInput: {
            overall: components["schemas"]["CareerRecordInput"];
            /** @description One per sport played, the most played first. */
            splits: components["schemas"]["CareerSplitInput"][];
        };
        /** @description Consecutive games with the same outcome. */
        StreakInput: {
            outcome: components["schemas"]["OutcomeInput"];
            gameCount: number;
        };
        PersonalBestInput: {
            sport: components["schemas"]["SportInput"];
            /** @description A statKey of the sport, or `points`. */
            statKey: string;
            value: number;
            /** Format: date-time */
            startedAt: string;
            /** @description The first game with this value. Null unless the viewer may see it. */
            gameId: string | null;
        };
        /** @description The cumulative win percentage after `gameCount` games. */
        WinPercentagePointInput: {
            /** Format: date-time */
            startedAt: string;
            gameCount: number;
            winPercentage: number;
        };
        CareerInsightsInput: {
            currentStreak: components["schemas"]["StreakInput"] | null;
            longestWinStreak: components["schemas"]["StreakInput"] | null;
            personalBests: components["schemas"]["PersonalBestInput"][];
            /** @description At most 30 points, oldest first, from the first win or loss to the last game. */
            winPercentageHistory: components["schemas"]["WinPercentagePointInput"][];
            /** @description The highest win percentage in at least 5 games on the same team. */
            bestTeammate: {
                user: components["schemas"]["UserSummaryInput"];
                record: components["schemas"]["WinLossRecordInput"];
            } | null;
            /** @description The viewer's record with and against the user. Null on the viewer's own profile. */
            headToHead: {
                asTeammates: components["schemas"]["WinLossRecordInput"];
                asOpponents: components["schemas"]["WinLossRecordInput"];
            } | null;
        };
        DeviceInput: {
            token: string;
            /** @enum {string} */
            platform: "ios" | "android";
        };
        FriendRequestInput: {
            user: components["schemas"]["UserSummaryInput"];
            /** Format: date-time */
            createdAt: string;
        };
        FriendshipInput: {
            /**
             * @description `accepted` when the other user had sent a request too.
             * @enum {string}
             */
            status: "pending" | "accepted";
        };
        LeaderboardEntryInput: {
            gameCount: number;
            winCount: number;
            lossCount: number;
            tieCount: number;
            /** @description Ties are excluded. Null without a win or a loss. */
            winPercentage: number | null;
            user: components["schemas"]["UserSummaryInput"];
            /** @description Equal win percentages share a rank. Null while `missingGameCount` is above 0. */
            rank: number | null;
            /** @description The number of further games that the player needs to be ranked. */
            missingGameCount: number;
        };
        /** @enum {string} */
        GameStatusInput: "live" | "final";
        /** @enum {string} */
        GameWinnerInput: "A" | "B" | "tie";
        GameTimerInput: {
            accumulatedSec: number;
            /** @description Null while paused. */
            runningSince: string | null;
        };
        GamePlayerInput: {
            /** Format: uuid */
            id: string;
            team: components["schemas"]["TeamInput"];
            user: components["schemas"]["UserSummaryInput"] | null;
            guestId: string | null;
            /** @description Null for a user and for an unnamed guest. */
            guestName: string | null;
            isDeletedUser: boolean;
        };
        /** @description `team` is credited with `points`. For an own goal it is not the player's team. */
        StatEventInput: {
            /** Format: uuid */
            id: string;
            sequenceNumber: number;
            playerRef: string | null;
            statKey: string;
            team: components["schemas"]["TeamInput"];
            points: number;
            atSec: number;
        };
        GameInput: {
            /** Format: uuid */
            id: string;
            sport: components["schemas"]["SportInput"];
            status: components["schemas"]["GameStatusInput"];
            /** @description Null once the host has deleted their account. */
            hostId: string | null;
            squadId: string | null;
            /** @description Null unless the viewer is a member of the squad. */
            squadName: string | null;
            runId: string | null;
            seasonId: string | null;
            scoreA: number;
            scoreB: number;
            /** @description Null while the game is live. */
            winner: components["schemas"]["GameWinnerInput"] | null;
            targetScore: number | null;
            winByTwo: boolean;
            /** Format: date-time */
            startedAt: string;
            host: components["schemas"]["UserSummaryInput"] | null;
            endedAt: string | null;
            /** @description The duration of a final game. A live game has `timer`. */
            elapsedSec: number;
            /** @description Null while the game is live. */
            editableUntil: string | null;
            revision: number;
            timer: components["schemas"]["GameTimerInput"];
            /** @description In draft order. */
            players: components["schemas"]["GamePlayerInput"][];
            /** @description Ordered by `sequenceNumber`, then `id`. */
            events: components["schemas"]["StatEventInput"][];
            /** @description Whether the viewer may call `DELETE /games/{id}/players/me`. */
            canRemoveSelf: boolean;
        };
        GameSubjectInput: {
            team: components["schemas"]["TeamInput"];
            /** @description Null while the game is live. */
            outcome: components["schemas"]["OutcomeInput"] | null;
            /** @description Null while the game is live. */
            points: number | null;
            /** @description Event count by `statKey`. Empty while the game is live. */
            statCounts: {
                [key: string]: number;
            };
        };
        GameListItemInput: {
            /** Format: uuid */
            id: string;
            sport: components["schemas"]["SportInput"];
            status: components["schemas"]["GameStatusInput"];
            /** @description Null once the host has deleted their account. */
            hostId: string | null;
            squadId: string | null;
            /** @description Null unless the viewer is a member of the squad. */
            squadName: string | null;
            runId: string | null;
            seasonId: string | null;
            scoreA: number;
            scoreB: number;
            /** @description Null while the game is live. */
            winner: components["schemas"]["GameWinnerInput"] | null;
            targetScore: number | null;
            winByTwo: boolean;
            /** Format: date-time */
            startedAt: string;
            /** @description The `userId` of the query, or else the viewer. Null unless they played. */
            subject: components["schemas"]["GameSubjectInput"] | null;
            /** @description A teammate of the subject, or else another player: a user's first name or a guest's name. Null when `squadName` is set. */
            otherPlayerName: string | null;
            /** @description Whether `otherPlayerName` names an opponent of the subject. */
            isOtherPlayerOpponent: boolean;
        };
        GuestInput: {
            /** Format: uuid */
            guestId: string;
            guestName: string;
            /** @description The guest's games that the viewer hosted or that belong to the viewer's squads. */
            gameCount: number;
            /**
             * Format: date-time
             * @description The start of the guest's latest game that the viewer hosted.
             */
            lastPlayedAt: string;
            /** @description The viewer's unanswered offer of this guest's games. */
            pendingLinkId: string | null;
        };
        GuestLinkInput: {
            /** Format: uuid */
            id: string;
            /** @enum {string} */
            status: "pending" | "accepted" | "cancelled";
            host: components["schemas"]["UserSummaryInput"];
            user: components["schemas"]["UserSummaryInput"];
            /** Format: uuid */
            guestId: string;
            guestName: string;
            /** @description The number of games that accepting moves, or has moved, to `user`. */
            gameCount: number;
            /** Format: date-time */
            createdAt: string;
        };
        HighlightGameInput: {
            /** Format: uuid */
            id: string;
            sport: components["schemas"]["SportInput"];
            status: components["schemas"]["GameStatusInput"];
            /** Format: date-time */
            startedAt: string;
            scoreA: number;
            scoreB: number;
            /** @description Null unless the viewer is a member of the squad. */
            squadName: string | null;
        };
        HighlightInput: {
            /** Format: uuid */
            id: string;
            /**
             * @description Lists hold only uploaded highlights.
             * @enum {string}
             */
            uploadState: "pending" | "uploaded" | "failed";
            /** @description Signed for at least 12 hours, as is `thumbnailUrl`. 404 before the upload. */
            videoUrl: string;
            thumbnailUrl: string;
            durationSec: number;
            /** Format: date-time */
            recordedAt: string;
            game: components["schemas"]["HighlightGameInput"];
            uploader: components["schemas"]["UserSummaryInput"];
            taggedUsers: components["schemas"]["UserSummaryInput"][];
            /** @description Pinned to the signed-in user's reel. The uploader and tagged users can pin. */
            isPinned: boolean;
        };
        ReelHighlightInput: {
            /** Format: uuid */
            id: string;
            /**
             * @description Lists hold only uploaded highlights.
             * @enum {string}
             */
            uploadState: "pending" | "uploaded" | "failed";
            /** @description Signed for at least 12 hours, as is `thumbnailUrl`. 404 before the upload. */
            videoUrl: string;
            thumbnailUrl: string;
            durationSec: number;
            /** Format: date-time */
            recordedAt: string;
            game: components["schemas"]["HighlightGameInput"];
            uploader: components["schemas"]["UserSummaryInput"];
            taggedUsers: components["schemas"]["UserSummaryInput"][];
            /** @description Pinned to the signed-in user's reel. The uploader and tagged users can pin. */
            isPinned: boolean;
            /** @description Pinned by the user whose reel this is. */
            isPinnedByOwner: boolean;
        };
        HighlightUploadInput: {
            highlight: components["schemas"]["HighlightInput"];
            /** @description The signed URL of `POST /highlights/{id}/upload`, or null when the clip is already uploaded. */
            uploadUrl: string | null;
        };
        FilmRoomFiltersInput: {
            sports: {
                sport: components["schemas"]["SportInput"];
                highlightCount: number;
            }[];
            taggedUsers: {
                user: components["schemas"]["UserSummaryInput"];
                highlightCount: number;
            }[];
        };
        FilmRoomGameInput: {
            /** Format: uuid */
            id: string;
            sport: components["schemas"]["SportInput"];
            status: components["schemas"]["GameStatusInput"];
            /** Format: date-time */
            startedAt: string;
            scoreA: number;
            scoreB: number;
            /** @description Null unless the viewer is a member of the squad. */
            squadName: string | null;
            highlightCount: number;
        };
        ImageInput: {
            /** Format: uuid */
            id: string;
            url: string;
            width: number;
            height: number;
        };
        /** @enum {string} */
        SquadRoleInput: "admin" | "member";
        SquadInput: {
            /** Format: uuid */
            id: string;
            name: string;
            photoUrl: string | null;
            /** @description The sport of the most recent game. Null before the first game. */
            sport: components["schemas"]["SportInput"] | null;
            memberCount: number;
            /** @description The role of the signed-in user. */
            role: components["schemas"]["SquadRoleInput"];
            timeZone: string;
            /** Format: uuid */
            chatChannelId: string;
            inviteCode: string;
            inviteUrl: string;
            /** Format: date-time */
            createdAt: string;
        };
        SquadMemberInput: {
            user: components["schemas"]["UserSummaryInput"];
            role: components["schemas"]["SquadRoleInput"];
            /** Format: date-time */
            joinedAt: string;
        };
        SquadContributorInput: {
            gameCount: number;
            winCount: number;
            user: components["schemas"]["UserSummaryInput"];
            /** @description Null when `averagedGameCount` is 0. */
            pointsPerGame: number | null;
            /** @description The games that count toward `pointsPerGame`. */
            averagedGameCount: number;
            /** @description True when `averagedGameCount` is at least 3. */
            isRanked: boolean;
        };
        SquadStatsInput: {
            /** @description Every sport with a final game, most played first. Ignores the filter. */
            sports: components["schemas"]["SportInput"][];
            gameCount: number;
            /** @description The sum of the scores of both teams. */
            totalPoints: number;
            /** @description The most wins of any current member. */
            maxWinCount: number;
            /** @description Current members with a game, by points per game. Ranked members come before the others. */
            contributors: components["schemas"]["SquadContributorInput"][];
            /** @description Null until a ranked contributor has scored. */
            topScorer: components["schemas"]["SquadContributorInput"] | null;
        };
        SquadPreviewInput: {
            /** Format: uuid */
            id: string;
            name: string;
            photoUrl: string | null;
            /** @description The sport of the most recent game. Null before the first game. */
            sport: components["schemas"]["SportInput"] | null;
            memberCount: number;
        };
        InvitePreviewInput: {
            /** Format: uuid */
            id: string;
            name: string;
            photoUrl: string | null;
            /** @description The sport of the most recent game. Null before the first game. */
            sport: components["schemas"]["SportInput"] | null;
            memberCount: number;
            /** @description True when the signed-in user is already a member. */
            isMember: boolean;
        };
        SquadInviteInput: {
            user: components["schemas"]["UserSummaryInput"];
            inviter: components["schemas"]["UserSummaryInput"];
            /** Format: date-time */
            createdAt: string;
        };
        ReceivedInviteInput: {
            squad: components["schemas"]["SquadPreviewInput"];
            inviter: components["schemas"]["UserSummaryInput"];
            /** Format: date-time */
            createdAt: string;
        };
        LeagueInterestInput: {
            isInterested: boolean;
        };
        MessageInput: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            channelId: string;
            /** @description Starts at 1 in each channel and has no gaps. */
            sequenceNumber: number;
            /**
             * @description `hidden`: the viewer blocked the sender. Only a `visible` message has a sender, text or image.
             * @enum {string}
             */
            status: "visible" | "deleted" | "hidden";
            sender: components["schemas"]["UserSummaryInput"] | null;
            text: string;
            image: components["schemas"]["ImageInput"] | null;
            /** Format: date-time */
            createdAt: string;
        };
        MessagePageInput: {
            items: components["schemas"]["MessageInput"][];
            nextCursor: string | null;
            /** @description Changes when messages fetched earlier may be stale: after a deletion, a block, an unblock, a change of a sender's name or avatar, or a renewal of image URLs. A client that holds messages of another version replaces them with the latest page. */
            historyVersion: string;
        };
        ChannelInput: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            squadId: string;
            /** @description The latest visible message. */
            lastMessage: components["schemas"]["MessageInput"] | null;
            lastReadSequenceNumber: number;
            /** @description 100 means 100 or more. */
            unreadCount: number;
            isMuted: boolean;
        };
        /** @enum {string} */
        StoreInput: "app_store" | "google_play";
        /** @enum {string} */
        ReportSubjectTypeInput: "user" | "message" | "highlight";
        /** @enum {string} */
        ReportReasonInput: "spam" | "harassment" | "hate_speech" | "sexual_content" | "violence" | "impersonation" | "other";
        ReportInput: {
            /** Format: uuid */
            id: string;
            subjectType: components["schemas"]["ReportSubjectTypeInput"];
            /** Format: uuid */
            subjectId: string;
            reason: components["schemas"]["ReportReasonInput"];
            note: string;
            /** Format: date-time */
            createdAt: string;
        };
        RosterRecordInput: {
            sport: components["schemas"]["SportInput"];
            winCount: number;
            lossCount: number;
        };
        RosterEntryInput: {
            /** @description Null for a guest. */
            user: components["schemas"]["UserSummaryInput"] | null;
            guestId: string | null;
            guestName: string | null;
            /** @description The viewer's squads that the user is in, or that the guest played for. */
            squadIds: string[];
            /** @description The start of a user's latest recent game with the viewer, or of a guest's latest recent appearance. */
            lastPlayedAt: string | null;
            /** @description One per sport played. A guest's covers the recent appearances only. */
            records: components["schemas"]["RosterRecordInput"][];
        };
        /** @enum {string} */
        RunStatusInput: "scheduled" | "played" | "cancelled" | "didnt_happen";
        /** @enum {string} */
        RsvpAnswerInput: "going" | "maybe" | "out";
        RsvpInput: {
            user: components["schemas"]["UserSummaryInput"];
            answer: components["schemas"]["RsvpAnswerInput"];
            /** @description Starts at 1. Null unless a `going` answer is waitlisted. */
            waitlistPosition: number | null;
        };
        RunSummaryInput: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            squadId: string;
            squadName: string;
            sport: components["schemas"]["SportInput"];
            /** Format: date-time */
            startsAt: string;
            locationText: string;
            status: components["schemas"]["RunStatusInput"];
            isOverdue: boolean;
            repeatsWeekly: boolean;
            capacity: number | null;
            /** @description The guests, and the members who are going and not waitlisted. */
            headcount: number;
            /** @description The first three members in the headcount. */
            firstGoingUsers: components["schemas"]["UserSummaryInput"][];
            viewerAnswer: components["schemas"]["RsvpAnswerInput"] | null;
            /** @description Starts at 1. Null unless a `going` answer is waitlisted. */
            viewerWaitlistPosition: number | null;
        };
        RunInput: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            squadId: string;
            squadName: string;
            sport: components["schemas"]["SportInput"];
            /** Format: date-time */
            startsAt: string;
            locationText: string;
            status: components["schemas"]["RunStatusInput"];
            isOverdue: boolean;
            repeatsWeekly: boolean;
            capacity: number | null;
            /** @description The guests, and the members who are going and not waitlisted. */
            headcount: number;
            /** @description The first three members in the headcount. */
            firstGoingUsers: components["schemas"]["UserSummaryInput"][];
            viewerAnswer: components["schemas"]["RsvpAnswerInput"] | null;
            /** @description Starts at 1. Null unless a `going` answer is waitlisted. */
            viewerWaitlistPosition: number | null;
            /** @description Null after the host deleted their account. */
            host: components["schemas"]["UserSummaryInput"] | null;
            lat: number | null;
            lng: number | null;
            note: string | null;
            guestCount: number;
            /** @description The start that the weekly series assigns to the week after this run. Null without a series. */
            nextWeekStartsAt: string | null;
            /** @description The answers of current members, in the order in which they were given. */
            rsvps: components["schemas"]["RsvpInput"][];
            membersWithoutRsvp: components["schemas"]["UserSummaryInput"][];
            /** @description The first game of the run. */
            gameId: string | null;
            gameCount: number;
            /** @description True for the host and for squad admins, who may edit, cancel and resolve. */
            canManage: boolean;
        };
        RunRecapPlayerInput: {
            gameCount: number;
            winCount: number;
            lossCount: number;
            tieCount: number;
            /** @description Ties are excluded. Null without a win or a loss. */
            winPercentage: number | null;
            /** @description Null for a guest. */
            user: components["schemas"]["UserSummaryInput"] | null;
            guestId: string | null;
            /** @description Null for a user and for an unnamed guest. */
            guestName: string | null;
            points: number;
        };
        RunRecapInput: {
            /** @description The last 100 final games, in order of play. */
            games: components["schemas"]["GameListItemInput"][];
            /** @description Ordered by wins, then fewer losses, then points. */
            players: components["schemas"]["RunRecapPlayerInput"][];
            /** @description Several after a tie on points. Empty when no player scored. */
            topScorers: components["schemas"]["RunRecapPlayerInput"][];
        };
        /**
         * @description `upcoming`: runs of every status, cancelled included, until 3 hours after their start, earliest first. `mine`: upcoming runs that the viewer hosts or answered `going` or `maybe`. `past`: runs that are no longer upcoming, latest first. `overdue`: past runs that the viewer hosts and that are still `scheduled`.
         * @enum {string}
         */
        RunFilterInput: "upcoming" | "mine" | "overdue" | "past";
        /**
         * @description `following` also covers every later run of a weekly series.
         * @enum {string}
         */
        RunScopeInput: "single" | "following";
        StandingInput: {
            gameCount: number;
            winCount: number;
            lossCount: number;
            tieCount: number;
            /** @description Ties are excluded. Null without a win or a loss. */
            winPercentage: number | null;
            /** @description Players with equal wins, win percentage and games share a rank. */
            rank: number;
            /** @description Null for a user who was deleted after the season ended. */
            user: components["schemas"]["UserSummaryInput"] | null;
        };
        SeasonProgressInput: {
            /**
             * @description `upcoming` before `startsOn`; `overdue` after `endsOn`.
             * @enum {string}
             */
            phase: "upcoming" | "in_progress" | "overdue";
            /** @description The days from today to `endsOn`: 0 on the last day and after it. */
            remainingDayCount: number;
            /** @description The share of the days that are over, from 0 to 1. */
            elapsedFraction: number;
        };
        SeasonSummaryInput: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            squadId: string;
            squadName: string;
            name: string;
            /** @description Null when the season covers every sport. */
            sport: components["schemas"]["SportInput"] | null;
            /** Format: date */
            startsOn: string;
            /** Format: date */
            endsOn: string;
            /** @enum {string} */
            status: "active" | "ended";
            endedAt: string | null;
            gameCount: number;
            /** @description As of today in the squad's time zone. Null once ended. */
            progress: components["schemas"]["SeasonProgressInput"] | null;
            championUserId: string | null;
            /** @description Null while active, and for a season that ended without standings. */
            champion: components["schemas"]["StandingInput"] | null;
        };
        SeasonInput: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            squadId: string;
            squadName: string;
            name: string;
            /** @description Null when the season covers every sport. */
            sport: components["schemas"]["SportInput"] | null;
            /** Format: date */
            startsOn: string;
            /** Format: date */
            endsOn: string;
            /** @enum {string} */
            status: "active" | "ended";
            endedAt: string | null;
            gameCount: number;
            /** @description As of today in the squad's time zone. Null once ended. */
            progress: components["schemas"]["SeasonProgressInput"] | null;
            championUserId: string | null;
            /** @description Null while active, and for a season that ended without standings. */
            champion: components["schemas"]["StandingInput"] | null;
            /** @description Every user who played in the season, by wins, then win percentage, then fewer games. */
            standings: components["schemas"]["StandingInput"][];
            /** @description The live games that fit the season, which ending it now would leave out. */
            liveGameCount: number;
        };
        ClientFrameInput: {
            /**
             * @description Answered by `pong`, after every earlier frame has been handled.
             * @constant
             */
            type: "ping";
        } | {
            /** Format: uuid */
            id: string;
            text: string;
            imageId?: string | null;
            /**
             * @description Answered by `message.new` or `error`. Safe to repeat with one `id`.
             * @constant
             */
            type: "message.send";
            /** Format: uuid */
            channelId: string;
        };
        ServerFrameInput: {
            /**
             * @description The first frame. Fetch what was missed after it arrives.
             * @constant
             */
            type: "ready";
        } | {
            /** @constant */
            type: "pong";
        } | {
            /** @constant */
            type: "error";
            /** @description The `id` of the rejected frame, if it had a valid one. */
            id: string | null;
            code: components["schemas"]["ErrorCodeInput"];
            /** @description For developers. Clients choose the text that users see from `code`. */
            message: string;
            /** @description A message by dotted field path. */
            fieldErrors?: {
                [key: string]: string;
            };
        } | {
            /**
             * @description Can repeat for one message.
             * @constant
             */
            type: "message.new";
            message: components["schemas"]["MessageInput"];
        } | {
            /** @constant */
            type: "message.deleted";
            message: components["schemas"]["MessageInput"];
        } | {
            /** @constant */
            type: "game.updated";
            /** Format: uuid */
            gameId: string;
            /** @enum {string} */
            status: "live" | "final" | "deleted";
        } | {
            /** @constant */
            type: "highlights.updated";
            /** Format: uuid */
            gameId: string;
        } | {
            /** @constant */
            type: "run.updated";
            /** Format: uuid */
            runId: string;
            /** Format: uuid */
            squadId: string;
        } | {
            /** @constant */
            type: "season.updated";
            /** Format: uuid */
            seasonId: string;
            /** Format: uuid */
            squadId: string;
        } | {
            /** @constant */
            type: "squad.updated";
            /** Format: uuid */
            squadId: string;
        } | {
            /** @constant */
            type: "friends.updated";
        } | {
            /** @constant */
            type: "channel.updated";
            /** Format: uuid */
            channelId: string;
        } | {
            /** @constant */
            type: "notification.new";
            /** Format: uuid */
            notificationId: string;
        } | {
            /** @constant */
            type: "notifications.updated";
        };
        /** @enum {string} */
        ErrorCode: "validation_failed" | "invalid_sign_in_code" | "invalid_image" | "invalid_clip" | "clip_too_long" | "invalid_purchase" | "unauthenticated" | "forbidden" | "profile_incomplete" | "admin_required" | "host_required" | "pro_required" | "removed_from_squad" | "user_unavailable" | "not_found" | "invalid_invite_code" | "conflict" | "id_in_use" | "handle_taken" | "edit_window_expired" | "event_limit_reached" | "friend_limit_reached" | "squad_full" | "last_admin" | "rsvp_closed" | "run_not_scheduled" | "season_already_active" | "season_ended" | "highlight_limit_reached" | "pin_limit_reached" | "purchase_in_use" | "game_deleted" | "payload_too_large" | "rate_limited" | "internal_error" | "service_unavailable" | "store_unavailable" | "storage_full";
        ErrorResponse: {
            code: components["schemas"]["ErrorCode"];
            /** @description For developers. Clients choose the text that users see from `code`. */
            message: string;
            /** @description A message by dotted field path. */
            fieldErrors?: {
                [key: string]: string;
            };
        };
        /** @enum {string} */
        Sport: "basketball" | "soccer" | "volleyball" | "pickleball" | "football" | "ultimate";
        /** @enum {string} */
        Team: "A" | "B";
        /** @enum {string} */
        Outcome: "win" | "loss" | "tie";
        WinLossRecord: {
            gameCount: number;
            winCount: number;
            lossCount: number;
            tieCount: number;
            /** @description Ties are excluded. Null without a win or a loss. */
            winPercentage: number | null;
        };
        UserSummary: {
            /** Format: uuid */
            id: string;
            handle: string;
            displayName: string;
            avatarUrl: string | null;
        };
        /** @enum {string} */
        NotificationKind: "run_created" | "run_changed" | "run_cancelled" | "waitlist_promoted" | "friend_request" | "squad_invite" | "drafted" | "tagged" | "guest_link" | "champion" | "chat";
        Notification: {
            /** Format: uuid */
            id: string;
            kind: components["schemas"]["NotificationKind"];
            isRead: boolean;
            /** Format: date-time */
            createdAt: string;
            /** @description Null when no user caused it, or that account was deleted. */
            actor: components["schemas"]["UserSummary"] | null;
            squad: {
                /** Format: uuid */
                id: string;
                name: string;
            } | null;
            run: {
                /** Format: uuid */
                id: string;
                sport: components["schemas"]["Sport"];
                /** Format: date-time */
                startsAt: string;
                locationText: string;
            } | null;
            game: {
                /** Format: uuid */
                id: string;
                sport: components["schemas"]["Sport"];
            } | null;
            season: {
                /** Format: uuid */
                id: string;
                name: string;
                champion: components["schemas"]["UserSummary"] | null;
            } | null;
        };
        NotificationSettings: {
            disabledKinds: components["schemas"]["NotificationKind"][];
        };
        Credentials: {
            token: string;
            /** Format: uuid */
            userId: string;
        };
        /** @enum {string} */
        BannerColor: "indigo" | "blue" | "teal" | "orange" | "rose" | "purple";
        CurrentUser: {
            /** Format: uuid */
            id: string;
            email: string;
            /** @description Null until profile setup is complete. */
            handle: string | null;
            displayName: string | null;
            avatarUrl: string | null;
            sports: components["schemas"]["Sport"][];
            isPro: boolean;
            proExpiresAt: string | null;
            /** @description Null while `isPro` is false. */
            bannerColor: components["schemas"]["BannerColor"] | null;
            /** @description Oldest pin first, without the pins that Pro expiry hides. */
            pinnedHighlightIds: string[];
            /** Format: date-time */
            createdAt: string;
        };
        /**
         * @description From the side of the viewer: `blocked` means blocked by the viewer.
         * @enum {string}
         */
        Relationship: "self" | "none" | "request_sent" | "request_received" | "friends" | "blocked";
        SeasonTitle: {
            /** @description Null when the season covered every sport. */
            sport: components["schemas"]["Sport"] | null;
            /** Format: date */
            startsOn: string;
            /** Format: date */
            endsOn: string;
            /** @description Null unless the viewer is a member of the squad. */
            season: {
                /** Format: uuid */
                id: string;
                name: string;
                /** Format: uuid */
                squadId: string;
                squadName: string;
            } | null;
        };
        UserProfile: {
            /** Format: uuid */
            id: string;
            handle: string;
            displayName: string;
            avatarUrl: string | null;
            sports: components["schemas"]["Sport"][];
            isPro: boolean;
            /** @description Null while `isPro` is false. */
            bannerColor: components["schemas"]["BannerColor"] | null;
            friendCount: number;
            relationship: components["schemas"]["Relationship"];
            /** @description The seasons that have this user as champion, newest first. */
            titles: components["schemas"]["SeasonTitle"][];
        };
        Block: {
            user: components["schemas"]["UserSummary"];
            /** Format: date-time */
            createdAt: string;
        };
        CareerRecord: {
            gameCount: number;
            winCount: number;
            lossCount: number;
            tieCount: number;
            /** @description Ties are excluded. Null without a win or a loss. */
            winPercentage: number | null;
            /** @description The last 5, newest first. */
            recentOutcomes: components["schemas"]["Outcome"][];
        };
        CareerSplit: {
            gameCount: number;
            winCount: number;
            lossCount: number;
            tieCount: number;
            /** @description Ties are excluded. Null without a win or a loss. */
            winPercentage: number | null;
            /** @description The last 5, newest first. */
            recentOutcomes: components["schemas"]["Outcome"][];
            sport: components["schemas"]["Sport"];
            /** @description Excludes games in which team events gave more than half of the points. */
            averagedGameCount: number;
            /** @description Null when `averagedGameCount` is 0. */
            pointsPerGame: number | null;
            /** @description The average for every statKey of the sport. Each is null when `averagedGameCount` is 0. */
            statsPerGame: {
                [key: string]: number | null;
            };
        };
        Career: {
            overall: components["schemas"]["CareerRecord"];
            /** @description One per sport played, the most played first. */
            splits: components["schemas"]["CareerSplit"][];
        };
        /** @description Consecutive games with the same outcome. */
        Streak: {
            outcome: components["schemas"]["Outcome"];
            gameCount: number;
        };
        PersonalBest: {
            sport: components["schemas"]["Sport"];
            /** @description A statKey of the sport, or `points`. */
            statKey: string;
            value: number;
            /** Format: date-time */
            startedAt: string;
            /** @description The first game with this value. Null unless the viewer may see it. */
            gameId: string | null;
        };
        /** @description The cumulative win percentage after `gameCount` games. */
        WinPercentagePoint: {
            /** Format: date-time */
            startedAt: string;
            gameCount: number;
            winPercentage: number;
        };
        CareerInsights: {
            currentStreak: components["schemas"]["Streak"] | null;
            longestWinStreak: components["schemas"]["Streak"] | null;
            personalBests: components["schemas"]["PersonalBest"][];
            /** @description At most 30 points, oldest first, from the first win or loss to the last game. */
            winPercentageHistory: components["schemas"]["WinPercentagePoint"][];
            /** @description The highest win percentage in at least 5 games on the same team. */
            bestTeammate: {
                user: components["schemas"]["UserSummary"];
                record: components["schemas"]["WinLossRecord"];
            } | null;
            /** @description The viewer's record with and against the user. Null on the viewer's own profile. */
            headToHead: {
                asTeammates: components["schemas"]["WinLossRecord"];
                asOpponents: components["schemas"]["WinLossRecord"];
            } | null;
        };
        Device: {
            token: string;
            /** @enum {string} */
            platform: "ios" | "android";
        };
        FriendRequest: {
            user: components["schemas"]["UserSummary"];
            /** Format: date-time */
            createdAt: string;
        };
        Friendship: {
            /**
             * @description `accepted` when the other user had sent a request too.
             * @enum {string}
             */
            status: "pending" | "accepted";
        };
        LeaderboardEntry: {
            gameCount: number;
            winCount: number;
            lossCount: number;
            tieCount: number;
            /** @description Ties are excluded. Null without a win or a loss. */
            winPercentage: number | null;
            user: components["schemas"]["UserSummary"];
            /** @description Equal win percentages share a rank. Null while `missingGameCount` is above 0. */
            rank: number | null;
            /** @description The number of further games that the player needs to be ranked. */
            missingGameCount: number;
        };
        /** @enum {string} */
        GameStatus: "live" | "final";
        /** @enum {string} */
        GameWinner: "A" | "B" | "tie";
        GameTimer: {
            accumulatedSec: number;
            /** @description Null while paused. */
            runningSince: string | null;
        };
        GamePlayer: {
            /** Format: uuid */
            id: string;
            team: components["schemas"]["Team"];
            user: components["schemas"]["UserSummary"] | null;
            guestId: string | null;
            /** @description Null for a user and for an unnamed guest. */
            guestName: string | null;
            isDeletedUser: boolean;
        };
        /** @description `team` is credited with `points`. For an own goal it is not the player's team. */
        StatEvent: {
            /** Format: uuid */
            id: string;
            sequenceNumber: number;
            playerRef: string | null;
            statKey: string;
            team: components["schemas"]["Team"];
            points: number;
            atSec: number;
        };
        Game: {
            /** Format: uuid */
            id: string;
            sport: components["schemas"]["Sport"];
            status: components["schemas"]["GameStatus"];
            /** @description Null once the host has deleted their account. */
            hostId: string | null;
            squadId: string | null;
            /** @description Null unless the viewer is a member of the squad. */
            squadName: string | null;
            runId: string | null;
            seasonId: string | null;
            scoreA: number;
            scoreB: number;
            /** @description Null while the game is live. */
            winner: components["schemas"]["GameWinner"] | null;
            targetScore: number | null;
            winByTwo: boolean;
            /** Format: date-time */
            startedAt: string;
            host: components["schemas"]["UserSummary"] | null;
            endedAt: string | null;
            /** @description The duration of a final game. A live game has `timer`. */
            elapsedSec: number;
            /** @description Null while the game is live. */
            editableUntil: string | null;
            revision: number;
            timer: components["schemas"]["GameTimer"];
            /** @description In draft order. */
            players: components["schemas"]["GamePlayer"][];
            /** @description Ordered by `sequenceNumber`, then `id`. */
            events: components["schemas"]["StatEvent"][];
            /** @description Whether the viewer may call `DELETE /games/{id}/players/me`. */
            canRemoveSelf: boolean;
        };
        GameSubject: {
            team: components["schemas"]["Team"];
            /** @description Null while the game is live. */
            outcome: components["schemas"]["Outcome"] | null;
            /** @description Null while the game is live. */
            points: number | null;
            /** @description Event count by `statKey`. Empty while the game is live. */
            statCounts: {
                [key: string]: number;
            };
        };
        GameListItem: {
            /** Format: uuid */
            id: string;
            sport: components["schemas"]["Sport"];
            status: components["schemas"]["GameStatus"];
            /** @description Null once the host has deleted their account. */
            hostId: string | null;
            squadId: string | null;
            /** @description Null unless the viewer is a member of the squad. */
            squadName: string | null;
            runId: string | null;
            seasonId: string | null;
            scoreA: number;
            scoreB: number;
            /** @description Null while the game is live. */
            winner: components["schemas"]["GameWinner"] | null;
            targetScore: number | null;
            winByTwo: boolean;
            /** Format: date-time */
            startedAt: string;
            /** @description The `userId` of the query, or else the viewer. Null unless they played. */
            subject: components["schemas"]["GameSubject"] | null;
            /** @description A teammate of the subject, or else another player: a user's first name or a guest's name. Null when `squadName` is set. */
            otherPlayerName: string | null;
            /** @description Whether `otherPlayerName` names an opponent of the subject. */
            isOtherPlayerOpponent: boolean;
        };
        Guest: {
            /** Format: uuid */
            guestId: string;
            guestName: string;
            /** @description The guest's games that the viewer hosted or that belong to the viewer's squads. */
            gameCount: number;
            /**
             * Format: date-time
             * @description The start of the guest's latest game that the viewer hosted.
             */
            lastPlayedAt: string;
            /** @description The viewer's unanswered offer of this guest's games. */
            pendingLinkId: string | null;
        };
        GuestLink: {
            /** Format: uuid */
            id: string;
            /** @enum {string} */
            status: "pending" | "accepted" | "cancelled";
            host: components["schemas"]["UserSummary"];
            user: components["schemas"]["UserSummary"];
            /** Format: uuid */
            guestId: string;
            guestName: string;
            /** @description The number of games that accepting moves, or has moved, to `user`. */
            gameCount: number;
            /** Format: date-time */
            createdAt: string;
        };
        HighlightGame: {
            /** Format: uuid */
            id: string;
            sport: components["schemas"]["Sport"];
            status: components["schemas"]["GameStatus"];
            /** Format: date-time */
            startedAt: string;
            scoreA: number;
            scoreB: number;
            /** @description Null unless the viewer is a member of the squad. */
            squadName: string | null;
        };
        Highlight: {
            /** Format: uuid */
            id: string;
            /**
             * @description Lists hold only uploaded highlights.
             * @enum {string}
             */
            uploadState: "pending" | "uploaded" | "failed";
            /** @description Signed for at least 12 hours, as is `thumbnailUrl`. 404 before the upload. */
            videoUrl: string;
            thumbnailUrl: string;
            durationSec: number;
            /** Format: date-time */
            recordedAt: string;
            game: components["schemas"]["HighlightGame"];
            uploader: components["schemas"]["UserSummary"];
            taggedUsers: components["schemas"]["UserSummary"][];
            /** @description Pinned to the signed-in user's reel. The uploader and tagged users can pin. */
            isPinned: boolean;
        };
        ReelHighlight: {
            /** Format: uuid */
            id: string;
            /**
             * @description Lists hold only uploaded highlights.
             * @enum {string}
             */
            uploadState: "pending" | "uploaded" | "failed";
            /** @description Signed for at least 12 hours, as is `thumbnailUrl`. 404 before the upload. */
            videoUrl: string;
            thumbnailUrl: string;
            durationSec: number;
            /** Format: date-time */
            recordedAt: string;
            game: components["schemas"]["HighlightGame"];
            uploader: components["schemas"]["UserSummary"];
            taggedUsers: components["schemas"]["UserSummary"][];
            /** @description Pinned to the signed-in user's reel. The uploader and tagged users can pin. */
            isPinned: boolean;
            /** @description Pinned by the user whose reel this is. */
            isPinnedByOwner: boolean;
        };
        HighlightUpload: {
            highlight: components["schemas"]["Highlight"];
            /** @description The signed URL of `POST /highlights/{id}/upload`, or null when the clip is already uploaded. */
            uploadUrl: string | null;
        };
        FilmRoomFilters: {
            sports: {
                sport: components["schemas"]["Sport"];
                highlightCount: number;
            }[];
            taggedUsers: {
                user: components["schemas"]["UserSummary"];
                highlightCount: number;
            }[];
        };
        FilmRoomGame: {
            /** Format: uuid */
            id: string;
            sport: components["schemas"]["Sport"];
            status: components["schemas"]["GameStatus"];
            /** Format: date-time */
            startedAt: string;
            scoreA: number;
            scoreB: number;
            /** @description Null unless the viewer is a member of the squad. */
            squadName: string | null;
            highlightCount: number;
        };
        Image: {
            /** Format: uuid */
            id: string;
            url: string;
            width: number;
            height: number;
        };
        /** @enum {string} */
        SquadRole: "admin" | "member";
        Squad: {
            /** Format: uuid */
            id: string;
            name: string;
            photoUrl: string | null;
            /** @description The sport of the most recent game. Null before the first game. */
            sport: components["schemas"]["Sport"] | null;
            memberCount: number;
            /** @description The role of the signed-in user. */
            role: components["schemas"]["SquadRole"];
            timeZone: string;
            /** Format: uuid */
            chatChannelId: string;
            inviteCode: string;
            inviteUrl: string;
            /** Format: date-time */
            createdAt: string;
        };
        SquadMember: {
            user: components["schemas"]["UserSummary"];
            role: components["schemas"]["SquadRole"];
            /** Format: date-time */
            joinedAt: string;
        };
        SquadContributor: {
            gameCount: number;
            winCount: number;
            user: components["schemas"]["UserSummary"];
            /** @description Null when `averagedGameCount` is 0. */
            pointsPerGame: number | null;
            /** @description The games that count toward `pointsPerGame`. */
            averagedGameCount: number;
            /** @description True when `averagedGameCount` is at least 3. */
            isRanked: boolean;
        };
        SquadStats: {
            /** @description Every sport with a final game, most played first. Ignores the filter. */
            sports: components["schemas"]["Sport"][];
            gameCount: number;
            /** @description The sum of the scores of both teams. */
            totalPoints: number;
            /** @description The most wins of any current member. */
            maxWinCount: number;
            /** @description Current members with a game, by points per game. Ranked members come before the others. */
            contributors: components["schemas"]["SquadContributor"][];
            /** @description Null until a ranked contributor has scored. */
            topScorer: components["schemas"]["SquadContributor"] | null;
        };
        SquadPreview: {
            /** Format: uuid */
            id: string;
            name: string;
            photoUrl: string | null;
            /** @description The sport of the most recent game. Null before the first game. */
            sport: components["schemas"]["Sport"] | null;
            memberCount: number;
        };
        InvitePreview: {
            /** Format: uuid */
            id: string;
            name: string;
            photoUrl: string | null;
            /** @description The sport of the most recent game. Null before the first game. */
            sport: components["schemas"]["Sport"] | null;
            memberCount: number;
            /** @description True when the signed-in user is already a member. */
            isMember: boolean;
        };
        SquadInvite: {
            user: components["schemas"]["UserSummary"];
            inviter: components["schemas"]["UserSummary"];
            /** Format: date-time */
            createdAt: string;
        };
        ReceivedInvite: {
            squad: components["schemas"]["SquadPreview"];
            inviter: components["schemas"]["UserSummary"];
            /** Format: date-time */
            createdAt: string;
        };
        LeagueInterest: {
            isInterested: boolean;
        };
        Message: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            channelId: string;
            /** @description Starts at 1 in each channel and has no gaps. */
            sequenceNumber: number;
            /**
             * @description `hidden`: the viewer blocked the sender. Only a `visible` message has a sender, text or image.
             * @enum {string}
             */
            status: "visible" | "deleted" | "hidden";
            sender: components["schemas"]["UserSummary"] | null;
            text: string;
            image: components["schemas"]["Image"] | null;
            /** Format: date-time */
            createdAt: string;
        };
        MessagePage: {
            items: components["schemas"]["Message"][];
            nextCursor: string | null;
            /** @description Changes when messages fetched earlier may be stale: after a deletion, a block, an unblock, a change of a sender's name or avatar, or a renewal of image URLs. A client that holds messages of another version replaces them with the latest page. */
            historyVersion: string;
        };
        Channel: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            squadId: string;
            /** @description The latest visible message. */
            lastMessage: components["schemas"]["Message"] | null;
            lastReadSequenceNumber: number;
            /** @description 100 means 100 or more. */
            unreadCount: number;
            isMuted: boolean;
        };
        /** @enum {string} */
        Store: "app_store" | "google_play";
        /** @enum {string} */
        ReportSubjectType: "user" | "message" | "highlight";
        /** @enum {string} */
        ReportReason: "spam" | "harassment" | "hate_speech" | "sexual_content" | "violence" | "impersonation" | "other";
        Report: {
            /** Format: uuid */
            id: string;
            subjectType: components["schemas"]["ReportSubjectType"];
            /** Format: uuid */
            subjectId: string;
            reason: components["schemas"]["ReportReason"];
            note: string;
            /** Format: date-time */
            createdAt: string;
        };
        RosterRecord: {
            sport: components["schemas"]["Sport"];
            winCount: number;
            lossCount: number;
        };
        RosterEntry: {
            /** @description Null for a guest. */
            user: components["schemas"]["UserSummary"] | null;
            guestId: string | null;
            guestName: string | null;
            /** @description The viewer's squads that the user is in, or that the guest played for. */
            squadIds: string[];
            /** @description The start of a user's latest recent game with the viewer, or of a guest's latest recent appearance. */
            lastPlayedAt: string | null;
            /** @description One per sport played. A guest's covers the recent appearances only. */
            records: components["schemas"]["RosterRecord"][];
        };
        /** @enum {string} */
        RunStatus: "scheduled" | "played" | "cancelled" | "didnt_happen";
        /** @enum {string} */
        RsvpAnswer: "going" | "maybe" | "out";
        Rsvp: {
            user: components["schemas"]["UserSummary"];
            answer: components["schemas"]["RsvpAnswer"];
            /** @description Starts at 1. Null unless a `going` answer is waitlisted. */
            waitlistPosition: number | null;
        };
        RunSummary: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            squadId: string;
            squadName: string;
            sport: components["schemas"]["Sport"];
            /** Format: date-time */
            startsAt: string;
            locationText: string;
            status: components["schemas"]["RunStatus"];
            isOverdue: boolean;
            repeatsWeekly: boolean;
            capacity: number | null;
            /** @description The guests, and the members who are going and not waitlisted. */
            headcount: number;
            /** @description The first three members in the headcount. */
            firstGoingUsers: components["schemas"]["UserSummary"][];
            viewerAnswer: components["schemas"]["RsvpAnswer"] | null;
            /** @description Starts at 1. Null unless a `going` answer is waitlisted. */
            viewerWaitlistPosition: number | null;
        };
        Run: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            squadId: string;
            squadName: string;
            sport: components["schemas"]["Sport"];
            /** Format: date-time */
            startsAt: string;
            locationText: string;
            status: components["schemas"]["RunStatus"];
            isOverdue: boolean;
            repeatsWeekly: boolean;
            capacity: number | null;
            /** @description The guests, and the members who are going and not waitlisted. */
            headcount: number;
            /** @description The first three members in the headcount. */
            firstGoingUsers: components["schemas"]["UserSummary"][];
            viewerAnswer: components["schemas"]["RsvpAnswer"] | null;
            /** @description Starts at 1. Null unless a `going` answer is waitlisted. */
            viewerWaitlistPosition: number | null;
            /** @description Null after the host deleted their account. */
            host: components["schemas"]["UserSummary"] | null;
            lat: number | null;
            lng: number | null;
            note: string | null;
            guestCount: number;
            /** @description The start that the weekly series assigns to the week after this run. Null without a series. */
            nextWeekStartsAt: string | null;
            /** @description The answers of current members, in the order in which they were given. */
            rsvps: components["schemas"]["Rsvp"][];
            membersWithoutRsvp: components["schemas"]["UserSummary"][];
            /** @description The first game of the run. */
            gameId: string | null;
            gameCount: number;
            /** @description True for the host and for squad admins, who may edit, cancel and resolve. */
            canManage: boolean;
        };
        RunRecapPlayer: {
            gameCount: number;
            winCount: number;
            lossCount: number;
            tieCount: number;
            /** @description Ties are excluded. Null without a win or a loss. */
            winPercentage: number | null;
            /** @description Null for a guest. */
            user: components["schemas"]["UserSummary"] | null;
            guestId: string | null;
            /** @description Null for a user and for an unnamed guest. */
            guestName: string | null;
            points: number;
        };
        RunRecap: {
            /** @description The last 100 final games, in order of play. */
            games: components["schemas"]["GameListItem"][];
            /** @description Ordered by wins, then fewer losses, then points. */
            players: components["schemas"]["RunRecapPlayer"][];
            /** @description Several after a tie on points. Empty when no player scored. */
            topScorers: components["schemas"]["RunRecapPlayer"][];
        };
        /**
         * @description `upcoming`: runs of every status, cancelled included, until 3 hours after their start, earliest first. `mine`: upcoming runs that the viewer hosts or answered `going` or `maybe`. `past`: runs that are no longer upcoming, latest first. `overdue`: past runs that the viewer hosts and that are still `scheduled`.
         * @enum {string}
         */
        RunFilter: "upcoming" | "mine" | "overdue" | "past";
        /**
         * @description `following` also covers every later run of a weekly series.
         * @enum {string}
         */
        RunScope: "single" | "following";
        Standing: {
            gameCount: number;
            winCount: number;
            lossCount: number;
            tieCount: number;
            /** @description Ties are excluded. Null without a win or a loss. */
            winPercentage: number | null;
            /** @description Players with equal wins, win percentage and games share a rank. */
            rank: number;
            /** @description Null for a user who was deleted after the season ended. */
            user: components["schemas"]["UserSummary"] | null;
        };
        SeasonProgress: {
            /**
             * @description `upcoming` before `startsOn`; `overdue` after `endsOn`.
             * @enum {string}
             */
            phase: "upcoming" | "in_progress" | "overdue";
            /** @description The days from today to `endsOn`: 0 on the last day and after it. */
            remainingDayCount: number;
            /** @description The share of the days that are over, from 0 to 1. */
            elapsedFraction: number;
        };
        SeasonSummary: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            squadId: string;
            squadName: string;
            name: string;
            /** @description Null when the season covers every sport. */
            sport: components["schemas"]["Sport"] | null;
            /** Format: date */
            startsOn: string;
            /** Format: date */
            endsOn: string;
            /** @enum {string} */
            status: "active" | "ended";
            endedAt: string | null;
            gameCount: number;
            /** @description As of today in the squad's time zone. Null once ended. */
            progress: components["schemas"]["SeasonProgress"] | null;
            championUserId: string | null;
            /** @description Null while active, and for a season that ended without standings. */
            champion: components["schemas"]["Standing"] | null;
        };
        Season: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            squadId: string;
            squadName: string;
            name: string;
            /** @description Null when the season covers every sport. */
            sport: components["schemas"]["Sport"] | null;
            /** Format: date */
            startsOn: string;
            /** Format: date */
            endsOn: string;
            /** @enum {string} */
            status: "active" | "ended";
            endedAt: string | null;
            gameCount: number;
            /** @description As of today in the squad's time zone. Null once ended. */
            progress: components["schemas"]["SeasonProgress"] | null;
            championUserId: string | null;
            /** @description Null while active, and for a season that ended without standings. */
            champion: components["schemas"]["Standing"] | null;
            /** @description Every user who played in the season, by wins, then win percentage, then fewer games. */
            standings: components["schemas"]["Standing"][];
            /** @description The live games that fit the season, which ending it now would leave out. */
            liveGameCount: number;
        };
        ClientFrame: {
            /**
             * @description Answered by `pong`, after every earlier frame has been handled.
             * @constant
             */
            type: "ping";
        } | {
            /** Format: uuid */
            id: string;
            text: string;
            imageId?: string | null;
            /**
             * @description Answered by `message.new` or `error`. Safe to repeat with one `id`.
             * @constant
             */
            type: "message.send";
            /** Format: uuid */
            channelId: string;
        };
        ServerFrame: {
            /**
             * @description The first frame. Fetch what was missed after it arrives.
             * @constant
             */
            type: "ready";
        } | {
            /** @constant */
            type: "pong";
        } | {
            /** @constant */
            type: "error";
            /** @description The `id` of the rejected frame, if it had a valid one. */
            id: string | null;
            code: components["schemas"]["ErrorCode"];
            /** @description For developers. Clients choose the text that users see from `code`. */
            message: string;
            /** @description A message by dotted field path. */
            fieldErrors?: {
                [key: string]: string;
            };
        } | {
            /**
             * @description Can repeat for one message.
             * @constant
             */
            type: "message.new";
            message: components["schemas"]["Message"];
        } | {
            /** @constant */
            type: "message.deleted";
            message: components["schemas"]["Message"];
        } | {
            /** @constant */
            type: "game.updated";
            /** Format: uuid */
            gameId: string;
            /** @enum {string} */
            status: "live" | "final" | "deleted";
        } | {
            /** @constant */
            type: "highlights.updated";
            /** Format: uuid */
            gameId: string;
        } | {
            /** @constant */
            type: "run.updated";
            /** Format: uuid */
            runId: string;
            /** Format: uuid */
            squadId: string;
        } | {
            /** @constant */
            type: "season.updated";
            /** Format: uuid */
            seasonId: string;
            /** Format: uuid */
            squadId: string;
        } | {
            /** @constant */
            type: "squad.updated";
            /** Format: uuid */
            squadId: string;
        } | {
            /** @constant */
            type: "friends.updated";
        } | {
            /** @constant */
            type: "channel.updated";
            /** Format: uuid */
            channelId: string;
        } | {
            /** @constant */
            type: "notification.new";
            /** Format: uuid */
            notificationId: string;
        } | {
            /** @constant */
            type: "notifications.updated";
        };
    };
    responses: never;
    parameters: never;
    requestBodies: never;
    headers: never;
    pathItems: never;
}
export type ErrorCodeInput = components['schemas']['ErrorCodeInput'];
export type ErrorResponseInput = components['schemas']['ErrorResponseInput'];
export type SportInput = components['schemas']['SportInput'];
export type TeamInput = components['schemas']['TeamInput'];
export type OutcomeInput = components['schemas']['OutcomeInput'];
export type WinLossRecordInput = components['schemas']['WinLossRecordInput'];
export type UserSummaryInput = components['schemas']['UserSummaryInput'];
export type NotificationKindInput = components['schemas']['NotificationKindInput'];
export type NotificationInput = components['schemas']['NotificationInput'];
export type NotificationSettingsInput = components['schemas']['NotificationSettingsInput'];
export type CredentialsInput = components['schemas']['CredentialsInput'];
export type BannerColorInput = components['schemas']['BannerColorInput'];
export type CurrentUserInput = components['schemas']['CurrentUserInput'];
export type RelationshipInput = components['schemas']['RelationshipInput'];
export type SeasonTitleInput = components['schemas']['SeasonTitleInput'];
export type UserProfileInput = components['schemas']['UserProfileInput'];
export type BlockInput = components['schemas']['BlockInput'];
export type CareerRecordInput = components['schemas']['CareerRecordInput'];
export type CareerSplitInput = components['schemas']['CareerSplitInput'];
export type CareerInput = components['schemas']['CareerInput'];
export type StreakInput = components['schemas']['StreakInput'];
export type PersonalBestInput = components['schemas']['PersonalBestInput'];
export type WinPercentagePointInput = components['schemas']['WinPercentagePointInput'];
export type CareerInsightsInput = components['schemas']['CareerInsightsInput'];
export type DeviceInput = components['schemas']['DeviceInput'];
export type FriendRequestInput = components['schemas']['FriendRequestInput'];
export type FriendshipInput = components['schemas']['FriendshipInput'];
export type LeaderboardEntryInput = components['schemas']['LeaderboardEntryInput'];
export type GameStatusInput = components['schemas']['GameStatusInput'];
export type GameWinnerInput = components['schemas']['GameWinnerInput'];
export type GameTimerInput = components['schemas']['GameTimerInput'];
export type GamePlayerInput = components['schemas']['GamePlayerInput'];
export type StatEventInput = components['schemas']['StatEventInput'];
export type GameInput = components['schemas']['GameInput'];
export type GameSubjectInput = components['schemas']['GameSubjectInput'];
export type GameListItemInput = components['schemas']['GameListItemInput'];
export type GuestInput = components['schemas']['GuestInput'];
export type GuestLinkInput = components['schemas']['GuestLinkInput'];
export type HighlightGameInput = components['schemas']['HighlightGameInput'];
export type HighlightInput = components['schemas']['HighlightInput'];
export type ReelHighlightInput = components['schemas']['ReelHighlightInput'];
export type HighlightUploadInput = components['schemas']['HighlightUploadInput'];
export type FilmRoomFiltersInput = components['schemas']['FilmRoomFiltersInput'];
export type FilmRoomGameInput = components['schemas']['FilmRoomGameInput'];
export type ImageInput = components['schemas']['ImageInput'];
export type SquadRoleInput = components['schemas']['SquadRoleInput'];
export type SquadInput = components['schemas']['SquadInput'];
export type SquadMemberInput = components['schemas']['SquadMemberInput'];
export type SquadContributorInput = components['schemas']['SquadContributorInput'];
export type SquadStatsInput = components['schemas']['SquadStatsInput'];
export type SquadPreviewInput = components['schemas']['SquadPreviewInput'];
export type InvitePreviewInput = components['schemas']['InvitePreviewInput'];
export type SquadInviteInput = components['schemas']['SquadInviteInput'];
export type ReceivedInviteInput = components['schemas']['ReceivedInviteInput'];
export type LeagueInterestInput = components['schemas']['LeagueInterestInput'];
export type MessageInput = components['schemas']['MessageInput'];
export type MessagePageInput = components['schemas']['MessagePageInput'];
export type ChannelInput = components['schemas']['ChannelInput'];
export type StoreInput = components['schemas']['StoreInput'];
export type ReportSubjectTypeInput = components['schemas']['ReportSubjectTypeInput'];
export type ReportReasonInput = components['schemas']['ReportReasonInput'];
export type ReportInput = components['schemas']['ReportInput'];
export type RosterRecordInput = components['schemas']['RosterRecordInput'];
export type RosterEntryInput = components['schemas']['RosterEntryInput'];
export type RunStatusInput = components['schemas']['RunStatusInput'];
export type RsvpAnswerInput = components['schemas']['RsvpAnswerInput'];
export type RsvpInput = components['schemas']['RsvpInput'];
export type RunSummaryInput = components['schemas']['RunSummaryInput'];
export type RunInput = components['schemas']['RunInput'];
export type RunRecapPlayerInput = components['schemas']['RunRecapPlayerInput'];
export type RunRecapInput = components['schemas']['RunRecapInput'];
export type RunFilterInput = components['schemas']['RunFilterInput'];
export type RunScopeInput = components['schemas']['RunScopeInput'];
export type StandingInput = components['schemas']['StandingInput'];
export type SeasonProgressInput = components['schemas']['SeasonProgressInput'];
export type SeasonSummaryInput = components['schemas']['SeasonSummaryInput'];
export type SeasonInput = components['schemas']['SeasonInput'];
export type ClientFrameInput = components['schemas']['ClientFrameInput'];
export type ServerFrameInput = components['schemas']['ServerFrameInput'];
export type ErrorCode = components['schemas']['ErrorCode'];
export type ErrorResponse = components['schemas']['ErrorResponse'];
export type Sport = components['schemas']['Sport'];
export type Team = components['schemas']['Team'];
export type Outcome = components['schemas']['Outcome'];
export type WinLossRecord = components['schemas']['WinLossRecord'];
export type UserSummary = components['schemas']['UserSummary'];
export type NotificationKind = components['schemas']['NotificationKind'];
export type Notification = components['schemas']['Notification'];
export type NotificationSettings = components['schemas']['NotificationSettings'];
export type Credentials = components['schemas']['Credentials'];
export type BannerColor = components['schemas']['BannerColor'];
export type CurrentUser = components['schemas']['CurrentUser'];
export type Relationship = components['schemas']['Relationship'];
export type SeasonTitle = components['schemas']['SeasonTitle'];
export type UserProfile = components['schemas']['UserProfile'];
export type Block = components['schemas']['Block'];
export type CareerRecord = components['schemas']['CareerRecord'];
export type CareerSplit = components['schemas']['CareerSplit'];
export type Career = components['schemas']['Career'];
export type Streak = components['schemas']['Streak'];
export type PersonalBest = components['schemas']['PersonalBest'];
export type WinPercentagePoint = components['schemas']['WinPercentagePoint'];
export type CareerInsights = components['schemas']['CareerInsights'];
export type Device = components['schemas']['Device'];
export type FriendRequest = components['schemas']['FriendRequest'];
export type Friendship = components['schemas']['Friendship'];
export type LeaderboardEntry = components['schemas']['LeaderboardEntry'];
export type GameStatus = components['schemas']['GameStatus'];
export type GameWinner = components['schemas']['GameWinner'];
export type GameTimer = components['schemas']['GameTimer'];
export type GamePlayer = components['schemas']['GamePlayer'];
export type StatEvent = components['schemas']['StatEvent'];
export type Game = components['schemas']['Game'];
export type GameSubject = components['schemas']['GameSubject'];
export type GameListItem = components['schemas']['GameListItem'];
export type Guest = components['schemas']['Guest'];
export type GuestLink = components['schemas']['GuestLink'];
export type HighlightGame = components['schemas']['HighlightGame'];
export type Highlight = components['schemas']['Highlight'];
export type ReelHighlight = components['schemas']['ReelHighlight'];
export type HighlightUpload = components['schemas']['HighlightUpload'];
export type FilmRoomFilters = components['schemas']['FilmRoomFilters'];
export type FilmRoomGame = components['schemas']['FilmRoomGame'];
export type Image = components['schemas']['Image'];
export type SquadRole = components['schemas']['SquadRole'];
export type Squad = components['schemas']['Squad'];
export type SquadMember = components['schemas']['SquadMember'];
export type SquadContributor = components['schemas']['SquadContributor'];
export type SquadStats = components['schemas']['SquadStats'];
export type SquadPreview = components['schemas']['SquadPreview'];
export type InvitePreview = components['schemas']['InvitePreview'];
export type SquadInvite = components['schemas']['SquadInvite'];
export type ReceivedInvite = components['schemas']['ReceivedInvite'];
export type LeagueInterest = components['schemas']['LeagueInterest'];
export type Message = components['schemas']['Message'];
export type MessagePage = components['schemas']['MessagePage'];
export type Channel = components['schemas']['Channel'];
export type Store = components['schemas']['Store'];
export type ReportSubjectType = components['schemas']['ReportSubjectType'];
export type ReportReason = components['schemas']['ReportReason'];
export type Report = components['schemas']['Report'];
export type RosterRecord = components['schemas']['RosterRecord'];
export type RosterEntry = components['schemas']['RosterEntry'];
export type RunStatus = components['schemas']['RunStatus'];
export type RsvpAnswer = components['schemas']['RsvpAnswer'];
export type Rsvp = components['schemas']['Rsvp'];
export type RunSummary = components['schemas']['RunSummary'];
export type Run = components['schemas']['Run'];
export type RunRecapPlayer = components['schemas']['RunRecapPlayer'];
export type RunRecap = components['schemas']['RunRecap'];
export type RunFilter = components['schemas']['RunFilter'];
export type RunScope = components['schemas']['RunScope'];
export type Standing = components['schemas']['Standing'];
export type SeasonProgress = components['schemas']['SeasonProgress'];
export type SeasonSummary = components['schemas']['SeasonSummary'];
export type Season = components['schemas']['Season'];
export type ClientFrame = components['schemas']['ClientFrame'];
export type ServerFrame = components['schemas']['ServerFrame'];
export type $defs = Record<string, never>;
export type operations = Record<string, never>;
