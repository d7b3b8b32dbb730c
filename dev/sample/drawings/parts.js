// Flowers, candles and other pieces that several pictures share.
import {
  all,
  at,
  BLUSH,
  box,
  darker,
  dot,
  glow,
  GREEN,
  IVORY,
  LIGHT,
  lighter,
  line,
  polar,
  ROSE,
  round,
  SAGE,
  scatter,
  shape,
  soft,
  times,
  turned,
} from './shapes.js'

export const leaf = (x, y, degrees, length, colour) =>
  at(x, y, length / 20, turned(degrees, shape('M0 0Q-9-10 0-20Q9-10 0 0', soft(colour))))

export const bloom = (x, y, radius, colour) =>
  at(
    x,
    y,
    radius / 10,
    turned(
      x * 17 + y * 7,
      times(6, (petal) => dot(...polar(petal * 60, 5.4), 4.9, round(colour))),
      dot(0, 0, 5.8, round(lighter(colour, 0.12))),
      line('M0 0a1.2 1.2 0 0 1 2 1a2.6 2.6 0 0 1-5-1a3.8 3.8 0 0 1 7-2', darker(colour, 0.22), 0.7),
    ),
  )

export const posy = (x, y, scale, colours = [IVORY, BLUSH, ROSE]) =>
  at(
    x,
    y,
    scale,
    times(13, (n) =>
      leaf(
        ...polar(n * 28, 22),
        n * 28 + scatter(n + x) * 25,
        27 + scatter(n) * 8,
        n % 2 ? SAGE : GREEN,
      ),
    ),
    times(6, (n) =>
      bloom(...polar(n * 60 + x, 20), 11.5 + scatter(n + y) * 2, colours[n % colours.length]),
    ),
    bloom(0, 0, 14, colours[0]),
  )

export const flame = (x, y, scale = 1) =>
  at(
    x,
    y,
    scale,
    dot(0, -9, 28, glow(LIGHT)),
    shape('M0 0C-8-4-3-12 0-20C3-12 8-4 0 0', '#ffb347'),
    shape('M0-1C-4-3-1-8 0-12C1-8 4-3 0-1', '#fff6d6'),
  )

export const candle = (x, base, width, height, colour = IVORY) =>
  all(
    box(x - width / 2, base - height, width, height, soft(colour), 3),
    flame(x, base - height - 1),
  )

export const plume = (degrees, length, colour) =>
  turned(
    degrees,
    line(`M0 0V${-length}`, darker(colour, 0.25), 1.6),
    times(110, (n) => {
      const reach =
        Math.sin(((n + 8) / 124) * Math.PI) * (17 + scatter(n + degrees) * 6) * (n % 2 ? 1 : -1)
      return line(
        `M0 ${-length + n * 0.8}q${reach * 0.8} -5 ${reach} -20`,
        n % 3 ? colour : darker(colour, 0.1),
        2,
      )
    }),
  )

/** A curtain that hangs from the top left and is tied back at the side. */
export const tiedCurtain = (colour) =>
  times(7, (fold) => {
    const [top, waist, hem] = [-140 + fold * 20, -138 + fold * 4, -146 + fold * 9]
    return shape(
      `M${top} -124C${top} -50 ${waist + fold * 6} 5 ${waist} 35Q${hem} 80 ${hem} 135q5 4 11 0Q${hem + 10} 80 ${waist + 5} 35C${waist + fold * 6 + 12} 5 ${top + 21} -50 ${top + 21} -124Z`,
      soft(colour),
    )
  })

export const cord = (x, to, colour) => line(`M${x} -200V${to}`, colour, 2)
