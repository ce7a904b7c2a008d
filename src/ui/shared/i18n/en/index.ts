import { auth } from './auth';
import { chat } from './chat';
import { common } from './common';
import { errors } from './errors';
import { friends } from './friends';
import { gameEditor } from './gameEditor';
import { games } from './games';
import { highlights } from './highlights';
import { home } from './home';
import { leagues } from './leagues';
import { moderation } from './moderation';
import { notifications } from './notifications';
import { pro } from './pro';
import { profile } from './profile';
import { profileEditor } from './profileEditor';
import { runs } from './runs';
import { scoreboard } from './scoreboard';
import { seasons } from './seasons';
import { settings } from './settings';
import { squads } from './squads';
import { startGame } from './startGame';
import { summary } from './summary';

export const en = {
  auth,
  chat,
  common,
  errors,
  friends,
  gameEditor,
  games,
  highlights,
  home,
  leagues,
  moderation,
  notifications,
  pro,
  profile,
  profileEditor,
  runs,
  scoreboard,
  seasons,
  settings,
  squads,
  startGame,
  summary,
};
