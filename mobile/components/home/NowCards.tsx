import {useState, type ReactElement} from 'react'
import {useTranslation} from 'react-i18next'

import {Button} from '@/components/ui/Button'
import {Stack} from '@/components/ui/Stack'
import type {CallCenter} from '@/hooks/help/useCallCenter'
import type {Home} from '@/hooks/home/useHome'
import {SPACE} from '@/styles/metrics'

import {NowCardView} from './NowCardView'

interface Props {
  cards: Home['cards']
  center: CallCenter
}

/** The most urgent card, with the rest folded so that the tiles stay in view. */
export function NowCards({cards, center}: Props): ReactElement | null {
  const {t} = useTranslation()
  const [unfolded, setUnfolded] = useState(false)
  if (cards.length === 0) return null
  return (
    <Stack gap="sm">
      {(unfolded ? cards : cards.slice(0, 1)).map((card, index) => (
        <NowCardView key={`${card.kind}-${index}`} card={card} center={center} />
      ))}
      {cards.length > 1 && (
        <Button
          label={unfolded ? t('home.showLess') : t('home.showMore', {count: cards.length - 1})}
          icon={unfolded ? 'chevron-up' : 'chevron-down'}
          look="plain"
          compact
          onPress={() => setUnfolded(!unfolded)}
          // Its touch area reaches into the gaps around it.
          style={{marginTop: -SPACE.sm, marginBottom: -SPACE.md}}
          testID="now-more"
        />
      )}
    </Stack>
  )
}
