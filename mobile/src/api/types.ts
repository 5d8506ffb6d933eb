import type { components } from './schema.gen'

/** The API's models by name, as in `Schemas['Event']`. */
export type Schemas = components['schemas']
