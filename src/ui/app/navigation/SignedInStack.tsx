import { memo, type ReactNode } from 'react';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { ImageViewerScreen } from '@ui/features/chat/screens/ImageViewerScreen';
import { BlockedUsersScreen } from '@ui/features/friends/screens/BlockedUsersScreen';
import { FriendsScreen } from '@ui/features/friends/screens/FriendsScreen';
import { GuestsScreen } from '@ui/features/friends/screens/GuestsScreen';
import { LeaderboardScreen } from '@ui/features/friends/screens/LeaderboardScreen';
import { AddPlayersScreen } from '@ui/features/gameEditor/screens/AddPlayersScreen';
import { GameEditorScreen } from '@ui/features/gameEditor/screens/GameEditorScreen';
import { GameLogScreen } from '@ui/features/gameLog/screens/GameLogScreen';
import { FilmRoomScreen } from '@ui/features/highlights/screens/FilmRoomScreen';
import { HighlightCaptureScreen } from '@ui/features/highlights/screens/HighlightCaptureScreen';
import { HighlightListScreen } from '@ui/features/highlights/screens/HighlightListScreen';
import { HighlightPlayerScreen } from '@ui/features/highlights/screens/HighlightPlayerScreen';
import { NotificationSettingsScreen } from '@ui/features/notifications/screens/NotificationSettingsScreen';
import { NotificationsScreen } from '@ui/features/notifications/screens/NotificationsScreen';
import { PaywallScreen } from '@ui/features/pro/screens/PaywallScreen';
import { PlayerProfileScreen } from '@ui/features/profile/screens/PlayerProfileScreen';
import { EditProfileScreen } from '@ui/features/profileEditor/screens/EditProfileScreen';
import { RunDetailScreen } from '@ui/features/runs/screens/RunDetailScreen';
import { RunEditorScreen } from '@ui/features/runs/screens/RunEditorScreen';
import { RunRecapScreen } from '@ui/features/runs/screens/RunRecapScreen';
import { EndSeasonScreen } from '@ui/features/seasons/screens/EndSeasonScreen';
import { SeasonDetailScreen } from '@ui/features/seasons/screens/SeasonDetailScreen';
import { SeasonEditorScreen } from '@ui/features/seasons/screens/SeasonEditorScreen';
import { SettingsScreen } from '@ui/features/settings/screens/SettingsScreen';
import { JoinSquadScreen } from '@ui/features/squads/screens/JoinSquadScreen';
import { SquadEditorScreen } from '@ui/features/squads/screens/SquadEditorScreen';
import { SquadInviteScreen } from '@ui/features/squads/screens/SquadInviteScreen';
import { NextGameScreen } from '@ui/features/startGame/screens/NextGameScreen';
import { StartGameScreen } from '@ui/features/startGame/screens/StartGameScreen';
import { GameRoute } from './GameRoute';
import { SquadDetailRoute } from './SquadDetailRoute';
import { DEFAULT_SCREEN_OPTIONS, Stack } from './stack';
import { ignoreClosedScreens } from './stackRouter';
import { TabNavigator } from './TabNavigator';

// A native modal presentation would cover sheets and toasts, so these differ only in their animation.
const MODAL_OPTIONS: NativeStackNavigationOptions = { animation: 'slide_from_bottom' };
const FULL_SCREEN_OPTIONS: NativeStackNavigationOptions = {
  animation: 'fade',
  orientation: 'default',
  fullScreenGestureEnabled: false,
};

/** With Metro's inline requires, `getComponent` loads a screen's module when the screen first opens. */
export const SignedInStack = memo(function SignedInStack(): ReactNode {
  return (
    <Stack.Navigator screenOptions={DEFAULT_SCREEN_OPTIONS} UNSTABLE_router={ignoreClosedScreens}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="StartGame" getComponent={() => StartGameScreen} options={MODAL_OPTIONS} />
      <Stack.Screen name="NextGame" getComponent={() => NextGameScreen} />
      <Stack.Screen name="Game" getComponent={() => GameRoute} />
      <Stack.Screen name="GameEditor" getComponent={() => GameEditorScreen} />
      <Stack.Screen name="AddPlayers" getComponent={() => AddPlayersScreen} />
      <Stack.Screen name="GameLog" getComponent={() => GameLogScreen} />
      <Stack.Screen name="PlayerProfile" getComponent={() => PlayerProfileScreen} />
      <Stack.Screen name="EditProfile" getComponent={() => EditProfileScreen} />
      <Stack.Screen name="Friends" getComponent={() => FriendsScreen} />
      <Stack.Screen name="Leaderboard" getComponent={() => LeaderboardScreen} />
      <Stack.Screen name="Guests" getComponent={() => GuestsScreen} />
      <Stack.Screen name="SquadDetail" getComponent={() => SquadDetailRoute} />
      <Stack.Screen name="SquadEditor" getComponent={() => SquadEditorScreen} options={MODAL_OPTIONS} />
      <Stack.Screen name="SquadInvite" getComponent={() => SquadInviteScreen} />
      <Stack.Screen name="JoinSquad" getComponent={() => JoinSquadScreen} />
      <Stack.Screen name="ImageViewer" getComponent={() => ImageViewerScreen} options={FULL_SCREEN_OPTIONS} />
      <Stack.Screen name="SeasonEditor" getComponent={() => SeasonEditorScreen} options={MODAL_OPTIONS} />
      <Stack.Screen name="EndSeason" getComponent={() => EndSeasonScreen} options={MODAL_OPTIONS} />
      <Stack.Screen name="SeasonDetail" getComponent={() => SeasonDetailScreen} />
      <Stack.Screen name="RunDetail" getComponent={() => RunDetailScreen} />
      <Stack.Screen name="RunEditor" getComponent={() => RunEditorScreen} options={MODAL_OPTIONS} />
      <Stack.Screen name="RunRecap" getComponent={() => RunRecapScreen} />
      <Stack.Screen name="HighlightCapture" getComponent={() => HighlightCaptureScreen} options={FULL_SCREEN_OPTIONS} />
      <Stack.Screen name="HighlightPlayer" getComponent={() => HighlightPlayerScreen} options={FULL_SCREEN_OPTIONS} />
      <Stack.Screen name="HighlightList" getComponent={() => HighlightListScreen} />
      <Stack.Screen name="FilmRoom" getComponent={() => FilmRoomScreen} />
      <Stack.Screen name="Paywall" getComponent={() => PaywallScreen} options={MODAL_OPTIONS} />
      <Stack.Screen name="Notifications" getComponent={() => NotificationsScreen} />
      <Stack.Screen name="Settings" getComponent={() => SettingsScreen} />
      <Stack.Screen name="NotificationSettings" getComponent={() => NotificationSettingsScreen} />
      <Stack.Screen name="BlockedUsers" getComponent={() => BlockedUsersScreen} />
    </Stack.Navigator>
  );
});
