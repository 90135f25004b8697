import {NEIGHBOURS} from '@roadside/core/contract/roadEvents'
import {useState, type ReactElement} from 'react'

import {Chip} from '@/components/ui/Chip'
import {Sheet} from '@/components/ui/Sheet'
import {Inline} from '@/components/ui/Stack'
import {useTranslate} from '@/hooks/useTranslate'

interface Props {
  by: 'country' | 'road'
  groups: string[]
  /** Null is all of them. */
  chosen: string | null
  onChoose: (group: string | null) => void
}

/** Narrows a list to one country or one road. A sheet holds the choices, so none is off the edge. */
export function GroupFilter({by, groups, chosen, onChoose}: Props): ReactElement {
  const t = useTranslate()
  const [isOpen, setOpen] = useState(false)
  const title = t(`roads.${by}`)
  function nameOf(group: string | null): string {
    if (group === null) return t(by === 'country' ? 'roads.allCountries' : 'roads.allRoads')
    const country = NEIGHBOURS.find((code) => code === group)
    return country ? t(`roads.${country}`) : group
  }
  return (
    <>
      <Chip
        role="button"
        label={nameOf(chosen)}
        icon="chevron-down"
        chosen={chosen !== null}
        onPress={() => setOpen(true)}
        testID="event-filter"
      />
      {isOpen && (
        <Sheet title={title} onClose={() => setOpen(false)} testID="filter-sheet">
          <Inline wrap role="radiogroup" aria-label={title}>
            {[null, ...groups].map((group) => (
              <Chip
                key={group ?? ''}
                label={nameOf(group)}
                chosen={group === chosen}
                onPress={() => {
                  onChoose(group)
                  setOpen(false)
                }}
                testID={`filter-${group ?? 'all'}`}
              />
            ))}
          </Inline>
        </Sheet>
      )}
    </>
  )
}
