// Reads the tables and pictures in this folder.
import { readFileSync } from 'node:fs'
import Papa from 'papaparse'

const read = (path) => readFileSync(new URL(path, import.meta.url))

export const readTable = (name) =>
  Papa.parse(String(read(`${name}.csv`)), { header: true, skipEmptyLines: true }).data

export async function uploadPicture(client, name) {
  const form = new FormData()
  form.append('file', new Blob([read(`pictures/${name}.webp`)]), `${name}.webp`)
  return (await client.post('/photos', form)).url
}
