import type {DocumentGuide} from '@roadside/core/contract/documents'
import type {ReactElement} from 'react'

import {Bullet} from '@/components/ui/Bullet'
import {Card} from '@/components/ui/Card'
import {Fact} from '@/components/ui/Fact'
import {Row, RowList} from '@/components/ui/Row'
import {SampleNotice} from '@/components/ui/SampleNotice'
import {Section} from '@/components/ui/Section'
import {Stack} from '@/components/ui/Stack'
import {Text} from '@/components/ui/Text'
import {useFormat} from '@/hooks/useFormat'
import {useTranslate} from '@/hooks/useTranslate'
import {openTab} from '@/lib/navigation/navigate'

import {OFFICE_LOOK} from './OfficeDetails'

export function GuideArticle({guide}: {guide: DocumentGuide}): ReactElement {
  const t = useTranslate()
  const format = useFormat()
  const {id, title, body, requiredItems, feeRsd, offices} = guide
  return (
    <Stack gap="lg">
      <SampleNotice />
      <Text role="heading" variant="heading">
        {title}
      </Text>
      {body.split(/\n\s*\n/).map((paragraph, index) => (
        <Text key={index}>{paragraph}</Text>
      ))}
      <Card>
        <Fact
          label={t('documents.fee')}
          value={feeRsd === null ? t('documents.feeUnknown') : format.money(feeRsd)}
          figure={feeRsd !== null}
          testID="guide-fee"
        />
      </Card>
      {requiredItems.length > 0 && (
        <Section title={t('documents.required')}>
          <Card>
            {requiredItems.map((item, index) => (
              <Bullet key={index} text={item} />
            ))}
          </Card>
        </Section>
      )}
      {offices.length > 0 && (
        <Section title={t('documents.offices')}>
          <RowList>
            {offices.map(({name, address, hours}, index) => (
              <Row
                key={index}
                {...OFFICE_LOOK}
                title={name}
                caption={`${address}\n${hours}`.trim()}
                onPress={() => openTab('Map', {guideId: id, office: String(index)})}
                testID="guide-office"
              />
            ))}
          </RowList>
        </Section>
      )}
    </Stack>
  )
}
