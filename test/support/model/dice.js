// Turns a step's generated numbers into choices among whatever the model holds by then.

export function diceOf(numbers) {
  let used = 0
  const between = (least, most) => least + (numbers[used++ % numbers.length] % (most - least + 1))
  const oneIn = (chances) => between(1, chances) === chances
  const pick = (choices) => choices[between(0, Math.max(1, choices.length) - 1)]

  return {
    between,
    oneIn,
    pick,
    several: (most, make) => Array.from({ length: between(1, most) }, make),
    /** Usually a suitable choice, so that runs get far, and now and then any, to test refusals. */
    favour: (choices, suits) => pick(oneIn(8) ? choices : choices.filter(suits)),
  }
}
