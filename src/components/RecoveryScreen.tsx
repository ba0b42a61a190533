import { Button } from './Button'
import { ScreenContainer } from './ScreenContainer'
import { StatusView } from './StatusView'

interface RecoveryScreenProps {
  onRestart: () => void
}

/** Fallback of the error boundary. Requires `SafeAreaProvider` and no other provider. */
export const RecoveryScreen = ({ onRestart }: RecoveryScreenProps) => (
  <ScreenContainer hasHeader={false}>
    <StatusView
      icon="alert-circle-outline"
      tone="error"
      title="Something went wrong"
      message="Calsift needs to start again. If an import was running, History shows how far it got.">
      <Button label="Start again" onPress={onRestart} />
    </StatusView>
  </ScreenContainer>
)
