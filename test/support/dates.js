// Tests live in June 2027, whatever today is.

export const TEST_NOW = '2027-05-25T12:00:00.000Z'

export const june = (day, hour = 10) => new Date(Date.UTC(2027, 5, day, hour)).toISOString()
