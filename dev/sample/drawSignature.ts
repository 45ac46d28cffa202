import sharp from 'sharp';

type Point = {x: number; y: number};

/** The pen's way through look-alike letters, as x,y pairs with y up from the line. */
const SHAPES: [letters: RegExp, way: string][] = [
  [/[MN]/, '0,-4 6,36 10,62 24,0 32,36 38,68'],
  [/A/, '0,-4 14,34 26,66 30,30 34,-2 12,22 40,22'],
  [/B/, '12,56 8,-2 2,40 22,68 36,54 16,34 38,18 18,-2 40,4'],
  [/[DPR]/, '12,56 8,-4 2,40 22,68 40,52 14,28 36,4'],
  [/[CEGOQ]/, '36,54 24,66 2,36 8,0 34,6'],
  [/K/, '8,64 4,-2 8,28 36,64 10,30 32,0'],
  [/H/, '8,64 4,-2 8,26 30,40 38,66 30,30 34,0'],
  [/[UVW]/, '0,60 6,0 22,38 30,0 48,62'],
  [/F/, '-8,54 46,68 22,60 14,-2 8,26 36,32'],
  [/T/, '-8,54 46,68 22,60 16,-2'],
  [/\p{Lu}/u, '0,26 28,52 22,68 14,30 6,-2 -4,6 32,0'],
  [/[bfhlt]/, '4,6 16,40 11,54 7,22 10,0 18,8'],
  [/d/, '14,20 3,12 6,0 16,20 20,52 17,16 22,1'],
  [/[gjpqyz]/, '4,20 7,3 17,19 14,-22 4,-30 8,-10 22,4'],
  [/o/, '10,20 2,10 8,0 15,11 8,20 19,17'],
  [/r/, '2,4 6,22 9,17 15,19 16,2'],
  [/[sz]/, '2,6 9,22 13,6 5,0 17,3'],
  [/m/, '5,19 7,1 14,19 17,1 24,18 28,1'],
  [/k/, '4,6 14,44 9,52 6,0 17,20 9,11 20,0'],
  [/[ac]/, '14,20 3,13 5,0 15,17 19,1'],
  [/e/, '3,5 13,17 7,20 6,4 15,2'],
  [/[nuw]/, '5,19 8,1 17,18 21,1'],
  [/./, '6,19 10,1'],
];

const SLANT = 0.32;
const RISE = 0.06;

function trace(word: string, left: number): Point[] {
  const points: Point[] = [];
  for (const letter of word) {
    const [, way] = SHAPES.find(([letters]) => letters.test(letter))!;
    const shape = way.split(' ').map(pair => pair.split(',').map(Number) as [number, number]);
    const unsteady = 1 + 0.15 * Math.sin(left);
    points.push(...shape.map(([x, y]) => ({x: left + x, y: y * unsteady})));
    left += Math.max(...shape.map(([x]) => x)) + 5;
  }
  return [...points, {x: left + 14, y: 10}];
}

/** A Catmull-Rom curve through the points, as an SVG path. */
function curveThrough(points: Point[]): string {
  const segments = points.map((to, index) => {
    const from = points[index - 1];
    if (!from) {
      return `M${to.x},${to.y}`;
    }
    const before = points[index - 2] ?? from;
    const after = points[index + 1] ?? to;
    const leave = [from.x + (to.x - before.x) / 5, from.y + (to.y - before.y) / 5];
    const arrive = [to.x - (after.x - from.x) / 5, to.y - (after.y - from.y) / 5];
    return `C${leave} ${arrive} ${to.x},${to.y}`;
  });
  return segments.join('');
}

/** Returns the pen strokes of `name` in screen coordinates, with the origin on the baseline. */
export function traceSignature(name: string): Point[][] {
  let left = 0;
  const strokes = name.split(' ').map(word => {
    const stroke = trace(word, left);
    left = stroke.at(-1)!.x + 10;
    return stroke;
  });
  const underline = [
    {x: left * 0.2, y: -22},
    {x: left * 0.6, y: -13},
    {x: left + 20, y: -16},
  ];
  return [...strokes, underline].map(stroke =>
    stroke.map(({x, y}) => ({x: x + SLANT * y, y: -y - RISE * x})),
  );
}

/** Returns the signature of `name` as a transparent PNG, trimmed to the strokes. */
export function drawSignature(name: string): Promise<Buffer> {
  const strokes = traceSignature(name);
  const maxX = Math.max(...strokes.flat().map(({x}) => x));
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${2 * maxX + 200}" height="340">
    <path d="${strokes.map(curveThrough).join('')}"
      transform="scale(2) translate(30 120)" fill="none" stroke="#0b2f4a"
      stroke-width="2.4" stroke-linecap="round" stroke-linejoin="round"/>
  </svg>`;
  return sharp(Buffer.from(svg)).trim().png().toBuffer();
}
