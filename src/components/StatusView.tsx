import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { CenteredScrollView } from './CenteredScrollView'
import { StatusMessage, type StatusContent } from './StatusMessage'

interface StatusViewProps extends StatusContent {
  /** `Button`s, the main action first. */
  children?: ReactNode
}

/** A loading, empty or error state that fills the available space. */
export const StatusView = ({ children, ...content }: StatusViewProps) => (
  <CenteredScrollView>
    <StatusMessage {...content} />
    {children ? <View style={styles.actions}>{children}</View> : null}
  </CenteredScrollView>
)

const styles = StyleSheet.create({
  actions: { gap: 10 },
})
