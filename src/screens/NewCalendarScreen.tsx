import { usePreventRemove } from '@react-navigation/native'
import { useCallback, useEffect, useLayoutEffect } from 'react'
import { ScrollView, StyleSheet } from 'react-native'
import { AppText } from '@/components/AppText'
import { HeaderTextButton } from '@/components/HeaderTextButton'
import { KeyboardSafeArea } from '@/components/KeyboardSafeArea'
import { NoticeBanner } from '@/components/NoticeBanner'
import { ScreenContainer } from '@/components/ScreenContainer'
import { SectionHeader } from '@/components/SectionHeader'
import { useAnnouncement } from '@/components/useAnnouncement'
import { useScrollPadding } from '@/components/useScrollPadding'
import { CalendarNameField } from '@/features/import/components/CalendarNameField'
import { ColorPicker } from '@/features/import/components/ColorPicker'
import { useNewCalendarForm } from '@/features/import/hooks/useNewCalendarForm'
import type { ScreenProps } from '@/navigation/routes'
import type { DialogRequest } from '@/services/system/SystemGateway'
import { useServices } from '@/store/StoreProvider'
import { CALENDAR_COLORS } from '@/theme/calendarColors'
import { SPACE } from '@/theme/metrics'

const FAILURE_MESSAGE =
  'The calendar could not be created. Try again, or create it in your calendar app.'

const DISCARD_DIALOG: DialogRequest = {
  title: 'Discard this calendar?',
  message: 'The name you typed will be lost.',
  cancelLabel: 'Keep editing',
  actions: [{ id: 'discard', label: 'Discard', isDestructive: true }],
}

// Android scales a centred title with the text size, which would overlap the two header buttons.
const renderTitle = ({ children }: { children: string }) => (
  <AppText role="heading" variant="bodyStrong" allowFontScaling={false}>
    {children}
  </AppText>
)

export const NewCalendarScreen = ({ navigation }: ScreenProps<'NewCalendar'>) => {
  const { system } = useServices()
  const scrollPadding = useScrollPadding()
  const { isCreated, isPending, submitForm, ...form } = useNewCalendarForm()
  const isLocked = isPending || isCreated
  useAnnouncement(form.hasFailed ? FAILURE_MESSAGE : null)

  usePreventRemove(form.hasUnsavedName, async ({ data }) => {
    if (await system.showDialog(DISCARD_DIALOG)) navigation.dispatch(data.action)
  })

  const renderCancelButton = useCallback(
    () => (
      <HeaderTextButton
        label="Cancel"
        variant="body"
        disabled={isLocked}
        onPress={navigation.goBack}
      />
    ),
    [isLocked, navigation],
  )
  const renderCreateButton = useCallback(
    () => <HeaderTextButton label="Create" disabled={isLocked} onPress={submitForm} />,
    [isLocked, submitForm],
  )

  // The actions are in the header, where the keyboard cannot cover them.
  useLayoutEffect(() => {
    navigation.setOptions({
      headerTitle: renderTitle,
      headerLeft: renderCancelButton,
      headerRight: renderCreateButton,
    })
  }, [navigation, renderCancelButton, renderCreateButton])

  useEffect(() => {
    // Not `navigate`: the native stack presents every screen above a modal as a modal.
    if (isCreated) navigation.replace('Summary')
  }, [isCreated, navigation])

  return (
    <ScreenContainer>
      <KeyboardSafeArea>
        <ScrollView
          automaticallyAdjustKeyboardInsets
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, scrollPadding]}>
          {form.hasFailed && (
            <NoticeBanner icon="alert-circle" tone="error" message={FAILURE_MESSAGE} />
          )}
          <SectionHeader title="Name" />
          <CalendarNameField
            name={form.name}
            color={form.color}
            error={form.nameError}
            onChange={form.setName}
          />
          <SectionHeader title="Colour" />
          <ColorPicker
            label="Colour"
            options={CALENDAR_COLORS}
            value={form.color}
            onChange={form.setColor}
          />
        </ScrollView>
      </KeyboardSafeArea>
    </ScreenContainer>
  )
}

const styles = StyleSheet.create({
  content: { paddingTop: SPACE.sm },
})
