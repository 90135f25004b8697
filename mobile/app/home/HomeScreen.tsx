import {useNavigation} from '@react-navigation/native'
import type {ReactElement} from 'react'
import {useTranslation} from 'react-i18next'

import {Button} from '@/components/ui/Button'
import {Row, RowList} from '@/components/ui/Row'
import {Screen} from '@/components/ui/Screen'

import {openTab} from '../navigation/navigate'

export function HomeScreen(): ReactElement {
  const {t} = useTranslation()
  const navigation = useNavigation()
  return (
    <Screen>
      <Button
        label={t('screens.Help')}
        icon="tow-truck"
        tone="danger"
        onPress={() => openTab('Help')}
        testID="tile-help"
      />
      <RowList>
        {(['Map', 'Insurance'] as const).map((name) => (
          <Row
            key={name}
            title={t(`screens.${name}`)}
            onPress={() => openTab(name)}
            testID={`tile-${name.toLowerCase()}`}
          />
        ))}
        {(['Cameras', 'Parking', 'Membership', 'Documents', 'Info'] as const).map((name) => (
          <Row
            key={name}
            title={t(`screens.${name}`)}
            onPress={() => navigation.navigate(name)}
            testID={`tile-${name.toLowerCase()}`}
          />
        ))}
      </RowList>
    </Screen>
  )
}
