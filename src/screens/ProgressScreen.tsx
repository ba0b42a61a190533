import { usePreventRemove } from '@react-navigation/native'
import { useEffect, useLayoutEffect } from 'react'
import { Button } from '@/components/Button'
import { Footer } from '@/components/Footer'
import { ScreenContainer } from '@/components/ScreenContainer'
import { StatusView } from '@/components/StatusView'
import { RunProgress } from '@/features/import/components/RunProgress'
import { getRunText } from '@/features/import/components/runText'
import type { ScreenProps } from '@/navigation/routes'
import { selectIsWriting } from '@/store/selectors'
import { useAppStore } from '@/store/StoreProvider'

export const ProgressScreen = ({ navigation }: ScreenProps<'Progress'>) => {
  const run = useAppStore(state => state.run)
  const isWriting = useAppStore(selectIsWriting)
  const cancelRun = useAppStore(state => state.cancelRun)
  const kind = run?.kind ?? 'import'
  const isFinished = run?.status === 'finished'
  const hasFailed = !run || run.status === 'failed'
  const { title, cancelHint, failureTitle, failureMessage } = getRunText(kind)

  // Back is ignored rather than treated as Cancel, so an accidental gesture stops nothing.
  usePreventRemove(isWriting, () => {})

  useLayoutEffect(() => {
    navigation.setOptions({ title: hasFailed ? '' : title })
  }, [hasFailed, navigation, title])

  useEffect(() => {
    if (!isFinished) return
    if (kind === 'undo') navigation.goBack()
    else navigation.reset({ index: 1, routes: [{ name: 'Home' }, { name: 'Result' }] })
  }, [isFinished, kind, navigation])

  if (hasFailed) {
    return (
      <ScreenContainer>
        <StatusView icon="alert-circle" tone="error" title={failureTitle} message={failureMessage}>
          <Button label="Back" onPress={navigation.goBack} />
        </StatusView>
      </ScreenContainer>
    )
  }

  const isCancelling = run.status === 'cancelling'
  const footer = (
    <Footer hint={cancelHint}>
      <Button
        label={isCancelling ? 'Cancelling…' : 'Cancel'}
        variant="destructive"
        isBusy={isCancelling}
        onPress={cancelRun}
      />
    </Footer>
  )

  return (
    <ScreenContainer footer={footer}>
      <RunProgress run={run} />
    </ScreenContainer>
  )
}
