export { PinScreen as default } from '../components/connect/PinScreen';
