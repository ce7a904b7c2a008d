/** Sprites are drawn in meters. The origin is a ball's center, or the ground under a player. */
import { interpolateNumber } from './camera.ts';
import type { DemoSport } from './courts.ts';

/** Limb angles are degrees outward from straight down. */
interface Pose {
  leftArm: number;
  rightArm: number;
  leftLeg: number;
  rightLeg: number;
  jumpHeight: number;
}

const SKIN_COLOR = '#D9A06F';

const RESTING_POSE: Pose = { leftArm: 32, rightArm: 32, leftLeg: 20, rightLeg: 20, jumpHeight: 0 };

const ACTION_POSES: Record<DemoSport, Pose> = {
  basketball: { leftArm: 168, rightArm: 168, leftLeg: 8, rightLeg: 16, jumpHeight: 0.45 },
  soccer: { leftArm: 110, rightArm: 60, leftLeg: 6, rightLeg: 70, jumpHeight: 0.08 },
  pickleball: { leftArm: 60, rightArm: 115, leftLeg: 30, rightLeg: 36, jumpHeight: -0.06 },
};

const PADDLE = `<g stroke="#F8FAFC" stroke-width=".035">
  <path d="M0 .34V.46"/><rect x="-.13" y=".46" width=".26" height=".34" rx=".09" fill="#E11D48"/>
</g>`;

function drawRotatedCopies(markup: string): string {
  return [0, 72, 144, 216, 288].map(angle => `<g transform="rotate(${angle})">${markup}</g>`).join('');
}

export const BALL_SPRITES: Record<DemoSport, string> = {
  basketball: `<circle r=".19" fill="#FB923C"/>
    <path d="M-.19 0H.19M0-.19V.19M-.13-.13Q-.02 0-.13.13M.13-.13Q.02 0 .13.13" stroke="#7C2D12" stroke-width=".016"/>`,
  soccer: `<circle r=".18" fill="#F8FAFC"/><circle r=".055" fill="#0F172A"/>
    ${drawRotatedCopies('<ellipse cy=".14" rx=".05" ry=".032" fill="#0F172A"/>')}`,
  pickleball: `<circle r=".11" fill="#FDE047"/>${drawRotatedCopies('<circle cy=".06" r=".016" fill="#A16207"/>')}`,
};

function drawArm(angle: number, heldItem = ''): string {
  return `<g transform="translate(.19 -1.42) rotate(${-angle})" stroke="${SKIN_COLOR}" stroke-width=".11">
    <path d="M0 0V.32"/><g transform="translate(0 .32) rotate(${30 - angle / 3})"><path d="M0 0V.3"/>${heldItem}</g>
  </g>`;
}

function drawLeg(angle: number): string {
  return `<g transform="translate(.08 -.92) rotate(${-angle})" stroke="${SKIN_COLOR}" stroke-width=".13">
    <path d="M0 0V.46"/><path d="M0 0V.24" stroke="#0F172A" stroke-width=".21"/>
    <g transform="translate(0 .46) rotate(16)"><path d="M0 0V.42"/><path d="M0 .44H.09" stroke="#F8FAFC"/></g>
  </g>`;
}

/** `actionFraction` blends from the resting pose at 0 to the sport's action pose at 1. */
export function drawPlayerSprite(sport: DemoSport, shirtColor: string, actionFraction: number): string {
  const getValue = (key: keyof Pose): number =>
    interpolateNumber(RESTING_POSE[key], ACTION_POSES[sport][key], actionFraction);
  return `<g transform="translate(0 ${-getValue('jumpHeight')})">
    <g transform="scale(-1 1)">${drawLeg(getValue('leftLeg'))}${drawArm(getValue('leftArm'))}</g>
    ${drawLeg(getValue('rightLeg'))}
    ${drawArm(getValue('rightArm'), sport === 'pickleball' ? PADDLE : '')}
    <path d="M-.15-1.44H.15L.12-.98H-.12Z" fill="${shirtColor}" stroke="${shirtColor}" stroke-width=".13"/>
    <circle cy="-1.66" r=".13" fill="${SKIN_COLOR}"/><path d="M-.135-1.66A.135.15 0 0 1 .135-1.66Z" fill="#0F172A"/>
  </g>`;
}
