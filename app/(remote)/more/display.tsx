export { DisplayScreen as default } from '../../../components/displays/DisplayScreen';
