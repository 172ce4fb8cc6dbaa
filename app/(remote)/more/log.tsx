export { LogScreen as default } from '../../../components/settings/LogScreen';
