import { useEffect } from 'react'
import { ScreenContainer } from '@/components/ScreenContainer'
import { StatusView } from '@/components/StatusView'
import { formatCount } from '@/features/formatting/countFormat'
import { FileErrorView } from '@/features/import/components/FileErrorView'
import type { ScreenProps } from '@/navigation/routes'
import { useAppStore } from '@/store/StoreProvider'

export const ParsingScreen = ({ navigation }: ScreenProps<'Parsing'>) => {
  const session = useAppStore(state => state.session)
  const isParsed = session?.state === 'preview'

  useEffect(() => {
    if (isParsed) navigation.replace('Preview')
  }, [isParsed, navigation])

  if (!session) return <ScreenContainer />
  const { errorCode, fileName, progress } = session

  return (
    <ScreenContainer>
      {errorCode ? (
        <FileErrorView errorCode={errorCode} fileName={fileName} onBack={navigation.goBack} />
      ) : (
        <StatusView
          icon="spinner"
          title={fileName}
          message={`${formatCount(progress, 'event')} read`}
        />
      )}
    </ScreenContainer>
  )
}
