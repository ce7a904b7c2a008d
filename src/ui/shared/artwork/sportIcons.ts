import type { Sport } from '@domain/generated/api';
import { mdiBasketball, mdiFootball, mdiSoccer, mdiVolleyball, mdiWhistleOutline } from '../generated/icons';

const PADDLE_AND_BALL =
  'M7.5 1.5h4A4.5 4.5 0 0 1 16 6v5.2c0 1.5-.7 2.7-2 3.5l-2.2 1.4c-.5.3-.8.9-.8 1.5v3.9a1 1 0 0 1-1 1H9a1 1 0 0 1-1-1' +
  'v-3.9c0-.6-.3-1.2-.8-1.5L5 14.7c-1.3-.8-2-2-2-3.5V6a4.5 4.5 0 0 1 4.5-4.5z' +
  'M18.3 15a3.7 3.7 0 1 1 0 7.4 3.7 3.7 0 0 1 0-7.4z' +
  'M18.3 16.4a.7.7 0 1 0 0 1.4.7.7 0 0 0 0-1.4zM16.9 18.8a.7.7 0 1 0 0 1.4.7.7 0 0 0 0-1.4z' +
  'M19.7 18.8a.7.7 0 1 0 0 1.4.7.7 0 0 0 0-1.4z';

const FLYING_DISC =
  'M22.5 6.7A10.8 5.4 -20 1 1 2.2 14.1A10.8 5.4 -20 1 1 22.5 6.7z' +
  'M19.3 7.2A7.6 3.1 -20 1 0 5 12.4A7.6 3.1 -20 1 0 19.3 7.2z' +
  'M18 7.6A6.2 2 -20 1 1 6.3 11.8A6.2 2 -20 1 1 18 7.6z' +
  'M3 19.3l8-1 .2 1.4-8 1zM13.5 18.6l6-2.4.5 1.3-6 2.4z';

const SPORT_ICONS: Record<Sport, string> = {
  basketball: mdiBasketball,
  soccer: mdiSoccer,
  volleyball: mdiVolleyball,
  pickleball: PADDLE_AND_BALL,
  football: mdiFootball,
  ultimate: FLYING_DISC,
};

export function getSportIcon(sport: Sport): string {
  return SPORT_ICONS[sport] ?? mdiWhistleOutline;
}
