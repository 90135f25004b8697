export {default as createIconSet} from '@expo/vector-icons/createIconSet'
export {useFonts} from 'expo-font'
