import {CATALOGUES} from '@roadside/core/content/registry'
import {QueryClient} from '@tanstack/react-query'
import type {ReactElement} from 'react'
import {AccessDenied, Admin, CanAccess, CustomRoutes, Resource} from 'react-admin'
import {Route} from 'react-router-dom'

import {EditItemPage, NewItemPage} from './content/ItemPages'
import {ItemList} from './content/ItemList'
import {ApiFailure} from './lib/api'
import {authProvider} from './lib/authProvider'
import {dataProvider} from './lib/dataProvider'
import {i18nProvider} from './lib/language'
import {DARK_THEME, LIGHT_THEME} from './lib/theme'
import {FirstPage} from './shell/FirstPage'
import {JoinPage} from './shell/JoinPage'
import {Layout} from './shell/Layout'
import {SECTIONS} from './shell/sections'
import {SignInPage} from './shell/SignIn'

const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      // A refetch would reset an open form, and record a look that nobody took.
      refetchOnWindowFocus: false,
      refetchOnReconnect: false,
      retry: (count, error) => count < 1 && error instanceof ApiFailure && error.status === 0,
      networkMode: 'always',
    },
    // A save fails at once when offline. Waiting would publish it at some unknown later time.
    mutations: {networkMode: 'always'},
  },
})

export function App(): ReactElement {
  return (
    <Admin
      {...{authProvider, dataProvider, i18nProvider, queryClient}}
      theme={LIGHT_THEME}
      darkTheme={DARK_THEME}
      layout={Layout}
      loginPage={SignInPage}
      dashboard={FirstPage}
      requireAuth
      disableTelemetry
    >
      {CATALOGUES.map(({name}) => (
        <Resource key={name} name={name} list={ItemList} create={NewItemPage} edit={EditItemPage} />
      ))}
      <CustomRoutes>
        {SECTIONS.map(({name, Screen}) => (
          <Route
            key={name}
            path={`/${name}/*`}
            element={
              <CanAccess resource={name} action="list" accessDenied={<AccessDenied />}>
                <Screen />
              </CanAccess>
            }
          />
        ))}
      </CustomRoutes>
      <CustomRoutes noLayout>
        <Route path="/join/:token" element={<JoinPage />} />
      </CustomRoutes>
    </Admin>
  )
}
