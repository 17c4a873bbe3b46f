export { MaterialIcon as Icon, type IconName } from './material-icon';
