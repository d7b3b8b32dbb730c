// Pictures of furniture and props.
import { candle, leaf, posy } from './parts.js'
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
  GOLD,
  GREEN,
  hoop,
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

const VELVET = '#b9523a'
const LEATHER = '#b8733c'

const plinth = (x, top) =>
  at(
    x,
    0,
    1,
    shadow(0, 46),
    box(-44, top, 88, 136 - top, soft(IVORY), 4),
    faint(
      0.14,
      times(8, (n) => line(`M${-35 + n * 10} ${top + 4}V134`, WOOD, 3)),
    ),
    oval(0, top + 1, 44, 7, '#fffdf7'),
  )

const bottle = (x, base, colour) =>
  at(
    x,
    base,
    1,
    shape('M-14 0V-48Q-14-60-5-68V-90H5V-68Q14-60 14-48V0Z', metal(colour)),
    box(-14, -38, 28, 22, IVORY, 0),
    box(-6, -94, 12, 20, metal(GOLD)),
  )

const coupe = (x) =>
  at(x, -32, 1, shape('M-17-46H17Q16-28 1.5-27V-3L12 0H-12L-1.5-3V-27Q-16-28-17-46', soft(IVORY)))

const pouf = (colour) =>
  all(
    shape('M-96-44C-128-20-128 26-96 44Q0 66 96 44C128 26 128-20 96-44Z', round(colour)),
    times(6, (n) =>
      line(
        `M${(n - 2.5) * 34} -34Q${(n - 2.5) * 48} 8 ${(n - 2.5) * 34} ${54 - (n - 2.5) ** 2 * 1.3}`,
        lighter(colour, 0.6),
        1.6,
      ),
    ),
    oval(0, -42, 98, 22, lighter(colour, 0.18)),
    at(
      0,
      -42,
      '1 0.22',
      times(12, (n) => leaf(0, 0, n * 30, 72, lighter(colour, 0.7))),
    ),
  )

export const furniture = {
  'chiavari-chair': [
    shadow(0, 70),
    mirrored(rod('M-50-130L-43 20L-46 122', darker(GOLD, 0.08), 8)),
    rod('M-49-118Q0-130 49-118M-48-90Q0-100 48-90M-44-18H44M-45 84H45', GOLD, 7),
    times(4, (n) => rod(`M${-27 + n * 18} -94V-18`, GOLD, 5)),
    times(3, (n) => rod(`M${-18 + n * 18} -122V-96`, GOLD, 4)),
    mirrored(rod('M-60 40L-64 135', GOLD, 9), rod('M-62 100L-45 88', GOLD, 4)),
    rod('M-61 74H61M-62 104H62', GOLD, 5),
    box(-67, 32, 134, 11, metal(GOLD), 4),
    shape('M-44 6H44Q72 22 66 34H-66Q-72 22-44 6', soft(IVORY)),
  ],
  loveseat: [
    shadow(0, 150),
    mirrored(rod('M-118 100L-126 134', GOLD, 8)),
    [3, 2, 1, 0].map((n) =>
      mirrored(box(-21 - n * 38, -66 + n * n * 4.5, 42, 130 - n * n * 4.5, soft(VELVET), 21)),
    ),
    box(-140, 66, 280, 40, darker(VELVET, 0.15), 14),
    box(-124, 42, 248, 38, round(lighter(VELVET, 0.08)), 17),
    mirrored(box(-160, 12, 40, 92, soft(VELVET), 20)),
    at(-78, 16, 1, turned(-12, box(-30, -30, 60, 58, round(IVORY), 12))),
  ],
  'peacock-chair': [
    shadow(0, 70),
    at(
      0,
      -38,
      1,
      faint(0.3, dot(0, 0, 100, STRAW)),
      times(45, (n) => line(`M0 50L${polar(n * 8, 98).join(' ')}`, STRAW, 1.6)),
      rod(hoop(0, 0, 100), STRAW, 8),
      rod(hoop(0, 0, 76), STRAW, 4),
      times(26, (n) => line(hoop(...polar(n * 13.85, 87), 9), lighter(STRAW), 2)),
      rod(hoop(0, 14, 42), STRAW, 4),
    ),
    shape('M-60 56H60Q24 96 56 134H-56Q-24 96-60 56', soft(darker(STRAW))),
    mirrored(times(7, (n) => line(`M${-54 + n * 12} 60L${-20 + n * 12} 132`, STRAW))),
    rod('M-57 133H57M-41 96H41', STRAW, 7),
    mirrored(rod('M-88 8Q-62 6-62 56', STRAW, 9)),
    box(-64, 38, 128, 25, round(IVORY), 12),
  ],
  'farm-table': [
    shadow(0, 155),
    mirrored(rod('M-132 26L-76 130M-76 26L-132 130', darker(WOOD, 0.1), 14)),
    box(-104, 73, 208, 10, darker(WOOD)),
    shape('M-140-14H140L166 12H-166Z', lighter(WOOD, 0.22)),
    box(-166, 11, 332, 17, soft(WOOD)),
    [-96, -62, 62, 96].map((x) => candle(x, -4, 9, 122 - Math.abs(x) * 0.6)),
    times(44, (n) => leaf(-118 + n * 5.5, -3, scatter(n) * 110, 21, n % 2 ? SAGE : GREEN)),
    posy(0, -28, 0.85),
  ],
  plinths: [
    plinth(0, -62),
    plinth(-96, 0),
    plinth(96, 44),
    posy(0, -92, 0.9),
    candle(-96, 1, 26, 38, BLUSH),
    candle(96, 45, 26, 50, CLAY),
  ],
  'bar-cart': [
    shadow(0, 115),
    bottle(-68, -32, GREEN),
    bottle(-30, -32, ROSE),
    coupe(28),
    coupe(70),
    bottle(62, 78, CLAY),
    posy(-40, 48, 0.62),
    [-32, 78].map((y) =>
      all(
        box(-104, y - 18, 208, 18, glass('#ffffff')),
        rod(`M-104 ${y}H104`, GOLD, 7),
        rod(`M-104 ${y - 18}H104`, GOLD, 3),
      ),
    ),
    rod('M-104 108V-62Q-104-78-136-78M104 108V-56', GOLD, 7),
    mirrored(
      at(
        -104,
        108,
        1,
        times(8, (n) => line(`M0 0L${polar(n * 45, 25).join(' ')}`, GOLD)),
        rod(hoop(0, 0, 25), GOLD, 6),
      ),
    ),
  ],
  easel: [
    shadow(0, 85),
    rod('M0-120V124', darker(WOOD), 8),
    mirrored(rod('M-6-136L-78 134', WOOD, 9)),
    shape('M-72 70V-42a72 72 0 0 1 144 0V70Z', soft(IVORY)),
    line('M0-24C-44-52-18-84 0-60C18-84 44-52 0-24', GOLD, 3),
    line('M-42 2H42', darker(STRAW), 5),
    line('M-30 22H30M-20 38H20', STRAW, 3),
    box(-88, 68, 176, 10, soft(WOOD)),
    posy(-60, -78, 0.7),
  ],
  pouf: [
    shadow(0, 120),
    at(0, 76, 1.1, pouf(LEATHER)),
    at(0, -16, 0.86, pouf(darker(IVORY, 0.14))),
  ],
  parasol: [
    shadow(10, 100),
    rod('M0 0L128 132', WOOD, 7),
    at(
      -10,
      2,
      1,
      times(24, (n) =>
        shape(
          `M0 0L${polar(n * 15, 130).join(' ')}L${polar(n * 15 + 15.3, 130).join(' ')}Z`,
          darker(IVORY, n % 2 ? 0.07 : 0),
        ),
      ),
      faint(0.8, line(hoop(0, 0, 114), BLUSH, 12)),
      posy(-48, -40, 0.75, [ROSE, BLUSH]),
      posy(52, 44, 0.5, [BLUSH, ROSE]),
      dot(0, 0, 12, round(WOOD)),
    ),
  ],
}
