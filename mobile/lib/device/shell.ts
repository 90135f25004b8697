export {registerRootComponent} from 'expo'
export {StatusBar} from 'expo-status-bar'
