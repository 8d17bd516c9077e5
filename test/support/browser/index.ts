export {openPage, type TestPage} from './openPage';
export {openPhone, type Phone, type PhoneOptions} from './openPhone';
export {waitFor} from './waitFor';
