import type { AsyncStorage } from '@react-native-async-storage/async-storage'
import * as v from 'valibot'
import { createTimeSlicer, mapInSlices } from '@/features/scheduling/timeSlicer'

const FORMAT_VERSION = 1
// A UTF-16 code unit takes at most 3 bytes in UTF-8, so a value stays under 500 KB.
const MAX_VALUE_LENGTH = 160_000
// async-storage binds all keys of a call in one statement, also in `setMany`, which reads its
// entries back. SQLite before 3.32 allows 999.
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
  /** `readValue` for a long array, which is validated in time slices. */
  readList: <Data>(key: string, schema: v.GenericSchema<Data>) => Promise<Data[] | undefined>
  /** Writes at most `MAX_BATCH_SIZE` entries in one transaction. */
  writeValues: (entries: Entry[]) => Promise<void>
  removeKeys: (keys: string[]) => Promise<void>
}

/** The stored form of a value. A long one has `partKeys` instead of `data`. */
interface Envelope {
  version?: unknown
  data?: unknown
  partKeys?: unknown
}

const partKeysSchema = v.array(v.string())

export const splitIntoBatches = <Element>(
  elements: Element[],
  size = MAX_BATCH_SIZE,
): Element[][] =>
  Array.from({ length: Math.ceil(elements.length / size) }, (_, index) =>
    elements.slice(index * size, (index + 1) * size),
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

/** Returns the texts, by key, that hold one long `text`. */
const serializeParts = (key: string, text: string) => {
  const parts = Object.fromEntries(splitText(text).map((part, index) => [`${key}#${index}`, part]))
  const head = JSON.stringify({ version: FORMAT_VERSION, partKeys: Object.keys(parts) })
  return { [key]: head, ...parts }
}

const serializeEntries = (entries: Entry[]) => {
  const texts: Record<string, string> = Object.create(null)
  for (const [key, data] of entries) {
    const text = JSON.stringify({ version: FORMAT_VERSION, data })
    if (text.length <= MAX_VALUE_LENGTH) texts[key] = text
    else Object.assign(texts, serializeParts(key, text))
  }
  return texts
}

/** Returns null for malformed JSON and for another format version. */
const parseEnvelope = (text: string): Envelope | null => {
  try {
    const envelope: Envelope | null = JSON.parse(text)
    return envelope?.version === FORMAT_VERSION ? envelope : null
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
        const partKeys = head?.partKeys
        const envelope =
          partKeys && v.is(partKeysSchema, partKeys) ? await readParts(partKeys) : head
        const result = v.safeParse(schema, envelope?.data)
        results.push(
          result.success ? { status: 'valid', data: result.output } : { status: 'unreadable' },
        )
        if (slicer.isExpired()) await slicer.yieldControl()
      }
    }
    return results
  }

  const readValue = async <Data>(key: string, schema: v.GenericSchema<Data>) =>
    (await readValues([key], schema))[0]?.data

  const readList = async <Data>(key: string, schema: v.GenericSchema<Data>) => {
    const elements = await readValue(key, v.array(v.unknown()))
    const parseElement = (element: unknown) => v.parse(schema, element)
    return (
      elements && mapInSlices(elements, parseElement, createTimeSlicer()).catch(() => undefined)
    )
  }

  return {
    listKeys: () => storage.getAllKeys(),
    readValues,
    readValue,
    readList,
    writeValues: entries => storage.setMany(serializeEntries(entries)),
    removeKeys: async keys => {
      for (const batch of splitIntoBatches(keys)) await storage.removeMany(batch)
    },
  }
}
