import { interpolateVector, type Vector } from './camera.ts';

export interface Shape {
  vertices: Vector[];
  attributes: string;
}

export interface Court {
  color: string;
  markings: Shape[];
  equipment: Shape[];
}

type Segment = [start: Vector, end: Vector];

const LINE = 'stroke="#FFF" stroke-opacity=".8" stroke-width="2.5"';
const DARK_AREA = `${LINE} fill="#000" fill-opacity=".22"`;
const LIGHT_AREA = `${LINE} fill="#FFF" fill-opacity=".1"`;
const CORD = 'stroke="#FFF" stroke-opacity=".55" stroke-width="1"';
const WHITE_FRAME = 'stroke="#F8FAFC" stroke-width="5"';
const POLE = 'stroke="#162033" stroke-width="8"';

function createShape(attributes: string, ...vertices: Vector[]): Shape {
  return { attributes, vertices };
}

function createArea(attributes: string, width: number, nearY: number, farY: number): Shape {
  const x = width / 2;
  return createShape(attributes, [-x, farY, 0], [x, farY, 0], [x, nearY, 0], [-x, nearY, 0], [-x, farY, 0]);
}

function createPanel(attributes: string, width: number, bottom: number, top: number): Shape {
  const x = width / 2;
  return createShape(attributes, [-x, 0, bottom], [-x, 0, top], [x, 0, top], [x, 0, bottom], [-x, 0, bottom]);
}

function createArc([x, y, z]: Vector, radius: number, angle: number): Vector[] {
  const angles = Array.from({ length: 33 }, (_, index) => (angle * index) / 32);
  return angles.map(pointAngle => [x + radius * Math.cos(pointAngle), y - radius * Math.sin(pointAngle), z]);
}

/** Evenly spaced cords from one edge of a net to the opposite edge. */
function createCords(edge: Segment, oppositeEdge: Segment, cordCount: number): Shape[] {
  return Array.from({ length: cordCount }, (_, index) => {
    const fraction = index / (cordCount - 1);
    return createShape(CORD, interpolateVector(...edge, fraction), interpolateVector(...oppositeEdge, fraction));
  });
}

/** A net that is symmetric about x = 0. */
function createNet(topRight: Vector, bottomRight: Vector, columnCount: number, rowCount: number): Shape[] {
  const topLeft: Vector = [-topRight[0], topRight[1], topRight[2]];
  const bottomLeft: Vector = [-bottomRight[0], bottomRight[1], bottomRight[2]];
  return [
    ...createCords([topLeft, topRight], [bottomLeft, bottomRight], columnCount),
    ...createCords([topLeft, bottomLeft], [topRight, bottomRight], rowCount),
  ];
}

export const COURTS = {
  basketball: {
    color: '#C2410C',
    markings: [
      createArea(LINE, 15, -13, 1.2),
      createShape(LIGHT_AREA, [6.7, 1.2, 0], ...createArc([0, -0.4, 0], 6.7, Math.PI), [-6.7, 1.2, 0]),
      createArea(DARK_AREA, 4.9, -4.6, 1.2),
      createShape(LINE, ...createArc([0, -4.6, 0], 1.8, Math.PI)),
      createShape(LINE, ...createArc([0, -0.4, 0], 1.25, Math.PI)),
    ],
    equipment: [
      createShape(POLE, [0, 1.5, 0], [0, 1.5, 2.9], [0, 0, 3.4]),
      createPanel('stroke="#F8FAFC" stroke-width="3" fill="#E2E8F0" fill-opacity=".35"', 1.8, 2.9, 3.95),
      createPanel(LINE, 0.6, 3.05, 3.5),
      ...createNet([0.28, -0.4, 3.05], [0.14, -0.4, 2.55], 6, 5),
      createShape('stroke="#F97316" stroke-width="3.5"', ...createArc([0, -0.4, 3.05], 0.28, 2 * Math.PI)),
    ],
  },
  soccer: {
    color: '#15803D',
    markings: [
      ...[0, -4, -8, -12, -16].map(y => createArea('fill="#FFF" fill-opacity=".07"', 40, y - 2, y)),
      createArea(LINE, 26, -22, 0),
      createArea(LINE, 11, -6, 0),
      createArea(LINE, 6.5, -2, 0),
      createShape(LINE, ...createArc([0, -6, 0], 2.4, Math.PI)),
    ],
    equipment: [
      ...createNet([2.2, 0, 2], [2.2, 1.4, 0], 22, 10),
      createShape(WHITE_FRAME, [-2.2, 0, 0], [-2.2, 0, 2], [2.2, 0, 2], [2.2, 0, 0]),
    ],
  },
  pickleball: {
    color: '#0F766E',
    markings: [
      createArea(LIGHT_AREA, 6.1, -6.7, 6.7),
      createArea(DARK_AREA, 6.1, -2.1, 2.1),
      createShape(LINE, [0, 2.1, 0], [0, 6.7, 0]),
      createShape(LINE, [0, -2.1, 0], [0, -6.7, 0]),
    ],
    equipment: [
      createPanel('fill="#0B1220" fill-opacity=".45"', 6.6, 0.05, 0.9),
      ...createNet([3.3, 0, 0.9], [3.3, 0, 0.05], 34, 5),
      createShape(WHITE_FRAME, [-3.3, 0, 0.9], [3.3, 0, 0.9]),
      ...[-3.3, 3.3].map(x => createShape(POLE, [x, 0, 0], [x, 0, 0.95])),
    ],
  },
} satisfies Record<string, Court>;

export type DemoSport = keyof typeof COURTS;
