import {useNavigation} from '@react-navigation/native'
import type {ReactElement} from 'react'

import {Loaded} from '@/components/ui/Loaded'
import {Outcome} from '@/components/ui/Outcome'
import {Row, RowList} from '@/components/ui/Row'
import {SampleNotice} from '@/components/ui/SampleNotice'
import {Screen} from '@/components/ui/Screen'
import {Text} from '@/components/ui/Text'
import {useFormat} from '@/hooks/useFormat'
import {useResource} from '@/hooks/useResource'
import {useTranslate} from '@/hooks/useTranslate'
import {DOCUMENTS} from '@/lib/api/resources'

export function DocumentsScreen(): ReactElement {
  const t = useTranslate()
  const format = useFormat()
  const navigation = useNavigation()
  const documents = useResource(DOCUMENTS)
  return (
    <Screen onPull={documents.refresh}>
      <Loaded resource={documents}>
        {(guides) =>
          guides.length === 0 ? (
            <Outcome
              icon="file-document-outline"
              title={t('documents.emptyTitle')}
              text={t('documents.emptyText')}
            />
          ) : (
            <>
              <SampleNotice />
              <Text ink="soft">{t('documents.intro')}</Text>
              <RowList>
                {guides.map(({id, title, feeRsd}) => (
                  <Row
                    key={id}
                    icon="file-document-outline"
                    title={title}
                    caption={feeRsd === null ? null : format.money(feeRsd)}
                    onPress={() => navigation.navigate('Guide', {id})}
                    testID="guide-row"
                  />
                ))}
              </RowList>
            </>
          )
        }
      </Loaded>
    </Screen>
  )
}
