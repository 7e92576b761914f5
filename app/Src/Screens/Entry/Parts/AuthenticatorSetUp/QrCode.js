import { create } from 'qrcode';
import { memo } from 'react';
import { View } from 'react-native';
import useStyles from './QrCodeStyles';

const WIDEST = 240;
const QUIET_MODULES = 4;

// Each run of dark modules is one view, which halves their number.
function darkRuns({ size, data }) {
  const rows = data.join('').match(new RegExp(`.{${size}}`, 'g'));
  return rows.flatMap((modules, row) =>
    [...modules.matchAll(/1+/g)].map((run) => ({ row, column: run.index, length: run[0].length })),
  );
}

export default memo(function QrCode({ text, label }) {
  const styles = useStyles();
  const { modules } = create(text, { errorCorrectionLevel: 'L' });
  const across = modules.size + 2 * QUIET_MODULES;
  const unit = Math.floor(WIDEST / across);
  const placeOf = ({ row, column, length }) => ({
    top: (row + QUIET_MODULES) * unit,
    left: (column + QUIET_MODULES) * unit,
    width: length * unit,
    height: unit,
  });

  return (
    <View accessible role="img" aria-label={label} style={[styles.paper, { width: across * unit }]}>
      {darkRuns(modules).map((run, index) => (
        <View key={index} style={[styles.ink, placeOf(run)]} />
      ))}
    </View>
  );
});
