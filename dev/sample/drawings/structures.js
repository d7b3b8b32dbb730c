// Pictures of arches, walls and fabric.
import { bloom, candle, leaf, plume, posy, tiedCurtain } from './parts.js'
import {
  all,
  at,
  BLUSH,
  box,
  CLAY,
  darker,
  dot,
  faint,
  GOLD,
  GREEN,
  hoop,
  INK,
  IVORY,
  lighter,
  line,
  metal,
  mirrored,
  oval,
  polar,
  rod,
  ROSE,
  round,
  SAGE,
  scatter,
  shadow,
  shape,
  soft,
  STRAW,
  times,
  turned,
  WOOD,
} from './shapes.js'

const wall = (colour, cells, draw) =>
  all(
    shadow(0, 140),
    mirrored(box(-112, 124, 34, 12, INK)),
    box(-130, -132, 260, 260, colour, 6),
    times(cells ** 2, (n) => {
      const step = 244 / (cells - 1)
      return draw(-122 + (n % cells) * step, -124 + Math.floor(n / cells) * step, n)
    }),
  )

const panel = (x, radius, top, colour) =>
  shape(
    `M${x - radius} 135V${top + radius}a${radius} ${radius} 0 0 1 ${2 * radius} 0V135Z`,
    soft(colour),
  )

const diamond = (size, fill) =>
  shape(`M${-size * 1.5} 0L0 ${-size}L${size * 1.5} 0L0 ${size}Z`, fill)

const curtainRail = all(
  rod('M-152-126H152', GOLD, 7),
  mirrored(dot(-156, -126, 8, round(GOLD)), box(-141, 30, 36, 9, metal(GOLD), 4)),
)

export const structures = {
  'moon-arch': [
    shadow(0, 110),
    mirrored(rod('M-58 110L-70 134M-95 134H-45', GOLD, 6)),
    rod(hoop(0, -6, 130), GOLD, 8),
    rod(hoop(0, -6, 116), GOLD, 4),
    posy(-118, -48, 0.7),
    posy(-52, -113, 0.7),
    posy(-92, -88, 1),
    posy(116, 42, 0.6),
    posy(96, 78, 0.85),
  ],
  'hexagon-arbor': [
    shadow(0, 110),
    rod('M-72 128L-142 2L-72-124H72L142 2L72 128Z', WOOD, 14),
    rod('M-108 132H108', WOOD, 9),
    at(
      -104,
      100,
      0.62,
      [-32, -8, 20].map((degrees) => plume(degrees, 150, IVORY)),
    ),
    posy(-102, 92, 0.85, [IVORY, CLAY, STRAW]),
    posy(112, -58, 0.65, [STRAW, IVORY]),
    posy(82, -104, 0.95, [CLAY, IVORY, STRAW]),
  ],
  'arched-panels': [
    shadow(0, 150),
    panel(0, 74, -136, IVORY),
    line('M-58 135V-62a58 58 0 0 1 116 0V135', STRAW, 2),
    panel(-98, 56, -66, CLAY),
    panel(100, 52, -28, BLUSH),
    faint(
      0.3,
      times(7, (n) => line(`M${64 + n * 12} 134V${-20 + (n - 3) ** 2 * 1.7}`, ROSE)),
    ),
    posy(-42, 108, 0.7),
  ],
  'hedge-wall': wall(darker(GREEN, 0.4), 20, (x, y, n) =>
    times(3, (k) =>
      leaf(x, y, scatter(n * 3 + k) * 180, 15, [darker(GREEN, 0.15), GREEN, '#7ba05f'][k]),
    ),
  ),
  'flower-wall': wall(darker(ROSE), 10, (x, y, n) =>
    all(
      leaf(x, y, scatter(n) * 180, 27, SAGE),
      bloom(
        x + scatter(n + 5) * 4,
        y + scatter(n + 9) * 4,
        17,
        [BLUSH, IVORY, BLUSH, ROSE, lighter(BLUSH, 0.5)][Math.floor(Math.abs(scatter(n * 7)) * 5)],
      ),
    ),
  ),
  'shimmer-wall': [
    wall(darker(GOLD, 0.55), 17, (x, y, n) =>
      box(
        x - 7,
        y - 7,
        14,
        14,
        lighter(darker(GOLD, 0.15), 0.36 + Math.cos((x + y) / 42) * 0.2 + scatter(n) * 0.16),
        3,
      ),
    ),
    [
      [-60, 58],
      [52, -66],
      [96, 84],
    ].map(([x, y]) => at(x, y, 1, shape('M0-24Q2-2 24 0Q2 2 0 24Q-2 2-24 0Q-2-2 0-24', '#ffffff'))),
  ],
  'chiffon-drape': [
    shadow(-115, 45),
    shadow(115, 45),
    mirrored(tiedCurtain(IVORY)),
    times(4, (n) => shape(`M-140-124Q0 ${10 - n * 30} 140-124Z`, darker(IVORY, n % 2 ? 0.06 : 0))),
    curtainRail,
  ],
  'velvet-curtain': [
    shadow(-115, 45),
    shadow(115, 45),
    mirrored(tiedCurtain('#1f6b55')),
    curtainRail,
  ],
  tablecloth: [
    shadow(0, 140),
    times(10, (n) =>
      shape(
        `M${-130 + n * 26} -5h27L${-114 + n * 29} ${133 - (n - 4) ** 2 * 0.6}q-15 10-31 0Z`,
        soft(IVORY),
      ),
    ),
    oval(0, -5, 131, 27, '#fffcf5'),
    shape('M-12-6Q-28-30-9-52H9Q28-30 12-6Z', soft(CLAY)),
    posy(0, -76, 0.9),
  ],
  'gauze-runner': [
    shadow(0, 130),
    mirrored(box(-128, 20, 18, 115, soft(WOOD))),
    shape('M-95-60H95L148 16H-148Z', lighter(WOOD, 0.2)),
    box(-148, 15, 296, 16, WOOD),
    times(8, (n) =>
      shape(
        `M${-30 + n * 7.5} -61h9L${-35 + n * 12} 16Q${-28 + n * 10} 80 ${-42 + n * 14} 126q-8 ${8 + scatter(n) * 6} -15 0Q${-40 + n * 10} 80 ${-48 + n * 12} 16Z`,
        soft(SAGE),
      ),
    ),
    candle(-12, -28, 18, 62),
    candle(14, -12, 20, 44),
  ],
  napkin: [
    faint(0.15, dot(6, 8, 130, INK)),
    dot(0, 0, 128, soft(IVORY)),
    line(hoop(0, 0, 92), darker(IVORY, 0.1)),
    turned(
      22,
      times(5, (n) => turned(n * 11 - 22, shape('M-7 0L-17-112L0-132L17-112L7 0Z', soft(CLAY)))),
      times(4, (n) => turned(n * 10 + 165, shape('M-7 0L-15-108L0-120L15-108L7 0Z', soft(CLAY)))),
      leaf(0, 0, -40, 58, SAGE),
      leaf(0, 0, -12, 66, GREEN),
      box(-20, -13, 40, 26, metal(GOLD), 7),
    ),
  ],
  rug: turned(
    -7,
    faint(0.18, box(-140, -92, 290, 200, INK, 6)),
    mirrored(times(33, (n) => line(`M-144 ${-96 + n * 6}l-14 ${scatter(n) * 2}`, IVORY, 2.5))),
    ['#8e2f2f', '#27405c', STRAW, '#a83c34'].map((colour, n) => {
      const inset = [0, 7, 27, 31][n]
      return box(-145 + inset, -100 + inset, 290 - inset * 2, 200 - inset * 2, colour)
    }),
    times(30, (n) =>
      at(-126 + (n % 15) * 18, n < 15 ? -83 : 83, 1, diamond(5, n % 2 ? IVORY : GOLD)),
    ),
    mirrored(
      times(8, (n) => at(-128, -63 + n * 18, 1, diamond(5, n % 2 ? IVORY : GOLD))),
      [-46, 46].map((y) => at(-84, y, 1, diamond(14, STRAW), diamond(7, '#27405c'))),
    ),
    [IVORY, '#27405c', GOLD, '#8e2f2f', IVORY].map((colour, n) =>
      diamond([60, 55, 36, 30, 12][n], colour),
    ),
    times(8, (n) => dot(...polar(n * 45, 19), 2.5, STRAW)),
  ),
}
