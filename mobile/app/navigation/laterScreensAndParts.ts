// What a browser downloads after Home, in one file.
export {Pinned} from '@/components/home/Pinned'

export {LATER_SCREENS} from './laterScreens'
