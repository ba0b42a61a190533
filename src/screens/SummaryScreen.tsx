import { useIsFocused } from '@react-navigation/native'
import { useCallback, useEffect } from 'react'
import { Button } from '@/components/Button'
import { Footer } from '@/components/Footer'
import { ScreenContainer } from '@/components/ScreenContainer'
import { StatusView } from '@/components/StatusView'
import { PlanFailure } from '@/features/import/components/PlanFailure'
import { PlanSummary } from '@/features/import/components/PlanSummary'
import type { ScreenProps } from '@/navigation/routes'
import { useAppStore } from '@/store/StoreProvider'

export const SummaryScreen = ({ navigation }: ScreenProps<'Summary'>) => {
  const isFocused = useIsFocused()
  const events = useAppStore(state => state.session?.events)
  const plan = useAppStore(state => state.plan)
  const planStatus = useAppStore(state => state.planStatus)
  const refreshPlan = useAppStore(state => state.refreshPlan)
  const startImport = useAppStore(state => state.startImport)

  useEffect(() => {
    if (isFocused) refreshPlan()
  }, [events, isFocused, refreshPlan])

  const handleOpenEvent = useCallback(
    (eventId: string) => navigation.navigate('EventDetail', { eventId }),
    [navigation],
  )

  const handleConfirm = () => {
    if (startImport()) navigation.navigate('Progress')
  }

  if (planStatus === 'failed') {
    return (
      <ScreenContainer>
        <PlanFailure onRetry={refreshPlan} onChangeCalendar={navigation.goBack} />
      </ScreenContainer>
    )
  }

  if (!plan) {
    return (
      <ScreenContainer>
        <StatusView
          icon="spinner"
          title="Checking your calendar"
          message="Looking for events that are already there."
        />
      </ScreenContainer>
    )
  }

  const hint =
    plan.operations.length > 0
      ? 'You can undo this later from History.'
      : 'Confirming only adds an entry to History.'
  const footer = (
    <Footer hint={hint}>
      <Button label="Confirm import" isBusy={planStatus === 'loading'} onPress={handleConfirm} />
    </Footer>
  )

  return (
    <ScreenContainer footer={footer}>
      <PlanSummary plan={plan} onChangeCalendar={navigation.goBack} onOpenEvent={handleOpenEvent} />
    </ScreenContainer>
  )
}
