import type { AsyncStorage } from '@react-native-async-storage/async-storage'
import * as v from 'valibot'
import { createTimeSlicer } from '@/features/scheduling/timeSlicer'

const FORMAT_VERSION = 1
// A UTF-16 code unit takes at most 3 bytes in UTF-8, so a value stays under 500 KB.
const MAX_VALUE_LENGTH = 160_000
// Older SQLite versions bind at most 999 variables in one statement.
const MAX_BATCH_SIZE = 500

export type KeyValueStorage = Pick<
  AsyncStorage,
  'getAllKeys' | 'getMany' | 'setMany' | 'removeMany'
>

export type Entry = [key: string, data: unknown]

/** `unreadable`: the value is corrupt or has another format version. */
export type ReadResult<Data> =
  { status: 'valid'; data: Data } | { status: 'absent' | 'unreadable'; data?: undefined }

/** Versioned, validated JSON values of any size. Each method rejects when storage fails. */
export interface Database {
  listKeys: () => Promise<string[]>
  readValues: <Data>(keys: string[], schema: v.GenericSchema<Data>) => Promise<ReadResult<Data>[]>
  /** Undefined when the value is absent or unreadable. */
  readValue: <Data>(key: string, schema: v.GenericSchema<Data>) => Promise<Data | undefined>
  /** Writes all entries in one transaction. */
  writeValues: (entries: Entry[]) => Promise<void>
  removeKeys: (keys: string[]) => Promise<void>
}

const envelopeSchema = v.object({
  version: v.literal(FORMAT_VERSION),
  data: v.optional(v.unknown()),
  partKeys: v.optional(v.array(v.string())),
})

export const splitIntoBatches = <Element>(elements: Element[]): Element[][] =>
  Array.from({ length: Math.ceil(elements.length / MAX_BATCH_SIZE) }, (_, index) =>
    elements.slice(index * MAX_BATCH_SIZE, (index + 1) * MAX_BATCH_SIZE),
  )

const splitText = (text: string) => {
  const parts: string[] = []
  for (let start = 0; start < text.length;) {
    let end = start + MAX_VALUE_LENGTH
    // Half of a surrogate pair would not survive the conversion to UTF-8.
    if ((text.codePointAt(end - 1) ?? 0) > 0xffff) end -= 1
    parts.push(text.slice(start, end))
    start = end
  }
  return parts
}

const serializeEntries = (entries: Entry[]) => {
  const texts: Record<string, string> = Object.create(null)
  for (const [key, data] of entries) {
    const text = JSON.stringify({ version: FORMAT_VERSION, data })
    if (text.length <= MAX_VALUE_LENGTH) {
      texts[key] = text
      continue
    }
    const parts = Object.fromEntries(
      splitText(text).map((part, index) => [`${key}#${index}`, part]),
    )
    texts[key] = JSON.stringify({ version: FORMAT_VERSION, partKeys: Object.keys(parts) })
    Object.assign(texts, parts)
  }
  return texts
}

const parseEnvelope = (text: string) => {
  try {
    return v.parse(envelopeSchema, JSON.parse(text))
  } catch {
    return null
  }
}

export const createDatabase = (storage: KeyValueStorage): Database => {
  const readParts = async (partKeys: string[]) => {
    const texts = await storage.getMany(partKeys)
    const parts = partKeys.map(partKey => texts[partKey])
    return parts.every(Boolean) ? parseEnvelope(parts.join('')) : null
  }

  const readValues = async <Data>(keys: string[], schema: v.GenericSchema<Data>) => {
    const slicer = createTimeSlicer()
    const results: ReadResult<Data>[] = []
    for (const batch of splitIntoBatches(keys)) {
      const texts = await storage.getMany(batch)
      for (const key of batch) {
        const text = texts[key] ?? null
        if (text === null) {
          results.push({ status: 'absent' })
          continue
        }
        const head = parseEnvelope(text)
        const envelope = head?.partKeys ? await readParts(head.partKeys) : head
        const { success, output } = v.safeParse(schema, envelope?.data)
        results.push(success ? { status: 'valid', data: output } : { status: 'unreadable' })
        if (slicer.isExpired()) await slicer.yieldControl()
      }
    }
    return results
  }

  return {
    listKeys: () => storage.getAllKeys(),
    readValues,
    readValue: async (key, schema) => (await readValues([key], schema))[0]?.data,
    writeValues: entries => storage.setMany(serializeEntries(entries)),
    removeKeys: async keys => {
      for (const batch of splitIntoBatches(keys)) await storage.removeMany(batch)
    },
  }
}
