// Pictures of what stands on tables, and of flowers.
import { bloom, candle, leaf, plume, posy } from './parts.js'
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
  WOOD,
} from './shapes.js'

const WHITE = '#ffffff'
const AMBER = '#c9772a'

const foot = (half, top, fill) =>
  shape(`M${-half} 136Q-5 126-4 104V${top}H4V104Q5 126 ${half} 136Z`, fill)
const cup = (x, y) => at(x, y, 1, shape('M-8-10H8V0H15Q0 12-15 0H-8Z', metal(GOLD)))
const glint = (d) => faint(0.6, line(d, WHITE, 4))

const taper = (x, top, colour) =>
  at(
    x,
    0,
    1,
    shadow(0, 30),
    candle(0, top, 11, 112, colour),
    foot(30, top, metal(GOLD)),
    cup(0, top),
    oval(0, top + 28, 9, 6, metal(GOLD)),
  )

const hurricane = (x, height) =>
  at(
    x,
    135,
    1,
    shadow(0, 42, 0),
    candle(0, -5, 44, height * 0.55),
    box(-39, -height, 78, height, glass(WHITE), 6),
    oval(0, -height + 1, 39, 5, glass(WHITE)),
    glint(`M-29 -18V${20 - height}`),
  )

const budVase = (x, top, body, colour) =>
  at(
    x,
    135,
    1,
    shadow(0, 36, 0),
    line(`M0-40Q-8 ${top / 2} 4 ${top}`, GREEN, 3),
    leaf(-1, top + 62, 48, 36, GREEN),
    leaf(0, top + 46, -50, 30, SAGE),
    bloom(4, top, 25, colour),
    shape(body, metal(AMBER)),
  )

const goblet = (x, scale, colour) =>
  at(
    x,
    135 * (1 - scale),
    scale,
    shadow(0, 45),
    foot(44, 20, metal(colour)),
    dot(0, 62, 12, round(colour)),
    shape('M-56-104C-62-20-42 26 0 32C42 26 62-20 56-104Z', metal(colour)),
    oval(0, -104, 56, 9, darker(colour, 0.15)),
    faint(
      0.45,
      times(15, (n) =>
        at(
          ((n % 5) - 2) * (20 - Math.floor(n / 5) * 2),
          -68 + Math.floor(n / 5) * 26,
          1,
          shape('M0-12L8 0L0 12L-8 0Z', WHITE),
        ),
      ),
    ),
  )

const tier = (half, top, colour) =>
  all(
    box(-half, top, half * 2, 62, soft(colour), 8),
    times(half / 5, (n) => dot(5 - half + n * 10, top + 58, 5, round(IVORY))),
  )

export const tabletop = {
  candelabra: [
    shadow(0, 55),
    mirrored(
      rod('M0 56C-50 96-112 60-112-6M0 20C-24 44-58 28-58-26', GOLD, 7),
      candle(-112, -12, 11, 62),
      cup(-112, -6),
      candle(-58, -32, 11, 62),
      cup(-58, -26),
    ),
    foot(52, -48, metal(GOLD)),
    candle(0, -54, 11, 62),
    cup(0, -48),
    [18, 56, 92].map((y) => oval(0, y, 12, 9, metal(GOLD))),
  ],
  'taper-holders': [taper(-82, 48, CLAY), taper(0, 2, IVORY), taper(82, 72, BLUSH)],
  'hurricane-vases': [hurricane(-92, 170), hurricane(0, 245), hurricane(92, 120)],
  'bud-vases': [
    budVase(-96, -176, 'M-20 0C-54-24-36-62-9-68V-88H9V-68C36-62 54-24 20 0Z', IVORY),
    budVase(0, -238, 'M-28 0V-84Q-28-102-9-110V-144H9V-110Q28-102 28-84V0Z', ROSE),
    budVase(94, -164, 'M-36 0L-8-68V-84H8V-68L36 0Z', BLUSH),
  ],
  'trumpet-vase': [
    shadow(0, 44),
    shape('M-40 136Q-7 122-7 88Q-8-10-40-58H40Q8-10 7 88Q7 122 40 136Z', metal(GOLD)),
    oval(0, 92, 14, 8, metal(GOLD)),
    posy(-52, -66, 0.85),
    posy(52, -66, 0.85),
    posy(0, -88, 1.1),
  ],
  'charger-plate': [
    faint(0.18, dot(5, 7, 119, INK)),
    dot(0, 0, 117, metal(GOLD)),
    times(48, (n) => dot(...polar(n * 7.5, 109), 5, round(lighter(GOLD)))),
    faint(0.2, dot(2, 3, 85, INK)),
    dot(0, 0, 83, soft(IVORY)),
    line(hoop(0, 0, 60), darker(IVORY, 0.12)),
    leaf(0, 0, -70, 46, SAGE),
    leaf(0, 0, 120, 44, GREEN),
    bloom(0, 0, 22, BLUSH),
    rod('M-146 98V-40', GOLD, 8),
    rod('M-157-94V-56Q-146-30-135-56V-94M-146-94V-40', GOLD, 4.5),
    rod('M143 98V0', GOLD, 8),
    shape('M139 6V-98Q162-70 155 6Z', metal(GOLD)),
  ],
  goblets: [goblet(72, 0.84, AMBER), goblet(-56, 1, ROSE)],
  'cake-stand': [
    shadow(0, 70),
    foot(58, 52, metal(GOLD)),
    oval(0, 88, 14, 10, metal(GOLD)),
    tier(85, -16, IVORY),
    tier(55, -78, BLUSH),
    box(-120, 46, 240, 13, soft(WHITE), 6),
    posy(14, -94, 0.68),
  ],
  cloche: [
    shadow(0, 100),
    box(-100, 118, 200, 18, soft(WOOD), 8),
    line('M0 118Q-14 60 2 0', GREEN, 4),
    leaf(-5, 76, 55, 48, GREEN),
    leaf(-6, 56, -55, 42, SAGE),
    bloom(2, -14, 36, ROSE),
    shape('M-84 118V-24a84 84 0 0 1 168 0V118Z', glass(WHITE)),
    dot(0, -120, 14, round(GOLD)),
    glint('M-68 90V-24Q-66-66-34-84'),
  ],
  birdcage: [
    shadow(0, 90),
    rod(hoop(0, -124, 14), IVORY, 5),
    candle(0, 122, 36, 74, BLUSH),
    times(10, (n) => rod(`M0-108Q${(n - 4.5) * 18} -104 ${(n - 4.5) * 18} -16V124`, IVORY, 3.5)),
    rod('M-82-14H82M-82 0H82M-82 96H82', IVORY, 5),
    box(-92, 121, 184, 15, soft(IVORY), 5),
    posy(-64, -48, 0.8),
  ],
  pampas: [
    shadow(0, 52),
    at(
      0,
      50,
      1,
      [-44, 42, -23, 21, 0].map((degrees, n) =>
        plume(degrees, 150 + n * 5, n % 2 ? lighter(STRAW, 0.45) : IVORY),
      ),
    ),
    shape('M-30 136C-66 100-50 66-18 52V32H18V52C50 66 66 100 30 136Z', round(lighter(STRAW, 0.3))),
    line('M-46 94Q0 106 46 94M-45 104Q0 116 45 104', CLAY, 3),
  ],
  garland: [-92, 0].map((top) =>
    times(130, (n) => {
      const x = -160 + n * 2.48
      const y = top + 95 * (1 - (x / 160) ** 2)
      const colour = [GREEN, SAGE, '#6f9683'][n % 3]
      if (n % 22 === 20) return bloom(x - 26, top + 95 * (1 - ((x - 26) / 160) ** 2), 11, IVORY)
      return n % 2
        ? leaf(x, y, scatter(n + top) * 180, 30, colour)
        : dot(x, y + scatter(n) * 17, 9, round(colour))
    }),
  ),
  'olive-tree': [
    shadow(0, 48),
    rod('M0 76C-12 30 12 10 0-50M2-4L-42-56M3-16L44-66', WOOD, 7),
    times(230, (n) => {
      const [x, y] = polar(n * 137.5, Math.sqrt(230 - n) * 5.4)
      return leaf(
        x * 1.1,
        y * 0.68 - 62,
        n * 137.5 + scatter(n) * 50,
        22,
        [GREEN, SAGE, '#728a55'][n % 3],
      )
    }),
    shape('M-42 74H42L31 136H-31Z', soft(CLAY)),
    box(-48, 64, 96, 16, soft(lighter(CLAY, 0.1)), 4),
  ],
  'rose-urn': [
    shadow(0, 56),
    shape(
      'M-36 124Q-10 114-12 92C-56 84-50 40-70 14H70C50 40 56 84 12 92Q10 114 36 124Z',
      soft('#e6dccb'),
    ),
    times(5, (n) => line(`M${(n - 2) * 20} 44Q${(n - 2) * 18} 72 ${(n - 2) * 9} 83`, '#c4b7a1', 3)),
    box(-46, 122, 92, 14, soft('#e6dccb')),
    posy(-42, -62, 1.05),
    posy(44, -60, 1.05),
    posy(0, -84, 1),
    posy(-84, -6, 1),
    posy(84, -4, 1),
    posy(1, -14, 1.35),
  ],
}
