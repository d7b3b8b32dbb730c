// Pictures of lights and signs.
import { candle, cord, flame } from './parts.js'
import {
  all,
  at,
  BLUSH,
  box,
  CLAY,
  darker,
  dot,
  faint,
  glass,
  glow,
  GOLD,
  hoop,
  INK,
  IVORY,
  LIGHT,
  lighter,
  line,
  metal,
  mirrored,
  oval,
  rod,
  round,
  scatter,
  shadow,
  shape,
  soft,
  STRAW,
  times,
  turned,
  WOOD,
} from './shapes.js'

const bulb = (x, y, radius) =>
  all(
    dot(x, y, radius * 3.6, glow('#ffb655')),
    dot(x, y, radius, LIGHT),
    dot(x, y, radius * 0.55, '#fff8e2'),
  )

const festoonString = (top, offset) =>
  all(
    line(`M-300 ${top}Q0 ${top + 170} 300 ${top}`, '#15110f', 3.5),
    times(8, (n) => {
      const x = -280 + n * 80 + offset
      const y = top + 85 * (1 - (x / 300) ** 2)
      return all(bulb(x, y + 33, 18), box(x - 7, y - 2, 14, 20, '#15110f', 3))
    }),
  )

const crystal = (x, y) =>
  at(x, y, 1, line('M0 0V10', IVORY, 1), shape('M0 8L6 22L0 31L-6 22Z', metal('#d9e8ef')))

const rattanShade = all(
  dot(0, 60, 130, glow(LIGHT)),
  bulb(0, 58, 15),
  faint(0.45, shape('M-16-50C-70-40-88 10-88 56Q0 78 88 56C88 10 70-40 16-50Z', STRAW)),
  times(19, (n) =>
    line(
      `M${(n - 9) * 1.7} -50C${(n - 9) * 7.8} -40 ${(n - 9) * 9.8} 10 ${(n - 9) * 9.8} ${67 - (n - 9) ** 2 * 0.135}`,
      n % 2 ? STRAW : darker(STRAW),
      3,
    ),
  ),
  rod('M-88 56Q0 78 88 56M-83 16Q0 36 83 16M-62-24Q0-8 62-24', STRAW, 5),
  box(-18, -58, 36, 11, soft(WOOD)),
)

const lantern = all(
  shadow(0, 55, 0),
  dot(0, -80, 130, glow('#ffb655')),
  rod(hoop(0, -232, 14), GOLD, 4),
  box(-46, -146, 92, 134, glass(LIGHT)),
  candle(0, -14, 30, 56),
  shape('M-50-148H50V-12H36V-100Q34-122 0-140Q-34-122-36-100V-12H-50Z', metal(GOLD)),
  shape('M-50-150C-62-190-12-196 0-222C12-196 62-190 50-150Z', metal(GOLD)),
  times(7, (n) => dot(-36 + n * 12, -166, 2.6, '#fff3cf')),
  times(4, (n) => dot(-18 + n * 12, -180, 2.4, '#fff3cf')),
  box(-57, -154, 114, 9, metal(GOLD)),
  box(-57, -14, 114, 14, metal(GOLD)),
)

const paperLantern = (x, y, radius, colour) =>
  all(
    cord(x, y, IVORY),
    at(
      x,
      y,
      radius / 60,
      dot(0, 0, 105, glow(LIGHT)),
      box(-16, -64, 32, 128, darker(colour, 0.35)),
      dot(0, 0, 60, round(colour)),
      times(9, (n) => {
        const half = Math.sqrt(3600 - (n * 12 - 50) ** 2)
        return line(`M${-half} ${n * 12 - 50}q${half} 10 ${half * 2} 0`, darker(colour, 0.14), 0.9)
      }),
    ),
  )

const HEART = 'M0 100C-190-20-80-160 0-58C80-160 190-20 0 100Z'

const letter = (x, d, bulbs) =>
  at(
    x,
    0,
    1,
    at(4, 3, 1, line(d, darker(IVORY, 0.5), 25)),
    line(d, IVORY, 25),
    line(d, darker(STRAW, 0.12), 18),
    bulbs.map(([bx, by]) => bulb(bx, by, 5)),
  )
const upright = [
  [0, -50],
  [0, -25],
  [0, 0],
  [0, 25],
  [0, 50],
]

const torch = (x, degrees, scale) =>
  all(
    shadow(x, 18),
    at(
      x,
      135,
      scale,
      turned(
        degrees,
        box(-5, -150, 10, 150, soft(STRAW)),
        times(4, (n) => box(-6, -28 - n * 30, 12, 3, WOOD)),
        shape('M-6-135L-23-198H23L6-135Z', soft(STRAW)),
        times(5, (n) => line(`M${-21 + n * 3} ${-190 + n * 11}H${21 - n * 3}`, WOOD)),
        box(-19, -206, 38, 9, INK),
        flame(0, -205, 2.7),
      ),
    ),
  )

const uplight = (x, colour) =>
  at(
    x,
    0,
    1,
    oval(0, -10, 105, 190, glow(colour)),
    times(5, (n) =>
      faint(0.13, shape(`M-24 72L${-84 + n * 14} -200H${84 - n * 14}L24 72Z`, colour)),
    ),
    shadow(0, 42),
    box(-36, 70, 72, 66, soft('#4a4448'), 9),
    oval(0, 72, 33, 10, lighter(colour, 0.7)),
    box(-14, 100, 28, 12, colour),
  )

export const lighting = {
  'festoon-lights': [festoonString(-185, 0), festoonString(-60, 40)],
  'fairy-lights': [
    times(11, (strand) =>
      all(
        faint(0.35, line(`M${-140 + strand * 28} -128V128`, LIGHT, 1)),
        times(10, (n) =>
          bulb(
            -140 + strand * 28 + scatter(strand * 10 + n) * 2,
            -112 + n * 25 + (strand % 2) * 12,
            3.2 + scatter(n + strand * 13),
          ),
        ),
      ),
    ),
    rod('M-154-130H154', GOLD, 5),
  ],
  chandelier: [
    dot(0, -10, 210, glow('#ffb655')),
    rod('M0-200V70', GOLD, 5),
    mirrored(
      [128, 86, 42].map((x, n) =>
        all(
          times(13, (bead) => dot(-x * (bead / 12) ** 2, -112 + bead * 10, 2.2, IVORY)),
          rod(`M0 44C${-x / 2} ${84 + n * 6} ${-x} ${76 + n * 6} ${-x} ${10 + n * 8}`, GOLD, 5),
          candle(-x, 8 + n * 8, 9, 38),
          oval(-x, 9 + n * 8, 15, 4, metal(GOLD)),
          crystal(-x - 12, 11 + n * 8),
          crystal(-x * 0.72, 60 + n * 7),
        ),
      ),
    ),
    oval(0, -114, 22, 7, metal(GOLD)),
    oval(0, 42, 14, 28, metal(GOLD)),
    at(0, 68, 1.7, crystal(0, 0)),
  ],
  'rattan-pendant': [
    cord(92, -90, INK),
    at(92, -62, 0.66, rattanShade),
    cord(-42, -30, INK),
    at(-42, 22, 1.15, rattanShade),
  ],
  'brass-lantern': [at(-52, 135, 1.08, lantern), at(78, 138, 0.72, lantern)],
  'paper-lanterns': [
    paperLantern(-92, -52, 56, BLUSH),
    paperLantern(98, -22, 52, CLAY),
    paperLantern(-4, 48, 74, IVORY),
  ],
  'neon-heart': [
    cord(-62, -96, '#7a6570'),
    cord(62, -96, '#7a6570'),
    dot(0, -5, 230, glow('#ff5f8f')),
    times(7, (n) => faint(0.09, line(HEART, '#ff5f8f', 46 - n * 5))),
    line(HEART, '#ff86a9', 11),
    line(HEART, '#fff0f4', 4.5),
  ],
  'marquee-letters': [
    oval(0, 30, 260, 170, glow('#ffb655')),
    shadow(0, 160, 104),
    at(
      0,
      38,
      1.04,
      letter(-152, 'M0-50V50H40', [...upright, [20, 50], [40, 50]]),
      letter(-54, 'M-25-25a25 25 0 0 1 50 0V25a25 25 0 0 1-50 0Z', [
        [0, -50],
        [0, 50],
        ...[-28, 0, 28].flatMap((y) => [
          [-25, y],
          [25, y],
        ]),
      ]),
      letter(36, 'M-29-50L0 50L29-50', [
        [0, 50],
        ...[-50, -22, 6].flatMap((y) => [
          [(y - 50) * 0.29, y],
          [(50 - y) * 0.29, y],
        ]),
      ]),
      letter(106, 'M42-50H0V50H42M0 0H30', [
        ...upright,
        [21, 50],
        [42, 50],
        [21, -50],
        [42, -50],
        [26, 0],
      ]),
    ),
  ],
  'mirror-ball': [
    times(60, (n) => faint(0.3, oval(scatter(n) * 300, scatter(n + 99) * 200, 6, 3.5, IVORY))),
    cord(0, -100, '#cfc8d4'),
    dot(0, 8, 190, glow('#f3d9ff')),
    dot(0, 8, 113, '#57505f'),
    times(196, (n) => {
      const [column, row] = [n % 14, Math.floor(n / 14)]
      const corner = ([across, down]) => {
        const [longitude, latitude] = [column + across, row + down].map(
          (step) => (step * Math.PI) / 14,
        )
        return `${-112 * Math.cos(longitude) * Math.sin(latitude)} ${8 - 112 * Math.cos(latitude)}`
      }
      const corners = [
        [0.04, 0.04],
        [0.96, 0.04],
        [0.96, 0.96],
        [0.04, 0.96],
      ].map(corner)
      return shape(
        `M${corners.join('L')}Z`,
        lighter(n % 5 ? '#7d7890' : '#c47f9c', 0.76 - (column + row) * 0.02 + scatter(n) * 0.23),
      )
    }),
  ],
  uplight: [uplight(-78, '#ff9a3c'), uplight(78, '#f06fae')],
  'tiki-torch': [torch(-62, -9, 0.86), torch(62, 9, 0.86), torch(0, 0, 1.04)],
}
