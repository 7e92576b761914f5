import { makeStyles } from '../../Theme';

const filled = ({ fill, onFill }) => ({ backgroundColor: fill, color: onFill });
const soft = ({ tint, text }) => ({ backgroundColor: tint, color: text });

export function paintOf({ colors, tones }, kind, disabled) {
  if (disabled) {
    return { color: colors.textSecondary, ...(kind !== 'plain' && soft(tones.neutral)) };
  }
  return {
    primary: filled(tones.primary),
    accent: filled(tones.accent),
    danger: filled(tones.error),
    dangerSoft: soft(tones.error),
    outline: { borderWidth: 1.5, borderColor: tones.primary.text, color: tones.primary.text },
    plain: { color: tones.primary.text },
  }[kind];
}

export default makeStyles(({ space, radius, touch }) => ({
  button: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.control,
  },
  compact: { minHeight: touch, paddingHorizontal: space.md },
  title: { flexShrink: 1 },
}));
