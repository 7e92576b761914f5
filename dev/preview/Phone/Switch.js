import WebSwitch from 'react-native-web/dist/exports/Switch';

const PHONE_SIZE = { height: 26 };

export default function Switch(props) {
  return (
    <WebSwitch activeThumbColor={props.thumbColor} {...props} style={[PHONE_SIZE, props.style]} />
  );
}
