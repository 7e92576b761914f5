import { Text as NativeText } from 'react-native';
import { useLook } from '../../Theme';
import inkOf from './inkOf';
import useStyles from './TextStyles';

export default function Text({ variant = 'body', tone, align, bold, heading, style, ...rest }) {
  const look = useLook();
  const styles = useStyles();
  return (
    <NativeText
      role={heading ? 'heading' : undefined}
      maxFontSizeMultiplier={look.growth[variant]}
      style={[
        styles.text,
        styles[variant],
        bold && styles.bold,
        { color: inkOf(look, tone), textAlign: align },
        style,
      ]}
      {...rest}
    />
  );
}
