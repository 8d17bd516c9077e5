export {advanceTime} from './advanceTime';
export {openPage, SMALL_VIEWPORT, type TestPage} from './openPage';
export {openPhone, type Phone, type PhoneOptions} from './openPhone';
export {waitFor} from './waitFor';
