export { ShootoutScreen as default } from '../../../components/shootout/ShootoutScreen';
