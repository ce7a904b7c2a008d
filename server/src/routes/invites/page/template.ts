import Handlebars from 'handlebars';
import type { Sport } from '../../../catalog/sports.ts';
import type { Config } from '../../../config.ts';
import { formatInviteCode } from '../../squads/inviteCodes.ts';
import type { SquadPreview } from '../schemas.ts';
import { PAGE_STYLES } from './styles.ts';

export interface PageText {
  heading: string;
  subheading: string;
}

interface PageContent extends PageText {
  title: string;
  footerText: string;
  heroClass: Sport | 'unavailable' | null;
  courtPath: string;
  photoUrl?: string | null;
  inviteCode?: string;
  formattedCode?: string;
}

/** SVG path data for the lines inside a court of 200 by 120 units. */
const DEFAULT_COURT_PATH = 'M100 0v120 M82 60a18 18 0 0 0 36 0a18 18 0 0 0-36 0';
const COURT_PATH_BY_SPORT: Record<Sport, string> = {
  basketball: `${DEFAULT_COURT_PATH} M0 44h38v32H0 M200 44h-38v32h38 M0 10h14a50 50 0 0 1 0 100H0 M200 10h-14a50 50 0 0 0 0 100h14`,
  soccer: `${DEFAULT_COURT_PATH} M0 26h32v68H0 M0 44h12v32H0 M200 26h-32v68h32 M200 44h-12v32h12`,
  volleyball: 'M67 0v120 M100 0v120 M133 0v120',
  pickleball: 'M68 0v120 M100 0v120 M132 0v120 M0 60h68 M132 60h68',
  football: 'M25 0v120 M50 0v120 M75 0v120 M100 0v120 M125 0v120 M150 0v120 M175 0v120',
  ultimate: 'M36 0v120 M164 0v120 M69 57l6 6m0-6l-6 6 M125 57l6 6m0-6l-6 6',
};

const renderTemplate = Handlebars.compile<
  PageContent & { appStoreUrl?: string; playStoreUrl?: string }
>(`<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="robots" content="noindex">
  <meta property="og:site_name" content="Runback">
  <meta property="og:title" content="{{title}}">
  <meta property="og:description" content="{{subheading}}">
  <title>{{title}}</title>
  <link rel="icon" href="data:,">
  <style>${PAGE_STYLES}</style>
</head>
<body>
  <main>
    <p class="wordmark">Run<span>back</span></p>
    <header class="hero {{heroClass}}">
      <svg viewBox="-1 -1 202 122" aria-hidden="true"><path d="M0 0h200v120H0z {{courtPath}}"/></svg>
      {{#if photoUrl}}<img src="{{photoUrl}}" alt="">{{/if}}
      {{#if inviteCode}}<p class="label">You’re invited to join</p>{{/if}}
      <h1>{{heading}}</h1>
      <p>{{subheading}}</p>
    </header>
    {{#if inviteCode}}
    <section class="card">
      <h2 class="label hint">Invite code</h2>
      <p class="code">{{formattedCode}}</p>
    </section>
    <a class="button primary" href="runback://invite/{{inviteCode}}">Open in Runback</a>
    {{else}}
    <a class="button primary" href="runback://">Open Runback</a>
    {{/if}}
    <footer>
      <p class="hint">{{footerText}}</p>
      {{#if appStoreUrl}}<a class="button" href="{{appStoreUrl}}">App Store</a>{{/if}}
      {{#if playStoreUrl}}<a class="button" href="{{playStoreUrl}}">Google Play</a>{{/if}}
    </footer>
  </main>
</body>
</html>
`);

function renderPage(config: Config, content: PageContent): string {
  return renderTemplate({ ...content, appStoreUrl: config.APP_STORE_URL, playStoreUrl: config.PLAY_STORE_URL });
}

export function renderInvitePage(config: Config, squad: SquadPreview, inviteCode: string): string {
  return renderPage(config, {
    title: `Join ${squad.name} on Runback`,
    heading: squad.name,
    subheading: squad.memberCount === 1 ? '1 member' : `${squad.memberCount} members`,
    footerText: 'New to Runback? Get the app, then come back to this link or enter the code under Squads.',
    heroClass: squad.sport,
    courtPath: squad.sport ? COURT_PATH_BY_SPORT[squad.sport] : DEFAULT_COURT_PATH,
    photoUrl: squad.photoUrl,
    inviteCode,
    formattedCode: formatInviteCode(inviteCode),
  });
}

export function renderErrorPage(config: Config, text: PageText): string {
  return renderPage(config, {
    ...text,
    title: `${text.heading} · Runback`,
    footerText: 'Runback keeps the score, the stats and the schedule for your pickup games.',
    heroClass: 'unavailable',
    courtPath: DEFAULT_COURT_PATH,
  });
}
