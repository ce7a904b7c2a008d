import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/lib/clock.ts';
import { DEMO_SQUADS, type DemoSquad } from './context.ts';
import { drawPlayDiagram } from './playDiagram.ts';
import type { DemoHandle } from './users.ts';

type DemoMessage = [sender: DemoHandle, text: string, drawImage?: () => Promise<Buffer>];

export interface DemoConversation {
  squad: DemoSquad;
  /** The time from the first message to now. */
  ageMs: number;
  messages: DemoMessage[];
}

/** Oldest first within each squad. */
export const DEMO_CONVERSATIONS: DemoConversation[] = [
  {
    squad: DEMO_SQUADS.basketball,
    ageMs: 6 * DAY_MS,
    messages: [
      ['kaib', 'Good runs, everybody. My legs have filed a complaint'],
      ['marcus', 'Somebody left a grey hoodie on the fence. I have it'],
      ['benito', 'Mine! Third time this year'],
      ['marcus', 'One more and I keep it'],
      ['maya', 'Scores are all in. Shout if I missed a bucket'],
      ['omar', 'You missed about six of mine'],
      ['lena', 'No Omar, you missed about six of yours 😂'],
    ],
  },
  {
    squad: DEMO_SQUADS.basketball,
    ageMs: 3 * DAY_MS + 2 * HOUR_MS,
    messages: [
      ['devp', 'Walked past the park and they finally put up new nets'],
      ['tess', 'So now we get to hear it when Sam scores on us'],
      ['sam', 'Happy to provide the soundtrack'],
      ['maya', 'Please RSVP when a run goes up. Last time we had nine and Ben had to guard two people'],
      ['benito', 'And held them both to double figures'],
    ],
  },
  {
    squad: DEMO_SQUADS.basketball,
    ageMs: DAY_MS + HOUR_MS,
    messages: [
      ['lena', 'Slow day at work, so I drew us a play', drawPlayDiagram],
      ['lena', 'High screen, big rolls, skip pass to the corner'],
      ['kaib', 'Which one is me?'],
      ['lena', 'The one standing still'],
      ['maya', "I'll take that corner all night"],
    ],
  },
  {
    squad: DEMO_SQUADS.basketball,
    ageMs: 25 * MINUTE_MS,
    messages: [
      ['sam', 'Anyone own a pump? My ball barely bounces'],
      ['maya', "I'll pack one, plus a spare ball"],
      ['devp', "We've got the far court booked. A couple more and it's five on five"],
      ['joreyes', 'My roommate is in. Do not leave her open'],
      ['tess', 'Same teams to start. I want that last game back'],
    ],
  },
  {
    squad: DEMO_SQUADS.soccer,
    ageMs: 5 * DAY_MS + 3 * HOUR_MS,
    messages: [
      ['omar', 'That volley from Inês. Still thinking about it'],
      ['ines', "I was trying to cross, but let's keep that between us"],
      ['priya', 'As the keeper I would like it recorded as a cross'],
      ['maya', 'It went in, it counts'],
    ],
  },
  {
    squad: DEMO_SQUADS.soccer,
    ageMs: 2 * DAY_MS,
    messages: [
      ['omar', "Pitch is paid through next month. It's $6 each whenever you can"],
      ['maya', 'Sent'],
      ['devp', 'Sent, with the $6 I owed from last time'],
      ['omar', 'A historic day'],
    ],
  },
  {
    squad: DEMO_SQUADS.soccer,
    ageMs: 3 * HOUR_MS,
    messages: [
      ['benito', 'Who took the bibs home?'],
      ['sam', 'Me. They have even been washed'],
      ['maya', 'Player of the week, right there'],
      ['ines', 'Bring a dark shirt anyway, we are two bibs short ⚽'],
    ],
  },
  {
    squad: DEMO_SQUADS.pickleball,
    ageMs: 4 * DAY_MS + HOUR_MS,
    messages: [
      ['joreyes', 'The courts fill up fast now. First one there, put a paddle in the rack'],
      ['kaib', "We all know that won't be me"],
      ['priya', "I'll do it. I ordered new outdoor balls too, the old ones were all cracked"],
    ],
  },
  {
    squad: DEMO_SQUADS.pickleball,
    ageMs: DAY_MS + 4 * HOUR_MS,
    messages: [
      ['tess', 'For the record, my foot was not in the kitchen'],
      ['joreyes', 'Tess, you were practically making toast'],
      ['tess', 'Fine. Losers buy coffee next time?'],
      ['maya', "Deal. Mine's an oat latte ☕"],
    ],
  },
];
