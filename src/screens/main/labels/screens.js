// The stack screens in this directory, with their deep link paths.

export const labelScreens = []
