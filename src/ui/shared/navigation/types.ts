import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { HighlightSource } from '@domain/highlights';

export type SquadTab = 'chat' | 'runs' | 'stats' | 'members' | 'seasons';

export type PaywallReason = 'highlightLimit' | 'pinLimit' | 'filmRoom' | 'bannerColor';

export type TabParams = {
  Home: undefined;
  Schedule: undefined;
  Squads: undefined;
  Leagues: undefined;
  Profile: undefined;
};

export type StackParams = {
  SignIn: undefined;
  VerifyCode: { email: string };
  Tabs: NavigatorScreenParams<TabParams> | undefined;

  /** `screen` with `initial: false` opens the draft step, above the sport step. */
  StartGame: { squadId?: string; runId?: string; screen?: 'Draft'; initial?: false } | undefined;
  NextGame: { gameId: string };
  Game: { gameId: string };
  GameEditor: { gameId: string };
  AddPlayers: { gameId: string };
  /** Without a filter, the log holds the games that the user hosted or played. */
  GameLog: { userId?: string; squadId?: string; seasonId?: string } | undefined;

  PlayerProfile: { userId: string };
  EditProfile: undefined;
  Friends: undefined;
  Leaderboard: undefined;
  Guests: { tab: 'incoming' } | undefined;

  SquadDetail: { squadId: string; tab?: SquadTab };
  SquadEditor: { squadId: string } | undefined;
  SquadInvite: { squadId: string };
  JoinSquad: { inviteCode: string } | undefined;
  ImageViewer: { uri: string; senderName: string; createdAt: string };
  SeasonEditor: { squadId: string; seasonId?: string };
  EndSeason: { seasonId: string };
  SeasonDetail: { seasonId: string };

  RunDetail: { runId: string };
  RunEditor: { runId?: string; squadId?: string } | undefined;
  RunRecap: { runId: string };

  HighlightCapture: { gameId: string };
  HighlightList: { source: HighlightSource };
  HighlightPlayer: { source: HighlightSource; highlightId: string };
  FilmRoom: undefined;
  Paywall: { reason: PaywallReason } | undefined;

  Notifications: undefined;
  Settings: undefined;
  NotificationSettings: undefined;
  BlockedUsers: undefined;
};

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;
