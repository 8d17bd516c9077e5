export {DayPicker} from './DayPicker';
export {LinkList} from './LinkList';
export {ProfileButton} from './ProfileButton';
export {QueryFallback} from './QueryFallback';
export {Screen} from './Screen';
export {ScreenFrame} from './ScreenFrame';
