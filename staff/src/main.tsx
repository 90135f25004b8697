import '@fontsource-variable/inter/index.css'
import '@fontsource-variable/jetbrains-mono/index.css'
import 'leaflet/dist/leaflet.css'

import {createRoot} from 'react-dom/client'

import {App} from './App'

createRoot(document.getElementById('root') as HTMLElement).render(<App />)
