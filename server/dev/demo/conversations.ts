import { addMilliseconds, MINUTE_MS } from '../../src/lib/clock.ts';
import { DEMO_SQUADS, type DemoSquad } from './context.ts';
import { getLocalTime } from './localTime.ts';
import { drawPlayDiagram } from './playDiagram.ts';
import type { DemoHandle } from './users.ts';

type DemoMessage = [sender: DemoHandle, text: string, drawImage?: () => Promise<Buffer>];

export interface DemoConversation {
  squad: DemoSquad;
  /** Returns the time of the first message. */
  getStartTime: (now: Date) => Date;
  messages: DemoMessage[];
}

/** Oldest first within each squad. */
export const DEMO_CONVERSATIONS: DemoConversation[] = [
  {
    squad: DEMO_SQUADS.basketball,
    getStartTime: now => getLocalTime(now, -6, 20, 40),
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
    getStartTime: now => getLocalTime(now, -3, 12, 5),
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
    getStartTime: now => getLocalTime(now, -1, 15, 10),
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
    getStartTime: now => addMilliseconds(now, -25 * MINUTE_MS),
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
    getStartTime: now => getLocalTime(now, -5, 13, 25),
    messages: [
      ['omar', 'That volley from Inês. Still thinking about it'],
      ['ines', "I was trying to cross, but let's keep that between us"],
      ['priya', 'As the keeper I would like it recorded as a cross'],
      ['maya', 'It went in, it counts'],
    ],
  },
  {
    squad: DEMO_SQUADS.soccer,
    getStartTime: now => getLocalTime(now, -2, 9, 45),
    messages: [
      ['omar', "Pitch is paid through next month. It's $6 each whenever you can"],
      ['maya', 'Sent'],
      ['devp', 'Sent, with the $6 I owed from last time'],
      ['omar', 'A historic day'],
    ],
  },
  {
    squad: DEMO_SQUADS.soccer,
    getStartTime: now => getLocalTime(now, -1, 19, 20),
    messages: [
      ['benito', 'Who took the bibs home?'],
      ['sam', 'Me. They have even been washed'],
      ['maya', 'Player of the week, right there'],
      ['ines', 'Bring a dark shirt anyway, we are two bibs short ⚽'],
    ],
  },
  {
    squad: DEMO_SQUADS.pickleball,
    getStartTime: now => getLocalTime(now, -4, 8, 15),
    messages: [
      ['joreyes', 'The courts fill up fast now. First one there, put a paddle in the rack'],
      ['kaib', "We all know that won't be me"],
      ['priya', "I'll do it. I ordered new outdoor balls too, the old ones were all cracked"],
    ],
  },
  {
    squad: DEMO_SQUADS.pickleball,
    getStartTime: now => getLocalTime(now, -1, 9, 30),
    messages: [
      ['tess', 'For the record, my foot was not in the kitchen'],
      ['joreyes', 'Tess, you were practically making toast'],
      ['tess', 'Fine. Losers buy coffee next time?'],
      ['maya', "Deal. Mine's an oat latte ☕"],
    ],
  },
];
