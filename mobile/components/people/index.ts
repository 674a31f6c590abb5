export { PeoplePicker } from './PeoplePicker';
export { togglePerson } from './selection';
