import sharp from 'sharp';

type Point = [x: number, y: number];

/** Maps a progress from 0 to 1 to a point. */
type Curve = (progress: number) => Point;

const WIDTH = 1200;
const HEIGHT = 900;
const CHANNEL_COUNT = 3;
const SAMPLES_PER_CURVE = 600;

const COLORS = {
  floor: Buffer.from('C2410C', 'hex'),
  court: Buffer.from('F3C3A8', 'hex'),
  movement: Buffer.from('FDE68A', 'hex'),
  attacker: Buffer.from('FFFFFF', 'hex'),
  defender: Buffer.from('0B1220', 'hex'),
};

function createLine([startX, startY]: Point, [endX, endY]: Point): Curve {
  return progress => [startX + (endX - startX) * progress, startY + (endY - startY) * progress];
}

function movePoint([x, y]: Point, distance: number, angle: number): Point {
  return [x + distance * Math.cos(angle), y + distance * Math.sin(angle)];
}

function createArc(center: Point, radius: number, sweepAngle = 2 * Math.PI): Curve {
  return progress => movePoint(center, radius, sweepAngle * progress);
}

function createArrow(start: Point, end: Point): Curve[] {
  const tailAngle = Math.atan2(start[1] - end[1], start[0] - end[0]);
  const headPoints = [movePoint(end, 36, tailAngle - 0.5), movePoint(end, 36, tailAngle + 0.5)];
  return [start, ...headPoints].map(point => createLine(point, end));
}

function createCross([x, y]: Point): Curve[] {
  return [createLine([x - 24, y - 24], [x + 24, y + 24]), createLine([x + 24, y - 24], [x - 24, y + 24])];
}

function drawDisc(pixels: Buffer, [centerX, centerY]: Point, radius: number, color: Buffer): void {
  for (let offsetY = -radius; offsetY <= radius; offsetY += 1) {
    const halfWidth = Math.round(Math.sqrt(radius ** 2 - offsetY ** 2));
    const centerIndex = Math.round(centerY + offsetY) * WIDTH + Math.round(centerX);
    pixels.fill(color, (centerIndex - halfWidth) * CHANNEL_COUNT, (centerIndex + halfWidth) * CHANNEL_COUNT);
  }
}

function drawCurves(pixels: Buffer, curves: Curve[], radius: number, color: Buffer): void {
  for (const curve of curves) {
    for (let sampleIndex = 0; sampleIndex <= SAMPLES_PER_CURVE; sampleIndex += 1) {
      drawDisc(pixels, curve(sampleIndex / SAMPLES_PER_CURVE), radius, color);
    }
  }
}

const HALF_COURT = [
  createLine([50, 50], [1150, 50]),
  ...[50, 1150].map(x => createLine([x, 50], [x, 860])),
  ...[170, 1030].map(x => createLine([x, 50], [x, 220])),
  createArc([600, 220], 430, Math.PI),
  ...[480, 720].map(x => createLine([x, 50], [x, 390])),
  createLine([480, 390], [720, 390]),
  createArc([600, 390], 120),
  createLine([545, 105], [655, 105]),
  createArc([600, 133], 24),
];
const MOVEMENTS = [
  createArrow([655, 775], [950, 670]),
  createArrow([735, 625], [640, 200]),
  createArrow([940, 630], [160, 180]),
].flat();
const ATTACKERS: Point[] = [
  [600, 785],
  [750, 675],
  [110, 150],
  [230, 600],
  [1090, 150],
];
const DEFENDERS: Point[] = [
  [620, 700],
  [830, 460],
  [390, 160],
  [340, 450],
  [950, 160],
];

/** A half-court basketball play as a PNG. It is drawn into pixels because the server disables sharp's SVG decoder. */
export function drawPlayDiagram(): Promise<Buffer> {
  const pixels = Buffer.alloc(WIDTH * HEIGHT * CHANNEL_COUNT, COLORS.floor);
  const attackerCircles = ATTACKERS.map(center => createArc(center, 32));
  drawCurves(pixels, HALF_COURT, 4, COLORS.court);
  drawCurves(pixels, MOVEMENTS, 6, COLORS.movement);
  drawCurves(pixels, attackerCircles, 7, COLORS.attacker);
  drawCurves(pixels, DEFENDERS.flatMap(createCross), 8, COLORS.defender);
  // Scaling down smooths the edges.
  return sharp(pixels, { raw: { width: WIDTH, height: HEIGHT, channels: CHANNEL_COUNT } })
    .resize(800)
    .png()
    .toBuffer();
}
