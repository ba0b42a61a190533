import type { ContentLine } from './contentLine'
import type { PropertyName } from './propertyNames'

/** The lines between BEGIN and END (RFC 5545 §3.6). Names are upper-case. */
export interface Component {
  name: string
  /** Properties with an empty value are omitted. */
  properties: Map<PropertyName, ContentLine[]>
  children: Component[]
}

export const createComponent = (name: string): Component => ({
  name,
  properties: new Map(),
  children: [],
})

export const getProperty = (component: Component, name: PropertyName): ContentLine | undefined =>
  component.properties.get(name)?.[0]

export const getProperties = (component: Component, name: PropertyName): ContentLine[] =>
  component.properties.get(name) ?? []

/** Returns a case-insensitive value, such as that of STATUS, in upper case; empty if missing. */
export const getKeyword = (component: Component, name: PropertyName): string =>
  getProperty(component, name)?.value.trim().toUpperCase() ?? ''

export const getChildren = (component: Component, name: string): Component[] =>
  component.children.filter(child => child.name === name)
