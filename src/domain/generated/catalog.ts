// Generated from server/openapi.json by `npm run api:generate`. Do not edit.

export const SPORTS = [
  "basketball",
  "soccer",
  "volleyball",
  "pickleball",
  "football",
  "ultimate"
] as const;

export const SPORT_CONFIGS = {
  "basketball": {
    "label": "Basketball",
    "timerMinutes": 20,
    "defaultTargetScore": null,
    "teamPointValues": [
      1,
      2,
      3
    ],
    "statTypes": [
      {
        "key": "one_pointer",
        "label": "1-pointer",
        "abbreviation": "1PT",
        "points": 1
      },
      {
        "key": "two_pointer",
        "label": "2-pointer",
        "abbreviation": "2PT",
        "points": 2
      },
      {
        "key": "three_pointer",
        "label": "3-pointer",
        "abbreviation": "3PT",
        "points": 3
      },
      {
        "key": "rebound",
        "label": "Rebound",
        "abbreviation": "REB",
        "points": 0
      },
      {
        "key": "assist",
        "label": "Assist",
        "abbreviation": "AST",
        "points": 0
      },
      {
        "key": "steal",
        "label": "Steal",
        "abbreviation": "STL",
        "points": 0
      },
      {
        "key": "block",
        "label": "Block",
        "abbreviation": "BLK",
        "points": 0
      },
      {
        "key": "turnover",
        "label": "Turnover",
        "abbreviation": "TO",
        "points": 0,
        "isNegative": true
      },
      {
        "key": "foul",
        "label": "Foul",
        "abbreviation": "PF",
        "points": 0,
        "isNegative": true
      }
    ]
  },
  "soccer": {
    "label": "Soccer",
    "timerMinutes": 30,
    "defaultTargetScore": null,
    "teamPointValues": [
      1
    ],
    "statTypes": [
      {
        "key": "goal",
        "label": "Goal",
        "abbreviation": "G",
        "points": 1
      },
      {
        "key": "own_goal",
        "label": "Own goal",
        "abbreviation": "OG",
        "points": 1,
        "creditsOpponent": true,
        "isNegative": true
      },
      {
        "key": "assist",
        "label": "Assist",
        "abbreviation": "AST",
        "points": 0
      },
      {
        "key": "shot",
        "label": "Shot",
        "abbreviation": "SH",
        "points": 0
      },
      {
        "key": "save",
        "label": "Save",
        "abbreviation": "SV",
        "points": 0
      },
      {
        "key": "tackle",
        "label": "Tackle",
        "abbreviation": "TKL",
        "points": 0
      }
    ]
  },
  "volleyball": {
    "label": "Volleyball",
    "timerMinutes": 25,
    "defaultTargetScore": 25,
    "teamPointValues": [
      1
    ],
    "statTypes": [
      {
        "key": "kill",
        "label": "Kill",
        "abbreviation": "K",
        "points": 1
      },
      {
        "key": "ace",
        "label": "Ace",
        "abbreviation": "ACE",
        "points": 1
      },
      {
        "key": "block",
        "label": "Block",
        "abbreviation": "BLK",
        "points": 1
      },
      {
        "key": "unforced_error",
        "label": "Error",
        "abbreviation": "ERR",
        "points": 1,
        "creditsOpponent": true,
        "isNegative": true
      },
      {
        "key": "assist",
        "label": "Assist",
        "abbreviation": "AST",
        "points": 0
      },
      {
        "key": "dig",
        "label": "Dig",
        "abbreviation": "DIG",
        "points": 0
      }
    ]
  },
  "pickleball": {
    "label": "Pickleball",
    "timerMinutes": 15,
    "defaultTargetScore": 11,
    "teamPointValues": [
      1
    ],
    "statTypes": [
      {
        "key": "point",
        "label": "Point",
        "abbreviation": "PT",
        "points": 1
      },
      {
        "key": "ace",
        "label": "Ace",
        "abbreviation": "ACE",
        "points": 1
      },
      {
        "key": "side_out_won",
        "label": "Side out won",
        "abbreviation": "SO",
        "points": 0
      },
      {
        "key": "service_fault",
        "label": "Service fault",
        "abbreviation": "FLT",
        "points": 0,
        "isNegative": true
      }
    ]
  },
  "football": {
    "label": "Football",
    "timerMinutes": 40,
    "defaultTargetScore": null,
    "teamPointValues": [
      1,
      2,
      6
    ],
    "statTypes": [
      {
        "key": "touchdown",
        "label": "Touchdown",
        "abbreviation": "TD",
        "points": 6
      },
      {
        "key": "extra_point",
        "label": "Extra point",
        "abbreviation": "XP",
        "points": 1
      },
      {
        "key": "two_point_conversion",
        "label": "2-pt conversion",
        "abbreviation": "2PC",
        "points": 2
      },
      {
        "key": "field_goal",
        "label": "Field goal",
        "abbreviation": "FG",
        "points": 3
      },
      {
        "key": "safety",
        "label": "Safety",
        "abbreviation": "SAF",
        "points": 2
      },
      {
        "key": "touchdown_pass",
        "label": "TD pass",
        "abbreviation": "TDP",
        "points": 0
      },
      {
        "key": "reception",
        "label": "Reception",
        "abbreviation": "REC",
        "points": 0
      },
      {
        "key": "interception",
        "label": "Interception",
        "abbreviation": "INT",
        "points": 0
      },
      {
        "key": "sack",
        "label": "Sack",
        "abbreviation": "SCK",
        "points": 0
      }
    ]
  },
  "ultimate": {
    "label": "Ultimate",
    "timerMinutes": 40,
    "defaultTargetScore": null,
    "teamPointValues": [
      1
    ],
    "statTypes": [
      {
        "key": "goal",
        "label": "Goal",
        "abbreviation": "G",
        "points": 1
      },
      {
        "key": "callahan",
        "label": "Callahan",
        "abbreviation": "CAL",
        "points": 1
      },
      {
        "key": "assist",
        "label": "Assist",
        "abbreviation": "AST",
        "points": 0
      },
      {
        "key": "block",
        "label": "Block",
        "abbreviation": "BLK",
        "points": 0
      },
      {
        "key": "drop",
        "label": "Drop",
        "abbreviation": "DRP",
        "points": 0,
        "isNegative": true
      },
      {
        "key": "throwaway",
        "label": "Throwaway",
        "abbreviation": "TA",
        "points": 0,
        "isNegative": true
      }
    ]
  }
} as const;

export const TEAM_POINTS_STAT_KEY = "team_points" as const;

export const LIMITS = {
  "signIn": {
    "codeLength": 6,
    "codeLifetimeMinutes": 10,
    "maxAttemptCount": 5,
    "maxHourlyCodesPerEmail": 10,
    "maxHourlyCodesPerIpAddress": 200,
    "tokenIdleLifetimeDays": 90
  },
  "request": {
    "maxBodyBytes": 262144,
    "maxFrameBytes": 16384
  },
  "page": {
    "defaultSize": 50,
    "maxSize": 100
  },
  "email": {
    "maxLength": 254
  },
  "handle": {
    "minLength": 3,
    "maxLength": 20,
    "pattern": "^[a-z0-9_.]*$"
  },
  "name": {
    "maxLength": 40
  },
  "search": {
    "minLength": 2,
    "maxResultCount": 20
  },
  "friends": {
    "maxCount": 1000,
    "minRankedGameCount": 5
  },
  "game": {
    "maxPlayerCount": 60,
    "maxEventCount": 3000,
    "maxEventsPerRequest": 500,
    "maxTargetScore": 999,
    "maxTeamEventPoints": 999,
    "editWindowHours": 24
  },
  "squad": {
    "minNameLength": 2,
    "maxNameLength": 40,
    "maxMemberCount": 500,
    "minTopScorerGameCount": 3,
    "inviteCodeLength": 8
  },
  "message": {
    "maxLength": 2000
  },
  "report": {
    "maxNoteLength": 500
  },
  "run": {
    "maxLocationLength": 200,
    "maxNoteLength": 500,
    "maxCapacity": 500,
    "maxGuestCount": 50,
    "overdueAfterHours": 3,
    "openAheadDays": 7
  },
  "season": {
    "maxNameLength": 40
  },
  "image": {
    "maxBytes": 10485760,
    "maxPixelCount": 50000000
  },
  "highlight": {
    "durationToleranceSec": 1,
    "proGracePeriodDays": 7
  },
  "plans": {
    "free": {
      "maxHighlightsPerGame": 3,
      "maxClipDurationSec": 15,
      "maxClipBytes": 26214400,
      "maxPinCount": 3
    },
    "pro": {
      "maxHighlightsPerGame": 10,
      "maxClipDurationSec": 60,
      "maxClipBytes": 104857600,
      "maxPinCount": 12
    }
  }
} as const;
