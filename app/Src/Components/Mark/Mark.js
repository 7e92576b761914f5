import { Image } from 'expo-image';

const MARK = require('../../Assets/splash.png');

export default function Mark({ size = 96 }) {
  return (
    <Image
      accessibilityLabel="A knotted cord"
      source={MARK}
      style={{ width: size, height: size }}
    />
  );
}
