import Icon from '../Icon/Icon';
import Touchable from '../Touchable/Touchable';
import useStyles from './IconButtonStyles';

export default function IconButton({ icon, tone = 'primary', filled, disabled, ...touch }) {
  const styles = useStyles();
  return (
    <Touchable
      {...touch}
      disabled={disabled}
      style={[styles.button, filled && styles.filled, disabled && styles.disabled]}
    >
      <Icon name={icon} size={24} tone={tone} />
    </Touchable>
  );
}
